/**
 * A question over the current screen.
 */

import PropTypes from 'prop-types';
import Overlay from './Overlay';
import Question, { questionShape } from './Question';

function Dialog({ question, onConfirm, onCancel }) {
  return (
    <Overlay label={question.title} onDismiss={onCancel}>
      <Question question={question} onConfirm={onConfirm} onCancel={onCancel} />
    </Overlay>
  );
}

Dialog.propTypes = {
  question: questionShape.isRequired,
  onConfirm: PropTypes.func.isRequired,
  onCancel: PropTypes.func.isRequired,
};

export default Dialog;
