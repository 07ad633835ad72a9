/**
 * Asks the question that a screen's useLeaveGuard is waiting on.
 */

import PropTypes from 'prop-types';
import Dialog from './Dialog';
import { DISCARD_CHANGES } from './questions';

function LeaveDialog({ guard }) {
  if (!guard.isAsking) return null;
  return <Dialog question={DISCARD_CHANGES} onConfirm={guard.leave} onCancel={guard.stay} />;
}

LeaveDialog.propTypes = {
  guard: PropTypes.shape({
    isAsking: PropTypes.bool.isRequired,
    leave: PropTypes.func.isRequired,
    stay: PropTypes.func.isRequired,
  }).isRequired,
};

export default LeaveDialog;
