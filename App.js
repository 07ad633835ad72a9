/**
 * Last Pin. Whatever touches the device arrives in `services`, from an entry point.
 */

import { useEffect } from 'react';
import { SafeAreaProvider, initialWindowMetrics } from 'react-native-safe-area-context';
import PropTypes from 'prop-types';
import CrashBoundary from './src/components/frame/CrashBoundary';
import RepositoryGate from './src/components/frame/RepositoryGate';
import ToastOutlet from './src/components/frame/ToastOutlet';
import { StopwatchProvider } from './src/context/StopwatchContext';
import { TapShieldProvider } from './src/context/TapShieldContext';
import { ToastProvider } from './src/context/ToastContext';
import { ThemeProvider } from './src/design-system/ThemeContext';
import RootNavigator from './src/navigation/RootNavigator';

function App({ services, windowMetrics = initialWindowMetrics }) {
  useEffect(() => {
    // Only tidying: the next export, and the system itself, clear the same cache.
    services.files.clearExports().catch(() => {});
  }, [services]);

  return (
    <SafeAreaProvider initialMetrics={windowMetrics}>
      <ThemeProvider>
        <ToastProvider>
          <CrashBoundary>
            <RepositoryGate services={services}>
              <StopwatchProvider>
                <TapShieldProvider>
                  <RootNavigator />
                </TapShieldProvider>
              </StopwatchProvider>
            </RepositoryGate>
          </CrashBoundary>
          <ToastOutlet />
        </ToastProvider>
      </ThemeProvider>
    </SafeAreaProvider>
  );
}

App.propTypes = {
  services: PropTypes.shape({
    openRepository: PropTypes.func.isRequired,
    clipboard: PropTypes.shape({}).isRequired,
    clock: PropTypes.shape({}).isRequired,
    files: PropTypes.shape({ clearExports: PropTypes.func.isRequired }).isRequired,
    screenAwake: PropTypes.shape({}).isRequired,
  }).isRequired,
  windowMetrics: PropTypes.shape({}),
};

export default App;
