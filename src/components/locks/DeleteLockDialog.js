/**
 * Asks before deleting a lock, and says what goes with it.
 */

import PropTypes from 'prop-types';
import { useAttempt } from '../../context/StopwatchContext';
import { countOf, joinParts } from '../../utils/text';
import Dialog from '../modals/Dialog';
import { ATTEMPT_GOES_TOO } from '../modals/questions';
import { lockShape } from '../shapes';

function DeleteLockDialog({
  lock, sessionCount, onConfirm, onCancel,
}) {
  const isInHand = useAttempt(({ state, lockId }) => state !== 'idle' && lockId === lock.id);
  const question = {
    title: `Delete ${lock.name}?`,
    message: joinParts([
      `${countOf(sessionCount, 'session')} will be removed with it. Your badges stay.`,
      isInHand && ATTEMPT_GOES_TOO,
    ], ' '),
    confirmLabel: 'Delete',
  };
  return <Dialog question={question} onConfirm={onConfirm} onCancel={onCancel} />;
}

DeleteLockDialog.propTypes = {
  lock: lockShape.isRequired,
  sessionCount: PropTypes.number.isRequired,
  onConfirm: PropTypes.func.isRequired,
  onCancel: PropTypes.func.isRequired,
};

export default DeleteLockDialog;
