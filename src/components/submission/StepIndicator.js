/**
 * Where in the three steps the user is.
 */

import { View } from 'react-native';
import PropTypes from 'prop-types';
import Text from '../../design-system/components/Text';
import { column, radius, spacing } from '../../design-system/spacing';
import { makeStyles } from '../../design-system/ThemeContext';
import useAnnouncement from '../../design-system/useAnnouncement';
import { capitalise } from '../../utils/text';

export const STEPS = ['belt', 'checklist', 'preview'];

const useStyles = makeStyles((colors) => ({
  steps: {
    ...column,
    flexDirection: 'row',
    gap: 6,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xs,
  },
  step: { flex: 1, gap: spacing.xs },
  bar: { height: 6, borderRadius: radius.round, backgroundColor: colors.border },
  reached: { backgroundColor: colors.accent },
}));

function StepIndicator({ step }) {
  const styles = useStyles();
  const current = STEPS.indexOf(step);
  const spoken = `Step ${current + 1} of ${STEPS.length}: ${step}`;
  useAnnouncement(spoken);
  return (
    <View accessible role="group" aria-label={spoken} style={styles.steps}>
      {STEPS.map((name, index) => (
        <View key={name} style={styles.step}>
          <View style={[styles.bar, index <= current && styles.reached]} />
          <Text
            variant={name === step ? 'smallStrong' : 'small'}
            tone={name === step ? 'text' : 'muted'}
            maxFontSizeMultiplier={1.2}
          >
            {`${index + 1}. ${capitalise(name)}`}
          </Text>
        </View>
      ))}
    </View>
  );
}

StepIndicator.propTypes = {
  step: PropTypes.oneOf(STEPS).isRequired,
};

export default StepIndicator;
