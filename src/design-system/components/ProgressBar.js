/**
 * A thin bar. It only illustrates: a count always stands beside it.
 */

import { Animated, View } from 'react-native';
import PropTypes from 'prop-types';
import { radius } from '../spacing';
import { makeStyles } from '../ThemeContext';
import useEasedValue from '../useEasedValue';

const useStyles = makeStyles((colors) => ({
  track: {
    flexGrow: 1,
    minWidth: 32,
    height: 6,
    overflow: 'hidden',
    borderRadius: radius.round,
    backgroundColor: colors.border,
  },
  fill: { flex: 1, transformOrigin: 'left' },
  accent: { backgroundColor: colors.accent },
  success: { backgroundColor: colors.success },
  outline: { backgroundColor: colors.outline },
}));

function ProgressBar({ fraction, tone = 'accent' }) {
  const styles = useStyles();
  const scaleX = useEasedValue(fraction);
  return (
    <View style={styles.track}>
      <Animated.View style={[styles.fill, styles[tone], { transform: [{ scaleX }] }]} />
    </View>
  );
}

ProgressBar.propTypes = {
  fraction: PropTypes.number.isRequired,
  tone: PropTypes.oneOf(['accent', 'success', 'outline']),
};

export default ProgressBar;
