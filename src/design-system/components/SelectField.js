/**
 * Looks like a text field, and opens a picker.
 */

import PropTypes from 'prop-types';
import { spacing } from '../spacing';
import { makeStyles } from '../ThemeContext';
import Icon from './Icon';
import Text from './Text';
import { fieldBox } from './TextField';
import Touchable from './Touchable';

const useStyles = makeStyles((colors) => ({
  box: { ...fieldBox(colors), paddingRight: spacing.md, paddingVertical: spacing.sm },
  disabled: { borderColor: colors.border },
}));

function SelectField({
  icon, label, value, placeholder, disabled = false, onPress,
}) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={`${label}: ${value ?? placeholder}`}
      disabled={disabled}
      onPress={onPress}
      style={[styles.box, disabled && styles.disabled]}
    >
      <Icon name={icon} size={18} tone="muted" />
      <Text grow tone={value ? 'text' : 'muted'}>{value ?? placeholder}</Text>
      {!disabled && <Icon name="chevron-down" size={16} tone="muted" />}
    </Touchable>
  );
}

SelectField.propTypes = {
  icon: PropTypes.string.isRequired,
  label: PropTypes.string.isRequired,
  value: PropTypes.string,
  placeholder: PropTypes.string.isRequired,
  disabled: PropTypes.bool,
  onPress: PropTypes.func.isRequired,
};

export default SelectField;
