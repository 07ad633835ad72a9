/**
 * One option in a picker's list, marked when it is the current choice.
 */

import PropTypes from 'prop-types';
import ActionRow from '../../design-system/components/ActionRow';
import { joinParts } from '../../utils/text';

function ChoiceRow({
  icon, label, detail, chosen, onPress,
}) {
  return (
    <ActionRow
      aria-label={joinParts([label, detail, chosen && 'chosen'], ', ')}
      icon={icon}
      label={label}
      detail={detail}
      tone={chosen ? 'accent' : 'text'}
      trailingIcon={chosen ? 'checkmark' : undefined}
      onPress={onPress}
    />
  );
}

ChoiceRow.propTypes = {
  icon: PropTypes.string.isRequired,
  label: PropTypes.string.isRequired,
  detail: PropTypes.string,
  chosen: PropTypes.bool.isRequired,
  onPress: PropTypes.func.isRequired,
};

export default ChoiceRow;
