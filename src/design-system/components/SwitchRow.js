/**
 * A setting that is on or off. The whole row is the switch.
 */

import { View } from 'react-native';
import PropTypes from 'prop-types';
import { radius, row, spacing } from '../spacing';
import { makeStyles } from '../ThemeContext';
import Text from './Text';
import Touchable from './Touchable';

const useStyles = makeStyles((colors) => ({
  row: {
    ...row,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  track: {
    width: 48,
    padding: 2,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.round,
    backgroundColor: colors.raised,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.brass, borderColor: colors.brass },
  thumb: {
    width: 22,
    height: 22,
    borderRadius: radius.round,
    backgroundColor: colors.outline,
  },
  thumbOn: { backgroundColor: colors.onBrass },
}));

function SwitchRow({ label, value, onChange }) {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Text grow>{label}</Text>
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={[styles.thumb, value && styles.thumbOn]} />
      </View>
    </Touchable>
  );
}

SwitchRow.propTypes = {
  label: PropTypes.string.isRequired,
  value: PropTypes.bool.isRequired,
  onChange: PropTypes.func.isRequired,
};

export default SwitchRow;
