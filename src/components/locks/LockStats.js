/**
 * A lock's four figures.
 */

import { StyleSheet, View } from 'react-native';
import PropTypes from 'prop-types';
import Card from '../../design-system/components/Card';
import Text from '../../design-system/components/Text';
import { spacing } from '../../design-system/spacing';
import { NO_VALUE, formatSeconds } from '../../utils/durations';
import { formatCount } from '../../utils/text';

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  figure: {
    flexGrow: 1,
    flexBasis: '40%',
    gap: 2,
    paddingVertical: spacing.md,
  },
});

function LockStats({ bestMs = null, stats }) {
  const figures = [
    { label: 'Best', value: formatSeconds(bestMs), tone: 'accent' },
    { label: 'Average open', value: formatSeconds(stats.averageMs) },
    { label: 'Attempts', value: formatCount(stats.attempts) },
    { label: 'Success rate', value: stats.attempts > 0 ? `${stats.successPercent}%` : NO_VALUE },
  ];
  return (
    <View style={styles.grid}>
      {figures.map(({ label, value, tone }) => (
        <Card
          accessible
          key={label}
          role="group"
          aria-label={`${label}: ${value}`}
          style={styles.figure}
        >
          <Text variant="label" tone="muted">
            {label}
          </Text>
          <Text tabular variant="title" tone={tone} maxFontSizeMultiplier={1.15}>
            {value}
          </Text>
        </Card>
      ))}
    </View>
  );
}

LockStats.propTypes = {
  bestMs: PropTypes.number,
  stats: PropTypes.shape({
    attempts: PropTypes.number.isRequired,
    successPercent: PropTypes.number,
    averageMs: PropTypes.number,
  }).isRequired,
};

export default LockStats;
