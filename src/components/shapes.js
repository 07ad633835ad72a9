/**
 * PropTypes for the records that the repository returns, and for a screen's route.
 */

import PropTypes from 'prop-types';

export const outcomeType = PropTypes.oneOf(['success', 'fail']);

export const lockShape = PropTypes.shape({
  id: PropTypes.string.isRequired,
  name: PropTypes.string.isRequired,
  type: PropTypes.string.isRequired,
  hasSecurityPins: PropTypes.bool.isRequired,
  owned: PropTypes.bool.isRequired,
  opened: PropTypes.bool.isRequired,
  beltName: PropTypes.string,
  beltColor: PropTypes.string,
  bestMs: PropTypes.number,
});

export const sessionShape = PropTypes.shape({
  id: PropTypes.string.isRequired,
  lockName: PropTypes.string.isRequired,
  startedAt: PropTypes.string.isRequired,
  durationMs: PropTypes.number.isRequired,
  outcome: outcomeType.isRequired,
  note: PropTypes.string,
  isBest: PropTypes.bool.isRequired,
});

export const beltShape = PropTypes.shape({
  id: PropTypes.string.isRequired,
  name: PropTypes.string.isRequired,
  colorHex: PropTypes.string.isRequired,
  earnedAt: PropTypes.string,
  doneCount: PropTypes.number.isRequired,
  itemCount: PropTypes.number.isRequired,
  state: PropTypes.oneOf(['earned', 'target', 'locked']),
  progress: PropTypes.number,
});

export const requirementShape = PropTypes.shape({
  id: PropTypes.string.isRequired,
  text: PropTypes.string.isRequired,
  done: PropTypes.bool.isRequired,
  lockId: PropTypes.string,
  sessionId: PropTypes.string,
  proofUrl: PropTypes.string,
  lock: lockShape,
  session: PropTypes.shape({}),
});
