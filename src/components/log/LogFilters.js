/**
 * The Log's two filters: a lock and an outcome.
 */

import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import PropTypes from 'prop-types';
import Chip from '../../design-system/components/Chip';
import ChipGroup from '../../design-system/components/ChipGroup';
import { spacing } from '../../design-system/spacing';
import LockPicker from '../locks/LockPicker';
import { lockShape, outcomeType } from '../shapes';
import { OUTCOMES } from './outcomes';

const ALL_LOCKS = 'All locks';

const OUTCOME_OPTIONS = [
  { value: null, label: 'All' },
  ...Object.entries(OUTCOMES).map(([value, { label }]) => ({ value, label })),
];

const styles = StyleSheet.create({
  filters: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});

function LogFilters({ lock, outcome, onChange }) {
  const [isPicking, setIsPicking] = useState(false);
  const lockLabel = lock?.name ?? ALL_LOCKS;

  const handleChooseLock = (lockId) => {
    setIsPicking(false);
    onChange({ lockId });
  };

  return (
    <View style={styles.filters}>
      <Chip
        aria-label={`Filter by lock: ${lockLabel}`}
        label={lockLabel}
        selected={Boolean(lock)}
        trailingIcon="chevron-down"
        onPress={() => setIsPicking(true)}
      />
      <ChipGroup
        label="Filter by outcome"
        options={OUTCOME_OPTIONS}
        value={outcome}
        onChange={(value) => onChange({ outcome: value })}
      />
      {isPicking && (
        <LockPicker
          chosenId={lock?.id}
          noneLabel={ALL_LOCKS}
          onChoose={handleChooseLock}
          onClose={() => setIsPicking(false)}
        />
      )}
    </View>
  );
}

LogFilters.propTypes = {
  lock: lockShape,
  outcome: outcomeType,
  onChange: PropTypes.func.isRequired,
};

export default memo(LogFilters);
