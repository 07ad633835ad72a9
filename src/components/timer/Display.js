/**
 * The digits with the lock's best under them. While the stopwatch runs, all of it is a Stop button.
 */

import { StyleSheet, View } from 'react-native';
import PropTypes from 'prop-types';
import Icon from '../../design-system/components/Icon';
import Text from '../../design-system/components/Text';
import Touchable from '../../design-system/components/Touchable';
import { radius, row, spacing } from '../../design-system/spacing';
import { makeStyles } from '../../design-system/ThemeContext';
import { formatPrecise } from '../../utils/durations';
import Digits from './Digits';

const STOP_HINT = 'Tap anywhere here to stop';

const useStyles = makeStyles((colors) => ({
  display: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.background,
    borderRadius: radius.card,
  },
  running: { borderColor: colors.accent, backgroundColor: colors.accentSoft },
  best: { ...row, gap: spacing.sm },
  stop: {
    justifyContent: 'flex-end',
    padding: spacing.sm,
    borderRadius: radius.card,
  },
}));

function Display({
  bestMs = null, running, compact, onStop,
}) {
  const styles = useStyles();
  return (
    <View style={[styles.display, running && styles.running]}>
      <Digits compact={compact} />
      <View style={styles.best}>
        <Icon name="trophy" size={16} tone={bestMs === null ? 'outline' : 'accent'} />
        <Text tone="muted">{`Best ${formatPrecise(bestMs)}`}</Text>
      </View>
      {running && (
        <Touchable
          onPressIn={onStop}
          onPress={onStop}
          style={[StyleSheet.absoluteFill, styles.stop]}
        >
          <Text centred variant="small" tone="muted" maxFontSizeMultiplier={1.3}>
            {STOP_HINT}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

Display.propTypes = {
  bestMs: PropTypes.number,
  running: PropTypes.bool.isRequired,
  compact: PropTypes.bool.isRequired,
  onStop: PropTypes.func.isRequired,
};

export default Display;
