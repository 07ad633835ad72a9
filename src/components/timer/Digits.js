/**
 * The stopwatch's time: the only thing that renders on a frame.
 */

import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import PropTypes from 'prop-types';
import Text from '../../design-system/components/Text';
import { typography } from '../../design-system/typography';
import useElapsed from '../../hooks/useElapsed';
import { formatHundredths, formatSeconds } from '../../utils/durations';

// The narrowest window in which "240:00.00" fits at full size.
const FULL_SIZE_WIDTH = 380;
const COMPACT_SCALE = 0.64;

function Digits({ compact }) {
  const elapsedMs = useElapsed();
  const { width } = useWindowDimensions();

  const sizes = useMemo(() => {
    const scale = Math.min(compact ? COMPACT_SCALE : 1, width / FULL_SIZE_WIDTH);
    const { fontSize, lineHeight } = typography.stopwatch;
    return {
      seconds: { fontSize: fontSize * scale, lineHeight: lineHeight * scale },
      hundredths: { fontSize: (fontSize * scale) / 2, lineHeight: lineHeight * scale },
    };
  }, [compact, width]);

  return (
    <Text tabular role="timer" variant="stopwatch" allowFontScaling={false} style={sizes.seconds}>
      {formatSeconds(elapsedMs)}
      <Text
        tabular
        variant="stopwatch"
        tone="muted"
        allowFontScaling={false}
        style={sizes.hundredths}
      >
        {formatHundredths(elapsedMs)}
      </Text>
    </Text>
  );
}

Digits.propTypes = {
  compact: PropTypes.bool.isRequired,
};

export default Digits;
