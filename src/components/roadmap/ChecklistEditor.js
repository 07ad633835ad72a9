/**
 * Belt Detail in edit mode: add, rename, reorder and delete items.
 * Without `onDone`, Done leaves the screen.
 */

import { useRef } from 'react';
import { StyleSheet } from 'react-native';
import PropTypes from 'prop-types';
import { useShieldAfter } from '../../context/TapShieldContext';
import Button from '../../design-system/components/Button';
import Card from '../../design-system/components/Card';
import Text from '../../design-system/components/Text';
import useLeaveGuard from '../../hooks/useLeaveGuard';
import useRequirementForm from '../../hooks/useRequirementForm';
import FormField from '../FormField';
import BackHeader from '../frame/BackHeader';
import Screen from '../frame/Screen';
import ScrollBody from '../frame/ScrollBody';
import LeaveDialog from '../modals/LeaveDialog';
import { beltShape, requirementShape } from '../shapes';
import EditableItem from './EditableItem';
import { HOW_TO_FILL } from './EmptyChecklist';

const styles = StyleSheet.create({
  field: { flex: 1 },
  add: { alignSelf: 'flex-start', minWidth: 72 },
});

function ChecklistEditor({ belt, items, onDone }) {
  const form = useRequirementForm('', (requirements, text) => requirements.add(belt.id, text));
  const guard = useLeaveGuard(form.hasChanges);
  const scroller = useRef(null);
  useShieldAfter(items);

  const showNewItem = () => requestAnimationFrame(() => scroller.current?.scrollToEnd());
  const handleAdd = () => form.submitThen(showNewItem);
  const finish = onDone ?? guard.leave;
  // Whoever types an item and taps Done means to keep it.
  const handleDone = form.hasChanges ? () => form.submitThen(finish) : finish;

  return (
    <Screen
      header={(
        <BackHeader
          title={`${belt.name} belt`}
          action={<Button variant="link" label="Done" onPress={handleDone} />}
        />
      )}
      actions={(
        <>
          <FormField
            labelHidden
            control={form.control}
            name="text"
            label="New item"
            placeholder="Add an item"
            autoFocus={items.length === 0}
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={handleAdd}
            style={styles.field}
          />
          <Button label="Add" onPress={handleAdd} style={styles.add} />
        </>
      )}
    >
      <ScrollBody ref={scroller}>
        <Text tone="muted">
          {items.length === 0 ? HOW_TO_FILL : 'Tap an item to rename or delete it.'}
        </Text>
        {items.length > 0 && (
          <Card divided>
            {items.map((item, index) => (
              <EditableItem key={item.id} item={item} index={index} count={items.length} />
            ))}
          </Card>
        )}
      </ScrollBody>
      <LeaveDialog guard={guard} />
    </Screen>
  );
}

ChecklistEditor.propTypes = {
  belt: beltShape.isRequired,
  items: PropTypes.arrayOf(requirementShape).isRequired,
  onDone: PropTypes.func,
};

export default ChecklistEditor;
