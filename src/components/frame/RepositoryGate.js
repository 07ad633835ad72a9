/**
 * Opens the repository before any screen renders, so that none ever shows a false empty state.
 */

import { useCallback, useEffect, useState } from 'react';
import PropTypes from 'prop-types';
import { ServicesContext } from '../../context/ServicesContext';
import Refusal from '../../rules/Refusal';
import FailureScreen from './FailureScreen';
import Screen from './Screen';

const OPEN_FAILED = 'If the phone is short of space, free some and try again.';

function RepositoryGate({ services, children }) {
  const [{ opened, error }, setResult] = useState({});

  const open = useCallback(() => {
    services.openRepository().then(
      (repository) => setResult({ opened: { ...services, repository } }),
      (reason) => setResult({ error: reason }),
    );
  }, [services]);

  useEffect(open, [open]);

  if (opened) return <ServicesContext value={opened}>{children}</ServicesContext>;
  if (!error) return <Screen />;
  return (
    <FailureScreen
      title="Couldn't open your data"
      message={`${
        error instanceof Refusal ? error.message : OPEN_FAILED
      } Nothing has been changed or deleted.`}
      onRetry={() => {
        setResult({});
        open();
      }}
    />
  );
}

RepositoryGate.propTypes = {
  services: PropTypes.shape({ openRepository: PropTypes.func.isRequired }).isRequired,
  children: PropTypes.node.isRequired,
};

export default RepositoryGate;
