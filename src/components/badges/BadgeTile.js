/**
 * A badge with the date it was earned, or with its condition and how far along it is.
 */

import { memo } from 'react';
import isEqual from 'react-fast-compare';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import PropTypes from 'prop-types';
import Card from '../../design-system/components/Card';
import ProgressBar from '../../design-system/components/ProgressBar';
import Text from '../../design-system/components/Text';
import { row, spacing } from '../../design-system/spacing';
import { formatDate } from '../../utils/dates';
import { joinParts } from '../../utils/text';
import Medal from './Medal';

const LARGE_TEXT_SCALE = 1.3;

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: '30%',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingBottom: spacing.md,
  },
  wide: { flexBasis: '45%' },
  title: { marginTop: spacing.xs },
  progress: {
    ...row,
    alignSelf: 'stretch',
    gap: spacing.sm,
    marginTop: 'auto',
  },
});

function BadgeTile({ badge }) {
  const { fontScale } = useWindowDimensions();
  const {
    title, unlockedAt, progress, goal,
  } = badge;
  const caption = unlockedAt ? formatDate(unlockedAt) : badge.condition;
  const spoken = [
    title,
    unlockedAt ? 'unlocked' : 'locked',
    caption,
    progress !== null && `${progress} of ${goal}`,
  ];

  return (
    <Card
      accessible
      role="group"
      tabIndex={0}
      aria-label={joinParts(spoken, ', ')}
      style={[styles.tile, fontScale > LARGE_TEXT_SCALE && styles.wide]}
    >
      <Medal icon={badge.icon} unlocked={Boolean(unlockedAt)} />
      <Text centred variant="smallStrong" style={styles.title}>
        {title}
      </Text>
      <Text centred variant="caption" tone="muted">
        {caption}
      </Text>
      {progress !== null && (
        <View style={styles.progress}>
          <ProgressBar fraction={progress / goal} />
          <Text variant="caption" tone="muted">{`${progress}/${goal}`}</Text>
        </View>
      )}
    </Card>
  );
}

BadgeTile.propTypes = {
  badge: PropTypes.shape({
    title: PropTypes.string.isRequired,
    condition: PropTypes.string.isRequired,
    icon: PropTypes.string.isRequired,
    unlockedAt: PropTypes.string,
    progress: PropTypes.number,
    goal: PropTypes.number,
  }).isRequired,
};

export default memo(BadgeTile, isEqual);
