/**
 * Celebrates a new personal best, and says by how much.
 */

import { Animated, View } from 'react-native';
import PropTypes from 'prop-types';
import { cardSurface } from '../../design-system/components/Card';
import Icon from '../../design-system/components/Icon';
import Text from '../../design-system/components/Text';
import { row, spacing } from '../../design-system/spacing';
import { makeStyles } from '../../design-system/ThemeContext';
import useAnnouncement from '../../design-system/useAnnouncement';
import useEasedValue from '../../design-system/useEasedValue';
import { formatMargin, formatPrecise } from '../../utils/durations';

const TITLE = 'New personal best';

const useStyles = makeStyles((colors) => ({
  banner: {
    ...cardSurface(colors),
    ...row,
    gap: spacing.md,
    padding: spacing.md,
    borderColor: colors.accent,
    backgroundColor: colors.accentSoft,
  },
  words: { flex: 1 },
}));

function NewBestBanner({ bestMs, previousBestMs = null }) {
  const styles = useStyles();
  const scale = useEasedValue(1, { from: 0.9 });
  const margin = previousBestMs === null
    ? 'First open of this lock'
    : `${formatMargin(previousBestMs - bestMs)} faster than before`;
  useAnnouncement(`${TITLE}, ${formatPrecise(bestMs)}. ${margin}`);

  return (
    <Animated.View accessible role="alert" style={[styles.banner, { transform: [{ scale }] }]}>
      <Icon name="trophy" size={28} tone="accent" />
      <View style={styles.words}>
        <Text variant="bodyStrong">{TITLE}</Text>
        <Text variant="small">{margin}</Text>
      </View>
      <Text tabular variant="subheading" tone="accent" maxFontSizeMultiplier={1.3}>
        {formatPrecise(bestMs)}
      </Text>
    </Animated.View>
  );
}

NewBestBanner.propTypes = {
  bestMs: PropTypes.number.isRequired,
  previousBestMs: PropTypes.number,
};

export default NewBestBanner;
