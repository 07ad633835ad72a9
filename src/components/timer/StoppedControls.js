/**
 * The ways out of a stopped attempt other than saving it.
 */

import PropTypes from 'prop-types';
import Button from '../../design-system/components/Button';
import ButtonRow from '../../design-system/components/ButtonRow';
import Text from '../../design-system/components/Text';
import useAnnouncement from '../../design-system/useAnnouncement';
import { formatPrecise } from '../../utils/durations';

function StoppedControls({
  elapsedMs, atLimit, onReset, onResume,
}) {
  useAnnouncement(`Stopped at ${formatPrecise(elapsedMs)}`);
  return (
    <>
      {atLimit && (
        <Text centred variant="small" tone="muted">
          Stopped at the 4 hour limit.
        </Text>
      )}
      <ButtonRow>
        <Button grow variant="secondary" icon="refresh" label="Reset" onPress={onReset} />
        <Button
          grow
          variant="secondary"
          icon="play"
          label="Resume"
          disabled={atLimit}
          onPress={onResume}
        />
      </ButtonRow>
    </>
  );
}

StoppedControls.propTypes = {
  elapsedMs: PropTypes.number.isRequired,
  atLimit: PropTypes.bool.isRequired,
  onReset: PropTypes.func.isRequired,
  onResume: PropTypes.func.isRequired,
};

export default StoppedControls;
