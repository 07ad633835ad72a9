/**
 * What a search that finds no lock shows.
 */

import EmptyState from '../../design-system/components/EmptyState';

function NoLockMatches() {
  return (
    <EmptyState
      icon="search"
      title="No locks match"
      message="Try part of a name, a maker or a model."
    />
  );
}

export default NoLockMatches;
