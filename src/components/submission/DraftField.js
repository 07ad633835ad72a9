/**
 * A text field of the draft. It starts from the saved text and then keeps its own, so that an
 * autosave, which trims, never changes what is being typed.
 */

import { useState } from 'react';
import PropTypes from 'prop-types';
import TextField from '../../design-system/components/TextField';

function DraftField({ saved, onChangeText, ...props }) {
  const [text, setText] = useState(saved ?? '');

  const handleChange = (typed) => {
    setText(typed);
    onChangeText(typed);
  };

  return <TextField {...props} value={text} onChangeText={handleChange} />;
}

DraftField.propTypes = {
  saved: PropTypes.string,
  onChangeText: PropTypes.func.isRequired,
};

export default DraftField;
