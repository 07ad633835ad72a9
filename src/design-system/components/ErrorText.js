/**
 * What is wrong with the control above it.
 */

import PropTypes from 'prop-types';
import useAnnouncement from '../useAnnouncement';
import Text from './Text';

function ErrorText({ message }) {
  useAnnouncement(message);
  return <Text role="alert" variant="small" tone="danger">{message}</Text>;
}

ErrorText.propTypes = {
  message: PropTypes.string.isRequired,
};

export default ErrorText;
