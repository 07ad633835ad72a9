/**
 * The collection: owned locks, then the rest under their own heading.
 */

import { memo } from 'react';
import PropTypes from 'prop-types';
import SectionTitle from '../../design-system/components/SectionTitle';
import { searchLocks } from '../../rules/collection';
import ListBody from '../frame/ListBody';
import { lockShape } from '../shapes';
import LockCard from './LockCard';
import NoLockMatches from './NoLockMatches';

function LockList({ locks, query, onOpen }) {
  const matches = searchLocks(locks, query);
  const notOwned = matches.filter((lock) => !lock.owned);

  const renderItem = ({ item }) => (
    <>
      {item === notOwned[0] && <SectionTitle inList title="Not owned" />}
      <LockCard lock={item} onPress={onOpen} />
    </>
  );

  return (
    <ListBody
      items={[...matches.filter((lock) => lock.owned), ...notOwned]}
      renderItem={renderItem}
      firstRows={7}
      empty={<NoLockMatches />}
    />
  );
}

LockList.propTypes = {
  locks: PropTypes.arrayOf(lockShape).isRequired,
  query: PropTypes.string.isRequired,
  onOpen: PropTypes.func.isRequired,
};

export default memo(LockList);
