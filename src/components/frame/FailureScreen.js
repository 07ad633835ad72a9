/**
 * A whole screen that says what failed and offers another try.
 */

import PropTypes from 'prop-types';
import EmptyState from '../../design-system/components/EmptyState';
import Screen from './Screen';
import ScrollBody from './ScrollBody';
import TabHeader from './TabHeader';

function FailureScreen({ title, message, onRetry }) {
  return (
    <Screen header={<TabHeader title="Last Pin" />}>
      <ScrollBody>
        <EmptyState
          icon="warning-outline"
          title={title}
          message={message}
          actionLabel="Retry"
          onAction={onRetry}
        />
      </ScrollBody>
    </Screen>
  );
}

FailureScreen.propTypes = {
  title: PropTypes.string.isRequired,
  message: PropTypes.string.isRequired,
  onRetry: PropTypes.func.isRequired,
};

export default FailureScreen;
