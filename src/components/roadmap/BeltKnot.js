/**
 * A belt's swatch, drawn as a tied belt.
 */

import { memo } from 'react';
import Svg, { Path } from 'react-native-svg';
import PropTypes from 'prop-types';
import { useTheme } from '../../design-system/ThemeContext';

const BAND_AND_TAILS = 'M1 3h42v9h-42zM19 12l-10 11l5.5 4.5l8.5 -11.5zM25 12l10 11l-5.5 4.5l-8.5 -11.5z';
const KNOT = 'M19 1h6q2.5 0 2.5 2.5v9q0 3 -2.5 4h-6q-2.5 -1 -2.5 -4v-9q0 -2.5 2.5 -2.5z';

function BeltKnot({ color }) {
  const { colors } = useTheme();
  return (
    <Svg
      aria-hidden
      width={44}
      height={29}
      fill={color}
      stroke={colors.outline}
      strokeLinejoin="round"
    >
      <Path d={BAND_AND_TAILS} />
      <Path d={KNOT} />
    </Svg>
  );
}

BeltKnot.propTypes = {
  color: PropTypes.string.isRequired,
};

export default memo(BeltKnot);
