/**
 * Covers a screen during long work, and names the step. It is no Modal, because iOS would take the
 * share sheet down along with one.
 */

import { ActivityIndicator, StyleSheet, View } from 'react-native';
import PropTypes from 'prop-types';
import Card from '../../design-system/components/Card';
import Text from '../../design-system/components/Text';
import { spacing } from '../../design-system/spacing';
import { makeStyles, useTheme } from '../../design-system/ThemeContext';
import useAnnouncement from '../../design-system/useAnnouncement';

const useStyles = makeStyles((colors) => ({
  cover: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.scrim },
  card: { minWidth: 220, margin: spacing.lg, padding: spacing.xl },
}));

function BusyCover({ step }) {
  const styles = useStyles();
  const { colors } = useTheme();
  useAnnouncement(step);
  return (
    <View style={[StyleSheet.absoluteFill, styles.cover]}>
      <Card accessible role="status" style={styles.card}>
        <ActivityIndicator aria-hidden size="large" color={colors.accent} />
        <Text centred variant="bodyStrong">{step}</Text>
      </Card>
    </View>
  );
}

BusyCover.propTypes = {
  step: PropTypes.string.isRequired,
};

export default BusyCover;
