/**
 * The drawing in the progress card: a dot per open, and the best so far as a stepped line.
 */

import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Text as SvgText } from 'react-native-svg';
import PropTypes from 'prop-types';
import { useTheme } from '../../design-system/ThemeContext';
import { typography } from '../../design-system/typography';
import { formatSeconds } from '../../utils/durations';

const [WIDTH, HEIGHT] = [320, 130];
const [AXIS_WIDTH, INSET] = [44, 9];

const toX = (x) => AXIS_WIDTH + INSET + x * (WIDTH - AXIS_WIDTH - 2 * INSET);
const toY = (y) => HEIGHT - INSET - y * (HEIGHT - 2 * INSET);

const styles = StyleSheet.create({
  plot: { aspectRatio: WIDTH / HEIGHT },
});

// A stroke of almost no length, with round caps, is a dot. One path draws them all.
const DOT = 'h0.01';
const ARROW = 'm0 -6l5 9h-10z';

const marks = (points, shape) => points.map(({ x, y }) => `M${toX(x)} ${toY(y)}${shape}`).join('');

function bestLine([first, ...rest]) {
  const steps = rest.map(({ x, bestY }) => `H${toX(x)}V${toY(bestY)}`);
  return `M${toX(first.x)} ${toY(first.bestY)}${steps.join('')}`;
}

function ProgressPlot({ label, points, ticks }) {
  const { colors } = useTheme();
  const onScale = points.filter((point) => !point.isOffScale);
  const records = onScale.filter((point) => point.isRecord);
  return (
    <View accessible role="img" aria-label={label} style={styles.plot}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        {ticks.map(({ ms, y }) => (
          <Fragment key={ms}>
            <Path d={`M${AXIS_WIDTH} ${toY(y)}H${WIDTH}`} stroke={colors.border} />
            <SvgText
              y={toY(y) + 4}
              fill={colors.muted}
              fontFamily={typography.caption.fontFamily}
              fontSize={typography.caption.fontSize}
            >
              {formatSeconds(ms)}
            </SvgText>
          </Fragment>
        ))}
        <Path
          d={marks(onScale, DOT)}
          stroke={colors.outline}
          strokeWidth={6}
          strokeLinecap="round"
        />
        <Path d={bestLine(points)} stroke={colors.accent} strokeWidth={2} fill="none" />
        <Path
          d={marks(records, DOT)}
          stroke={colors.accent}
          strokeWidth={8}
          strokeLinecap="round"
        />
        <Path
          d={marks(
            points.filter((point) => point.isOffScale),
            ARROW,
          )}
          fill={colors.outline}
        />
      </Svg>
    </View>
  );
}

ProgressPlot.propTypes = {
  label: PropTypes.string.isRequired,
  points: PropTypes.arrayOf(PropTypes.shape({ x: PropTypes.number })).isRequired,
  ticks: PropTypes.arrayOf(PropTypes.shape({ ms: PropTypes.number })).isRequired,
};

export default ProgressPlot;
