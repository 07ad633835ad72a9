/**
 * The card of a dialog: what is about to happen, Cancel, and a button that names the action.
 */

import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import PropTypes from 'prop-types';
import Button from '../../design-system/components/Button';
import ButtonRow from '../../design-system/components/ButtonRow';
import Card from '../../design-system/components/Card';
import Text from '../../design-system/components/Text';
import { spacing } from '../../design-system/spacing';

const styles = StyleSheet.create({
  stage: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.lg,
    pointerEvents: 'box-none',
  },
  card: {
    width: '100%',
    maxWidth: 340,
    flexShrink: 1,
    padding: spacing.xl,
    gap: spacing.xl,
  },
  words: { gap: spacing.sm },
});

export const questionShape = PropTypes.shape({
  title: PropTypes.string.isRequired,
  message: PropTypes.string.isRequired,
  confirmLabel: PropTypes.string.isRequired,
  harmless: PropTypes.bool,
});

function Question({ question, onConfirm, onCancel }) {
  return (
    <SafeAreaView style={styles.stage}>
      <Card style={styles.card}>
        <ScrollView tabIndex={0} alwaysBounceVertical={false} contentContainerStyle={styles.words}>
          <Text role="heading" aria-level={2} variant="heading">
            {question.title}
          </Text>
          <Text tone="muted">{question.message}</Text>
        </ScrollView>
        <ButtonRow>
          <Button grow variant="secondary" label="Cancel" onPress={onCancel} />
          <Button
            grow
            variant={question.harmless ? 'primary' : 'danger'}
            label={question.confirmLabel}
            onPress={onConfirm}
          />
        </ButtonRow>
      </Card>
    </SafeAreaView>
  );
}

Question.propTypes = {
  question: questionShape.isRequired,
  onConfirm: PropTypes.func.isRequired,
  onCancel: PropTypes.func.isRequired,
};

export default Question;
