/**
 * Takes the day on which a belt was earned, and records it.
 */

import { useState } from 'react';
import { StyleSheet } from 'react-native';
import PropTypes from 'prop-types';
import Button from '../../design-system/components/Button';
import { spacing } from '../../design-system/spacing';
import useToday from '../../hooks/useToday';
import useWrite from '../../hooks/useWrite';
import { formatDay, toDay } from '../../utils/dates';
import ScrollBody from '../frame/ScrollBody';
import Overlay from '../modals/Overlay';
import Sheet from '../modals/Sheet';
import { beltShape } from '../shapes';
import Calendar from './Calendar';

const styles = StyleSheet.create({
  // Seven full-size targets only just fit across the narrowest phone.
  body: { paddingHorizontal: spacing.xs, paddingTop: 0 },
});

function EarnSheet({ belt, onClose }) {
  const write = useWrite();
  const today = toDay(useToday());
  const [day, setDay] = useState(today);
  const title = `When did you earn ${belt.name.toLowerCase()}?`;

  const handleEarn = async () => {
    if (await write(({ belts }) => belts.earn(belt.id, day))) onClose();
  };

  return (
    <Overlay label={title} onDismiss={onClose}>
      <Sheet
        title={title}
        onClose={onClose}
        actions={<Button grow label={`Mark earned on ${formatDay(day)}`} onPress={handleEarn} />}
      >
        <ScrollBody style={styles.body}>
          <Calendar day={day} lastDay={today} onChange={setDay} />
        </ScrollBody>
      </Sheet>
    </Overlay>
  );
}

EarnSheet.propTypes = {
  belt: beltShape.isRequired,
  onClose: PropTypes.func.isRequired,
};

export default EarnSheet;
