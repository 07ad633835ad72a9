/**
 * The sessions that match the Log's filters, grouped by day.
 */

import { memo } from 'react';
import PropTypes from 'prop-types';
import EmptyState from '../../design-system/components/EmptyState';
import useSessionPages from '../../hooks/useSessionPages';
import useToday from '../../hooks/useToday';
import ListBody from '../frame/ListBody';
import { outcomeType } from '../shapes';
import SessionRow from './SessionRow';

function SessionList({
  lockId, outcome, onOpen, onClearFilters,
}) {
  const today = useToday();
  const { sessions, loadMore } = useSessionPages({ lockId, outcome });

  const renderItem = ({ item, index }) => (
    <SessionRow
      session={item}
      today={today}
      timeAbove={sessions[index - 1]?.startedAt}
      timeBelow={sessions[index + 1]?.startedAt}
      onPress={onOpen}
    />
  );

  return (
    <ListBody
      items={sessions}
      renderItem={renderItem}
      onEndReached={loadMore}
      empty={(
        <EmptyState
          icon="funnel-outline"
          title="No sessions match"
          message="Nothing in your log fits these filters."
          actionLabel="Clear filters"
          onAction={onClearFilters}
        />
      )}
    />
  );
}

SessionList.propTypes = {
  lockId: PropTypes.string,
  outcome: outcomeType,
  onOpen: PropTypes.func.isRequired,
  onClearFilters: PropTypes.func.isRequired,
};

export default memo(SessionList);
