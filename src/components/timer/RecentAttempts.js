/**
 * A lock's last three attempts, newest first.
 */

import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import PropTypes from 'prop-types';
import Icon from '../../design-system/components/Icon';
import Tag from '../../design-system/components/Tag';
import Text from '../../design-system/components/Text';
import { row, spacing } from '../../design-system/spacing';
import useQuery from '../../hooks/useQuery';
import { formatPrecise } from '../../utils/durations';
import { OUTCOMES } from '../log/outcomes';

const styles = StyleSheet.create({
  recent: {
    ...row,
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.xs,
    marginBottom: spacing.xs,
  },
  times: {
    ...row,
    flexWrap: 'wrap',
    flexShrink: 1,
    gap: spacing.xs,
  },
});

function RecentAttempts({ lockId }) {
  const sessions = useQuery(({ log }) => log.list({ lockId, limit: 3 }), [lockId]);
  if (sessions.length === 0) return null;

  const attempts = sessions.map(({ id, outcome, durationMs }) => ({
    id,
    ...OUTCOMES[outcome],
    time: formatPrecise(durationMs),
  }));
  const spoken = attempts.map(({ label, time }) => `${label} ${time}`).join(', ');

  return (
    <View accessible role="group" aria-label={`Recent: ${spoken}`} style={styles.recent}>
      <Text variant="caption" tone="muted">
        Recent
      </Text>
      <View style={styles.times}>
        {attempts.map(({
          id, time, icon, tone,
        }) => (
          <Tag key={id} label={time} tone={tone}>
            <Icon name={icon} size={12} tone={tone} />
          </Tag>
        ))}
      </View>
    </View>
  );
}

RecentAttempts.propTypes = {
  lockId: PropTypes.string.isRequired,
};

export default memo(RecentAttempts);
