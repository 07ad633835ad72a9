/**
 * Success or Fail, and a note: what a picker says about an attempt.
 */

import { View } from 'react-native';
import PropTypes from 'prop-types';
import ErrorText from '../../design-system/components/ErrorText';
import Icon from '../../design-system/components/Icon';
import Text from '../../design-system/components/Text';
import TextField from '../../design-system/components/TextField';
import Touchable from '../../design-system/components/Touchable';
import { radius, spacing } from '../../design-system/spacing';
import { makeStyles } from '../../design-system/ThemeContext';
import { outcomeType } from '../shapes';
import { OUTCOMES } from './outcomes';

const useStyles = makeStyles((colors) => ({
  options: { flexDirection: 'row', gap: spacing.sm },
  option: {
    flex: 1,
    minHeight: 76,
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.sm,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.control,
  },
  compact: { minHeight: 48, flexDirection: 'row' },
  success: { borderWidth: 2, borderColor: colors.success, backgroundColor: colors.successSoft },
  fail: { borderWidth: 2, borderColor: colors.danger, backgroundColor: colors.dangerSoft },
}));

function OutcomeFields({
  outcome = null, note, error, compact = false, onChangeOutcome, onChangeNote,
}) {
  const styles = useStyles();

  const renderOption = ([value, look]) => {
    const chosen = value === outcome;
    const tone = chosen ? look.tone : 'text';
    return (
      <Touchable
        key={value}
        role="radio"
        aria-checked={chosen}
        onPress={() => onChangeOutcome(value)}
        style={[styles.option, compact && styles.compact, chosen && styles[value]]}
      >
        <Icon name={look.icon} size={compact ? 20 : 26} tone={tone} />
        <Text variant="bodyStrong" tone={tone} maxFontSizeMultiplier={1.5}>{look.label}</Text>
      </Touchable>
    );
  };

  return (
    <>
      <View role="radiogroup" aria-label="Outcome" style={styles.options}>
        {Object.entries(OUTCOMES).map(renderOption)}
      </View>
      {error && <ErrorText message={error} />}
      <TextField
        labelHidden
        label="Note"
        placeholder="Add a note (optional)"
        enterKeyHint="done"
        value={note}
        onChangeText={onChangeNote}
      />
    </>
  );
}

OutcomeFields.propTypes = {
  outcome: outcomeType,
  note: PropTypes.string.isRequired,
  error: PropTypes.string,
  compact: PropTypes.bool,
  onChangeOutcome: PropTypes.func.isRequired,
  onChangeNote: PropTypes.func.isRequired,
};

export default OutcomeFields;
