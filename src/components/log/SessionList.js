/**
 * The sessions that match the Log's filters, grouped by day.
 */

import { memo } from 'react';
import { isSameDay } from 'date-fns/isSameDay';
import PropTypes from 'prop-types';
import EmptyState from '../../design-system/components/EmptyState';
import useSessionPages from '../../hooks/useSessionPages';
import useToday from '../../hooks/useToday';
import ListBody from '../frame/ListBody';
import { outcomeType } from '../shapes';
import SessionRow from './SessionRow';

function sharesDay(session, neighbour) {
  return Boolean(neighbour) && isSameDay(session.startedAt, neighbour.startedAt);
}

function SessionList({
  lockId, outcome, onOpen, onClearFilters,
}) {
  const today = useToday();
  const { sessions, loadMore } = useSessionPages({ lockId, outcome });

  const renderItem = ({ item, index }) => (
    <SessionRow
      session={item}
      today={today}
      opensDay={!sharesDay(item, sessions[index - 1])}
      closesDay={!sharesDay(item, sessions[index + 1])}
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
