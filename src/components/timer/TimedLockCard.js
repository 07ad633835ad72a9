/**
 * The lock being timed, with its last attempts. Without a lock, it asks for one.
 */

import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import PropTypes from 'prop-types';
import ActionRow from '../../design-system/components/ActionRow';
import Button from '../../design-system/components/Button';
import Card from '../../design-system/components/Card';
import Text from '../../design-system/components/Text';
import { row, spacing } from '../../design-system/spacing';
import { describeLock } from '../../rules/collection';
import { joinParts } from '../../utils/text';
import BeltDot from '../locks/BeltDot';
import { lockShape } from '../shapes';
import RecentAttempts from './RecentAttempts';

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingVertical: spacing.sm, paddingHorizontal: spacing.md },
  identity: { ...row, gap: spacing.md, minHeight: 48 },
  words: { flex: 1 },
  change: { marginHorizontal: -spacing.sm },
});

function TimedLockCard({
  lock, changeable, compact, onChange,
}) {
  if (!lock) {
    return (
      <Card divided>
        <ActionRow
          icon="lock-closed-outline"
          tone="accent"
          label="Choose a lock"
          detail="Which one is in the vice?"
          trailingIcon="chevron-down"
          onPress={onChange}
        />
      </Card>
    );
  }

  const detail = joinParts([lock.beltName, describeLock(lock)]);
  return (
    <Card style={styles.card}>
      <View style={styles.identity}>
        {lock.beltColor && <BeltDot color={lock.beltColor} size={14} />}
        <View style={styles.words}>
          <Text variant="bodyStrong" numberOfLines={compact ? 1 : 2}>{lock.name}</Text>
          {detail !== '' && (
            <Text variant="small" tone="muted" numberOfLines={1}>
              {detail}
            </Text>
          )}
        </View>
        <Button
          variant="link"
          label="Change"
          aria-label="Change lock"
          disabled={!changeable}
          onPress={onChange}
          style={styles.change}
        />
      </View>
      {!compact && <RecentAttempts lockId={lock.id} />}
    </Card>
  );
}

TimedLockCard.propTypes = {
  lock: lockShape,
  changeable: PropTypes.bool.isRequired,
  compact: PropTypes.bool.isRequired,
  onChange: PropTypes.func.isRequired,
};

export default memo(TimedLockCard);
