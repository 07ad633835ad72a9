/**
 * Explains how to fill a belt's checklist.
 */

import PropTypes from 'prop-types';
import EmptyState from '../../design-system/components/EmptyState';

export const HOW_TO_FILL = "Look up your community's current rules for this belt, and add each step as an item.";

function EmptyChecklist({ onAddItems }) {
  return (
    <EmptyState
      icon="checkbox-outline"
      title="No requirements yet"
      message={HOW_TO_FILL}
      actionLabel="Add items"
      onAction={onAddItems}
    />
  );
}

EmptyChecklist.propTypes = {
  onAddItems: PropTypes.func.isRequired,
};

export default EmptyChecklist;
