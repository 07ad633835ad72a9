/**
 * A badge's hexagon: polished brass once it is unlocked, and grey until then.
 */

import { memo, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, {
  Defs, LinearGradient, Path, Stop,
} from 'react-native-svg';
import PropTypes from 'prop-types';
import Icon from '../../design-system/components/Icon';
import { useTheme } from '../../design-system/ThemeContext';

const HEXAGON = 'M32 0l32 18v36l-32 18l-32 -18v-36z';

const styles = StyleSheet.create({
  face: { alignItems: 'center', justifyContent: 'center' },
});

function Medal({ icon, unlocked }) {
  const { colors } = useTheme();
  const gradientId = useId();
  return (
    <View aria-hidden>
      <Svg width={64} height={72}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={colors.brassShine} />
            <Stop offset="1" stopColor={colors.brassShade} />
          </LinearGradient>
        </Defs>
        <Path d={HEXAGON} fill={unlocked ? `url(#${gradientId})` : colors.raised} />
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.face]}>
        <Icon name={icon} size={28} tone={unlocked ? 'onBrass' : 'outline'} />
      </View>
    </View>
  );
}

Medal.propTypes = {
  icon: PropTypes.string.isRequired,
  unlocked: PropTypes.bool.isRequired,
};

export default memo(Medal);
