/**
 * A search box with a button that clears it.
 */

import PropTypes from 'prop-types';
import IconButton from './IconButton';
import TextField from './TextField';

function SearchField({ label, value, onChangeText }) {
  return (
    <TextField
      labelHidden
      label={label}
      placeholder={label}
      icon="search"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      value={value}
      onChangeText={onChangeText}
      trailing={
        value !== '' && (
          <IconButton
            icon="close-circle"
            label="Clear search"
            tone="muted"
            onPress={() => onChangeText('')}
          />
        )
      }
    />
  );
}

SearchField.propTypes = {
  label: PropTypes.string.isRequired,
  value: PropTypes.string.isRequired,
  onChangeText: PropTypes.func.isRequired,
};

export default SearchField;
