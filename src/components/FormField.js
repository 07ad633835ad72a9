/**
 * A text field bound to a react-hook-form control.
 */

import { useController } from 'react-hook-form';
import PropTypes from 'prop-types';
import TextField from '../design-system/components/TextField';

function FormField({
  control, name, label, ...props
}) {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      {...props}
      ref={field.ref}
      label={label}
      value={field.value}
      error={fieldState.error && `${label} ${fieldState.error.message}.`}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
    />
  );
}

FormField.propTypes = {
  control: PropTypes.shape({}).isRequired,
  name: PropTypes.string.isRequired,
  label: PropTypes.string.isRequired,
};

export default FormField;
