/**
 * The working Timer: the lock, the display, and the controls for the stopwatch's state.
 */

import { useCallback, useState } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { useAttempt, useStopwatch } from '../../context/StopwatchContext';
import { useShieldAfter } from '../../context/TapShieldContext';
import { column, spacing } from '../../design-system/spacing';
import useAttemptEnding from '../../hooks/useAttemptEnding';
import useQuery from '../../hooks/useQuery';
import { hasReachedLimit } from '../../rules/stopwatch';
import ScrollBody from '../frame/ScrollBody';
import LockPicker from '../locks/LockPicker';
import Dialog from '../modals/Dialog';
import Display from './Display';
import NewBestBanner from './NewBestBanner';
import RunControls from './RunControls';
import SavePanel from './SavePanel';
import StoppedControls from './StoppedControls';
import TimedLockCard from './TimedLockCard';

// Below this height a stopped attempt only fits in its compact form.
const ROOMY_HEIGHT = 800;

const styles = StyleSheet.create({
  body: { paddingBottom: spacing.md },
  compactBody: { gap: spacing.xs, paddingTop: 0, paddingBottom: spacing.sm },
  controls: { ...column, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});

function Stopwatch() {
  const stopwatch = useStopwatch();
  const attempt = useAttempt();
  const { state, lockId, justSaved } = attempt;
  const lock = useQuery(({ locks }) => locks.get(lockId) ?? locks.suggested(), [lockId]);
  const ending = useAttemptEnding();
  const [isPicking, setIsPicking] = useState(false);
  const compact = useWindowDimensions().height < ROOMY_HEIGHT && state === 'stopped';
  useShieldAfter(state);

  const running = state === 'running';
  const { asked } = ending;
  const showsNewBest = justSaved?.isNewBest && justSaved.id === lock?.bestSessionId;

  const handlePick = useCallback(() => setIsPicking(true), []);
  const handleStart = lock ? () => stopwatch.start(lock.id) : handlePick;

  const handleChoose = (id) => {
    setIsPicking(false);
    stopwatch.setLock(id);
  };

  return (
    <>
      <ScrollBody style={compact ? styles.compactBody : styles.body}>
        <TimedLockCard
          lock={lock}
          changeable={!running}
          compact={compact}
          onChange={handlePick}
        />
        {showsNewBest && (
        <NewBestBanner bestMs={lock.bestMs} previousBestMs={justSaved.previousBestMs} />
        )}
        <Display
          bestMs={lock?.bestMs}
          running={running}
          compact={compact}
          onStop={stopwatch.stop}
        />
        {state === 'stopped' && (
        <StoppedControls
          elapsedMs={attempt.accumulatedMs}
          atLimit={hasReachedLimit(attempt)}
          onReset={ending.reset}
          onResume={stopwatch.resume}
        />
        )}
      </ScrollBody>
      <View style={styles.controls}>
        {state === 'stopped' ? (
          <SavePanel
            outcome={attempt.outcome}
            note={attempt.note}
            compact={compact}
            onChangeOutcome={stopwatch.setOutcome}
            onChangeNote={stopwatch.setNote}
            onSave={ending.save}
          />
        ) : (
          <RunControls
            running={running}
            onStart={handleStart}
            onStop={stopwatch.stop}
            onReset={ending.reset}
          />
        )}
      </View>
      {isPicking && (
        <LockPicker
          chosenId={lock?.id}
          onChoose={handleChoose}
          onClose={() => setIsPicking(false)}
        />
      )}
      {asked && (
        <Dialog question={asked.question} onConfirm={asked.onConfirm} onCancel={ending.cancel} />
      )}
    </>
  );
}

export default Stopwatch;
