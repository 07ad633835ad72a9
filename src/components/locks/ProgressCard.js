/**
 * How a lock's times have moved over its last opens.
 */

import { StyleSheet, View } from 'react-native';
import PropTypes from 'prop-types';
import Card from '../../design-system/components/Card';
import Text from '../../design-system/components/Text';
import { row, spacing } from '../../design-system/spacing';
import useQuery from '../../hooks/useQuery';
import useToday from '../../hooks/useToday';
import { layOutProgress } from '../../rules/progressChart';
import { formatRelativeDay } from '../../utils/dates';
import { formatSeconds } from '../../utils/durations';
import { countOf } from '../../utils/text';
import ProgressPlot from './ProgressPlot';

const OPENS_SHOWN = 30;

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  ends: { ...row, flexWrap: 'wrap', justifyContent: 'space-between' },
});

const TITLE = (
  <Text role="heading" aria-level={2} variant="subheading">
    Progress
  </Text>
);

function ProgressCard({ lockId }) {
  const today = useToday();
  const { opens, earlierBestMs } = useQuery(
    ({ log }) => log.recentOpens(lockId, OPENS_SHOWN),
    [lockId],
  );

  if (opens.length === 0) {
    return (
      <Card style={styles.card}>
        {TITLE}
        <Text tone="muted">Open this lock and your times will be charted here.</Text>
      </Card>
    );
  }

  const { points, ticks } = layOutProgress(
    opens.map((open) => open.durationMs),
    earlierBestMs,
  );
  const offScale = points.filter((point) => point.isOffScale).length;
  const [first, last] = [opens[0], opens.at(-1)];
  const span = opens.length === 1 ? 'First open' : `Last ${opens.length} opens`;
  const ends = [...new Set([first, last])];

  return (
    <Card style={styles.card}>
      <View style={styles.ends}>
        {TITLE}
        <Text variant="caption" tone="muted">
          {span}
        </Text>
      </View>
      <ProgressPlot
        label={`${span}: ${ends.map((open) => formatSeconds(open.durationMs)).join(' to ')}`}
        points={points}
        ticks={ticks}
      />
      <View style={ends.length > 1 && styles.ends}>
        {ends.map(({ id, startedAt }) => (
          <Text centred key={id} variant="caption" tone="muted">
            {formatRelativeDay(startedAt, today)}
          </Text>
        ))}
      </View>
      {opens.length > 1 && (
        <Text variant="caption" tone="muted">
          The line is your best so far.
          {offScale > 0 && ` Arrows mark ${countOf(offScale, 'open')} too slow for the scale.`}
        </Text>
      )}
    </Card>
  );
}

ProgressCard.propTypes = {
  lockId: PropTypes.string.isRequired,
};

export default ProgressCard;
