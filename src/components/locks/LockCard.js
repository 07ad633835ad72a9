/**
 * A lock in the collection.
 */

import { memo } from 'react';
import isEqual from 'react-fast-compare';
import { View } from 'react-native';
import PropTypes from 'prop-types';
import { cardSurface } from '../../design-system/components/Card';
import Icon from '../../design-system/components/Icon';
import Text from '../../design-system/components/Text';
import Touchable from '../../design-system/components/Touchable';
import { radius, row, spacing } from '../../design-system/spacing';
import { makeStyles } from '../../design-system/ThemeContext';
import { describeLock } from '../../rules/collection';
import { formatSeconds } from '../../utils/durations';
import { lockShape } from '../shapes';
import LockTags from './LockTags';

const useStyles = makeStyles((colors) => ({
  card: {
    ...cardSurface(colors), ...row, gap: spacing.md, marginTop: spacing.sm, padding: spacing.md,
  },
  tile: { padding: 10, borderRadius: radius.control, backgroundColor: colors.raised },
  openedTile: { backgroundColor: colors.accentSoft },
  words: { flex: 1 },
  facts: { ...row, gap: spacing.sm },
  best: { alignItems: 'flex-end' },
}));

function LockCard({ lock, onPress }) {
  const styles = useStyles();
  const description = describeLock(lock);
  return (
    <Touchable onPress={() => onPress(lock.id)} style={styles.card}>
      <View style={[styles.tile, lock.opened && styles.openedTile]}>
        <Icon
          name={lock.opened ? 'lock-open' : 'lock-closed-outline'}
          tone={lock.opened ? 'accent' : 'muted'}
          size={22}
        />
      </View>
      <View style={styles.words}>
        <View style={styles.facts}>
          <View style={styles.words}>
            <Text variant="subheading">{lock.name}</Text>
            {description !== '' && <Text variant="small" tone="muted">{description}</Text>}
          </View>
          <View style={styles.best}>
            <Text variant="label" tone="muted">Best</Text>
            <Text tabular variant="subheading" maxFontSizeMultiplier={1.3}>
              {formatSeconds(lock.bestMs)}
            </Text>
          </View>
        </View>
        <LockTags lock={lock} />
      </View>
    </Touchable>
  );
}

LockCard.propTypes = {
  lock: lockShape.isRequired,
  onPress: PropTypes.func.isRequired,
};

export default memo(LockCard, isEqual);
