/**
 * Ticks a checklist item. Belt Detail and the Submission Builder share these ticks.
 */

import Checkbox from '../../design-system/components/Checkbox';
import useWrite from '../../hooks/useWrite';
import { requirementShape } from '../shapes';

function ItemCheckbox({ item }) {
  const write = useWrite();
  const handleChange = (done) => write(({ requirements }) => requirements.setDone(item.id, done));
  return <Checkbox label={item.text} checked={item.done} onChange={handleChange} />;
}

ItemCheckbox.propTypes = {
  item: requirementShape.isRequired,
};

export default ItemCheckbox;
