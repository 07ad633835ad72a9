/**
 * The fields of the Lock Form. The return key walks through the typed ones.
 */

import { memo } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import PropTypes from 'prop-types';
import Card from '../../design-system/components/Card';
import ChipGroup from '../../design-system/components/ChipGroup';
import SwitchRow from '../../design-system/components/SwitchRow';
import Text from '../../design-system/components/Text';
import { spacing } from '../../design-system/spacing';
import { LOCK_TYPES } from '../../rules/fields';
import { capitalise } from '../../utils/text';
import FormField from '../FormField';
import BeltTagField from './BeltTagField';

const TYPE_OPTIONS = LOCK_TYPES.map((value) => ({ value, label: capitalise(value) }));

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: spacing.md },
  half: { flex: 1 },
});

function LockFields({ control, onNext }) {
  const { field: type } = useController({ control, name: 'type' });
  const { field: beltTag } = useController({ control, name: 'beltTag' });
  const { field: securityPins } = useController({ control, name: 'hasSecurityPins' });
  const { field: owned } = useController({ control, name: 'owned' });

  const renderWords = (name, label, nextName, style) => (
    <FormField
      control={control}
      name={name}
      label={label}
      autoCapitalize="words"
      autoCorrect={false}
      enterKeyHint="next"
      submitBehavior="submit"
      onSubmitEditing={() => onNext(nextName)}
      style={style}
    />
  );

  return (
    <>
      {renderWords('name', 'Name', 'maker')}
      <View style={styles.pair}>
        {renderWords('maker', 'Maker', 'model', styles.half)}
        {renderWords('model', 'Model', 'pinCount', styles.half)}
      </View>
      <View>
        <Text variant="label" tone="muted">
          Type
        </Text>
        <ChipGroup
          label="Type"
          options={TYPE_OPTIONS}
          value={type.value}
          onChange={type.onChange}
        />
      </View>
      <FormField
        control={control}
        name="pinCount"
        label="Pin count"
        placeholder="1 to 12, or blank"
        inputMode="numeric"
      />
      <BeltTagField value={beltTag.value} onChange={beltTag.onChange} />
      <Card divided>
        <SwitchRow
          label="Security pins"
          value={securityPins.value}
          onChange={securityPins.onChange}
        />
        <SwitchRow label="Owned" value={owned.value} onChange={owned.onChange} />
      </Card>
      <FormField
        multiline
        control={control}
        name="notes"
        label="Notes"
        placeholder="Tension, pick, binding order…"
      />
    </>
  );
}

LockFields.propTypes = {
  control: PropTypes.shape({}).isRequired,
  onNext: PropTypes.func.isRequired,
};

export default memo(LockFields);
