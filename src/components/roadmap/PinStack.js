/**
 * One chamber of the cutaway: a spring, a driver pin, and a key pin in a belt's colour.
 * At a `lift` of 1 the gap between the two pins lies on the shear line.
 */

import { memo } from 'react';
import { Animated, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import PropTypes from 'prop-types';
import { makeStyles, useTheme } from '../../design-system/ThemeContext';
import useEasedValue from '../../design-system/useEasedValue';

const WIDTH = 24;
const SPRING = 44;
const DRIVER = 20;
const PINS = 54;
const TRAVEL = 18;

export const SHEAR_LINE = SPRING - TRAVEL + DRIVER + 2;

const COILS = `M12 0l-7 3${'l14 6.3l-14 6.3'.repeat(3)}l7 3`;
const KEY_PIN = `M2.5 ${DRIVER + 4}h19v20l-9.5 9l-9.5 -9z`;

const useStyles = makeStyles((colors) => ({
  chamber: { paddingBottom: 2, borderRadius: 6, backgroundColor: colors.surface },
  spring: { transformOrigin: 'top' },
}));

function PinStack({ color, lift, dimmed }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const eased = useEasedValue(lift, { duration: 700 });
  const between = (...outputRange) => eased.interpolate({ inputRange: [0, 1], outputRange });

  return (
    <View style={styles.chamber}>
      <Animated.View
        style={[styles.spring, { transform: [{ scaleY: between(1, 1 - TRAVEL / SPRING) }] }]}
      >
        <Svg width={WIDTH} height={SPRING}>
          <Path
            d={COILS}
            fill="none"
            stroke={colors.outline}
            strokeWidth={1.4}
            strokeLinejoin="round"
          />
        </Svg>
      </Animated.View>
      <Animated.View style={{ transform: [{ translateY: between(0, -TRAVEL) }] }}>
        <Svg width={WIDTH} height={PINS}>
          <Rect x={2} width={20} height={DRIVER} rx={4} fill={colors.outline} fillOpacity={0.55} />
          <Path d={KEY_PIN} fill={color} fillOpacity={dimmed ? 0.45 : 1} stroke={colors.outline} />
        </Svg>
      </Animated.View>
    </View>
  );
}

PinStack.propTypes = {
  color: PropTypes.string.isRequired,
  lift: PropTypes.number.isRequired,
  dimmed: PropTypes.bool.isRequired,
};

export default memo(PinStack);
