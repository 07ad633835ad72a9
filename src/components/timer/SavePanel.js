/**
 * Asks how a stopped attempt went, and saves it.
 */

import { useState } from 'react';
import { StyleSheet } from 'react-native';
import PropTypes from 'prop-types';
import Button from '../../design-system/components/Button';
import Card from '../../design-system/components/Card';
import Text from '../../design-system/components/Text';
import { spacing } from '../../design-system/spacing';
import OutcomeFields from '../log/OutcomeFields';
import { outcomeType } from '../shapes';

const styles = StyleSheet.create({
  compact: { gap: spacing.sm, padding: spacing.sm },
});

function SavePanel({
  outcome = null, note, compact, onChangeOutcome, onChangeNote, onSave,
}) {
  const [hasTried, setHasTried] = useState(false);
  return (
    <Card style={compact ? styles.compact : undefined}>
      {!compact && <Text variant="label" tone="muted">Did it open?</Text>}
      <OutcomeFields
        outcome={outcome}
        note={note}
        error={hasTried && !outcome ? 'Choose Success or Fail first.' : undefined}
        compact={compact}
        onChangeOutcome={onChangeOutcome}
        onChangeNote={onChangeNote}
      />
      <Button label="Save" onPress={outcome ? onSave : () => setHasTried(true)} />
    </Card>
  );
}

SavePanel.propTypes = {
  outcome: outcomeType,
  note: PropTypes.string.isRequired,
  compact: PropTypes.bool.isRequired,
  onChangeOutcome: PropTypes.func.isRequired,
  onChangeNote: PropTypes.func.isRequired,
  onSave: PropTypes.func.isRequired,
};

export default SavePanel;
