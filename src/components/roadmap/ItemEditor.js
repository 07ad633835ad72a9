/**
 * Renames a checklist item, or deletes it.
 */

import PropTypes from 'prop-types';
import useRequirementForm from '../../hooks/useRequirementForm';
import useWrite from '../../hooks/useWrite';
import FormField from '../FormField';
import EditSheet from '../modals/EditSheet';
import { requirementShape } from '../shapes';

function ItemEditor({ item, onClose }) {
  const write = useWrite();
  const form = useRequirementForm(
    item.text,
    (requirements, text) => requirements.rename(item.id, text),
  );

  const handleSave = () => form.submitThen(onClose);

  return (
    <EditSheet
      title="Edit item"
      hasChanges={form.hasChanges}
      deleteLabel="Delete item"
      deleteQuestion={{
        title: 'Delete this item?',
        message: `“${item.text}” will be removed, with its tick and its proof link.`,
        confirmLabel: 'Delete',
      }}
      onSave={handleSave}
      onDelete={() => write(({ requirements }) => requirements.remove(item.id))}
      onClose={onClose}
    >
      <FormField
        multiline
        control={form.control}
        name="text"
        label="Item"
        enterKeyHint="done"
        submitBehavior="submit"
        onSubmitEditing={handleSave}
      />
    </EditSheet>
  );
}

ItemEditor.propTypes = {
  item: requirementShape.isRequired,
  onClose: PropTypes.func.isRequired,
};

export default ItemEditor;
