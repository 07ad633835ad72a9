/**
 * Keeps an error in one screen from taking the rest of the app, and the stopwatch, with it.
 */

import { ErrorBoundary } from 'react-error-boundary';
import PropTypes from 'prop-types';
import FailureScreen from './FailureScreen';

function renderFailure({ resetErrorBoundary }) {
  return (
    <FailureScreen
      title="Something went wrong"
      message="This screen couldn't be shown. Everything you saved is still there."
      onRetry={() => resetErrorBoundary()}
    />
  );
}

function CrashBoundary({ children }) {
  return <ErrorBoundary fallbackRender={renderFailure}>{children}</ErrorBoundary>;
}

CrashBoundary.propTypes = {
  children: PropTypes.node.isRequired,
};

export default CrashBoundary;
