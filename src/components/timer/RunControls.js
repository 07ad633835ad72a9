/**
 * Reset, and the one large button that is Start and then Stop.
 */

import { StyleSheet, View } from 'react-native';
import PropTypes from 'prop-types';
import Button from '../../design-system/components/Button';
import { spacing } from '../../design-system/spacing';

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', gap: spacing.md },
  reset: { minWidth: '32%' },
});

function RunControls({
  running, onStart, onStop, onReset,
}) {
  return (
    <View style={styles.controls}>
      <Button
        large
        variant="secondary"
        label="Reset"
        disabled={!running}
        onPress={onReset}
        style={styles.reset}
      />
      {/* Stop acts on touch-down. Screen readers and keyboards send only onPress. */}
      {running ? (
        <Button large grow icon="stop" label="Stop" onPressIn={onStop} onPress={onStop} />
      ) : (
        <Button large grow icon="play" label="Start" onPress={onStart} />
      )}
    </View>
  );
}

RunControls.propTypes = {
  running: PropTypes.bool.isRequired,
  onStart: PropTypes.func.isRequired,
  onStop: PropTypes.func.isRequired,
  onReset: PropTypes.func.isRequired,
};

export default RunControls;
