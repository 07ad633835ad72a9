/**
 * Attaches one of the linked lock's successes to an item as proof, or detaches it.
 */

import PropTypes from 'prop-types';
import EmptyState from '../../design-system/components/EmptyState';
import useSessionPages from '../../hooks/useSessionPages';
import useWrite from '../../hooks/useWrite';
import { formatDateAndTime } from '../../utils/dates';
import { formatPrecise } from '../../utils/durations';
import { joinParts } from '../../utils/text';
import ListBody from '../frame/ListBody';
import ChoiceRow from '../modals/ChoiceRow';
import Overlay from '../modals/Overlay';
import Sheet from '../modals/Sheet';
import { requirementShape } from '../shapes';

const TITLE = 'Attach a session';

const NO_OPENS = (
  <EmptyState
    icon="stopwatch-outline"
    title="No opens yet"
    message="Time this lock and save a success, and it will be here."
  />
);

function ProofSessionPicker({ item, onClose }) {
  const write = useWrite();
  const { sessions, loadMore } = useSessionPages({ lockId: item.lockId, outcome: 'success' });

  const attach = async (id) => {
    if (await write(({ requirements }) => requirements.attachSession(item.id, id))) onClose();
  };

  const renderItem = ({ item: session }) => (
    <ChoiceRow
      icon={session.isBest ? 'trophy-outline' : 'stopwatch-outline'}
      label={formatPrecise(session.durationMs)}
      detail={joinParts([
        formatDateAndTime(session.startedAt),
        session.isBest && 'Best',
        session.note,
      ])}
      chosen={session.id === item.sessionId}
      onPress={() => attach(session.id)}
    />
  );

  return (
    <Overlay label={TITLE} onDismiss={onClose}>
      <Sheet tall title={TITLE} onClose={onClose}>
        {item.sessionId && (
          <ChoiceRow
            icon="remove-circle-outline"
            label="Detach session"
            chosen={false}
            onPress={() => attach(null)}
          />
        )}
        <ListBody
          edgeToEdge
          items={sessions}
          renderItem={renderItem}
          onEndReached={loadMore}
          empty={NO_OPENS}
        />
      </Sheet>
    </Overlay>
  );
}

ProofSessionPicker.propTypes = {
  item: requirementShape.isRequired,
  onClose: PropTypes.func.isRequired,
};

export default ProofSessionPicker;
