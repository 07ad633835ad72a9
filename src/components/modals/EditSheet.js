/**
 * A sheet that edits or deletes one record. Its questions take the sheet's place in the same
 * overlay, because iOS cannot reliably dismiss two stacked modals at once.
 */

import { useState } from 'react';
import PropTypes from 'prop-types';
import Button from '../../design-system/components/Button';
import ScrollBody from '../frame/ScrollBody';
import Overlay from './Overlay';
import Question, { questionShape } from './Question';
import { DISCARD_CHANGES } from './questions';
import Sheet from './Sheet';

function EditSheet({
  title, hasChanges, deleteLabel, deleteQuestion, onSave, onDelete, onClose, children,
}) {
  const [asked, setAsked] = useState(null);

  const handleCancel = () => setAsked(null);
  const askToDelete = () => setAsked({ question: deleteQuestion, onConfirm: onDelete });
  const askToDiscard = () => setAsked({ question: DISCARD_CHANGES, onConfirm: onClose });
  const handleClose = hasChanges ? askToDiscard : onClose;

  const actions = (
    <>
      <Button variant="secondary" icon="trash-outline" label={deleteLabel} onPress={askToDelete} />
      <Button grow label="Save" onPress={onSave} />
    </>
  );

  return asked ? (
    <Overlay label={asked.question.title} onDismiss={handleCancel}>
      <Question question={asked.question} onConfirm={asked.onConfirm} onCancel={handleCancel} />
    </Overlay>
  ) : (
    <Overlay label={title} onDismiss={handleClose}>
      <Sheet title={title} actions={actions} onClose={handleClose}>
        <ScrollBody>{children}</ScrollBody>
      </Sheet>
    </Overlay>
  );
}

EditSheet.propTypes = {
  title: PropTypes.string.isRequired,
  hasChanges: PropTypes.bool.isRequired,
  deleteLabel: PropTypes.string.isRequired,
  deleteQuestion: questionShape.isRequired,
  onSave: PropTypes.func.isRequired,
  onDelete: PropTypes.func.isRequired,
  onClose: PropTypes.func.isRequired,
  children: PropTypes.node.isRequired,
};

export default EditSheet;
