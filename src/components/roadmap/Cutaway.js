/**
 * A lock cut open, with one pin per belt.
 */

import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import PropTypes from 'prop-types';
import { radius, spacing } from '../../design-system/spacing';
import { makeStyles, useTheme } from '../../design-system/ThemeContext';
import { beltShape } from '../shapes';
import PinStack, { SHEAR_LINE } from './PinStack';

const useStyles = makeStyles((colors) => ({
  body: {
    flexDirection: 'row',
    justifyContent: 'space-evenly',
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
    backgroundColor: colors.raised,
  },
  shearLine: {
    position: 'absolute',
    top: spacing.xs + SHEAR_LINE - 1,
    left: 0,
    right: 0,
  },
}));

function Cutaway({ belts }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const setCount = belts.filter((belt) => belt.earnedAt).length;
  return (
    <View
      accessible
      role="img"
      aria-label={`${setCount} of ${belts.length} pins set`}
      style={styles.body}
    >
      {belts.map((belt) => (
        <PinStack
          key={belt.id}
          color={belt.colorHex}
          lift={belt.earnedAt ? 1 : belt.progress}
          dimmed={belt.state === 'locked'}
        />
      ))}
      <View style={styles.shearLine}>
        <Svg width="100%" height={2}>
          <Line
            x1={0}
            y1={1}
            x2="100%"
            y2={1}
            stroke={colors.accent}
            strokeWidth={1.5}
            strokeDasharray="4 3"
          />
        </Svg>
      </View>
    </View>
  );
}

Cutaway.propTypes = {
  belts: PropTypes.arrayOf(beltShape).isRequired,
};

export default Cutaway;
