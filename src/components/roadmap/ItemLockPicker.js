/**
 * Links a lock to a checklist item, or unlinks it.
 */

import PropTypes from 'prop-types';
import useWrite from '../../hooks/useWrite';
import LockPicker from '../locks/LockPicker';
import { requirementShape } from '../shapes';

function ItemLockPicker({ item, onClose }) {
  const write = useWrite();

  const handleChoose = async (lockId) => {
    if (await write(({ requirements }) => requirements.linkLock(item.id, lockId))) onClose();
  };

  return (
    <LockPicker
      chosenId={item.lockId}
      noneLabel={item.lockId && 'Unlink lock'}
      onChoose={handleChoose}
      onClose={onClose}
    />
  );
}

ItemLockPicker.propTypes = {
  item: requirementShape.isRequired,
  onClose: PropTypes.func.isRequired,
};

export default ItemLockPicker;
