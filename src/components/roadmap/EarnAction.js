/**
 * "Mark belt earned", or "Clear belt" once it is. Out of order, either one says what comes first.
 */

import { useState } from 'react';
import PropTypes from 'prop-types';
import { useShowToast } from '../../context/ToastContext';
import Button from '../../design-system/components/Button';
import useWrite from '../../hooks/useWrite';
import { itemsLeftMessage, whyNotClear, whyNotEarn } from '../../rules/ladder';
import Dialog from '../modals/Dialog';
import { beltShape } from '../shapes';
import EarnSheet from './EarnSheet';

function clearQuestion(belt) {
  return {
    title: `Clear the ${belt.name.toLowerCase()} belt?`,
    message: 'It will no longer count as earned. Its ticks and your badges stay.',
    confirmLabel: 'Clear',
  };
}

function EarnAction({ belts, belt }) {
  const write = useWrite();
  const showToast = useShowToast();
  const [intent, setIntent] = useState(null);

  const begin = (next, whyNot) => {
    const reason = whyNot(belts, belt);
    if (reason) showToast(reason, 'error');
    else setIntent(next);
  };

  const handleClose = () => setIntent(null);

  const handleClear = async () => {
    if (await write((repository) => repository.belts.clear(belt.id))) handleClose();
  };

  return (
    <>
      {belt.earnedAt ? (
        <Button
          grow
          variant="secondary"
          label="Clear belt"
          onPress={() => begin('clear', whyNotClear)}
        />
      ) : (
        <Button
          grow
          label="Mark belt earned"
          disabled={itemsLeftMessage(belt) !== null}
          onPress={() => begin('earn', whyNotEarn)}
        />
      )}
      {intent === 'earn' && <EarnSheet belt={belt} onClose={handleClose} />}
      {intent === 'clear' && (
        <Dialog question={clearQuestion(belt)} onConfirm={handleClear} onCancel={handleClose} />
      )}
    </>
  );
}

EarnAction.propTypes = {
  belts: PropTypes.arrayOf(beltShape).isRequired,
  belt: beltShape.isRequired,
};

export default EarnAction;
