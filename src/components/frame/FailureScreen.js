/**
 * A whole screen that says what failed and offers another try.
 */

import PropTypes from 'prop-types';
import EmptyScreen from './EmptyScreen';

function FailureScreen({ title, message, onRetry }) {
  return (
    <EmptyScreen
      heading="Last Pin"
      icon="warning-outline"
      title={title}
      message={message}
      actionLabel="Retry"
      onAction={onRetry}
    />
  );
}

FailureScreen.propTypes = {
  title: PropTypes.string.isRequired,
  message: PropTypes.string.isRequired,
  onRetry: PropTypes.func.isRequired,
};

export default FailureScreen;
