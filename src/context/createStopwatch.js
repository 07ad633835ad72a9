/**
 * Holds the attempt in hand: applies the stopwatch's rules to it and stores each change.
 */

import debounce from 'lodash.debounce';
import * as rules from '../rules/stopwatch';
import { createEmitter } from '../utils/emitter';

const NOTE_PAUSE_MS = 600;

export default function createStopwatch({ repository, clock }) {
  const { subscribe, emit } = createEmitter();
  const stored = repository.attempt.get();

  // `attempt` moves with every reading; `published` only when there is something new to render.
  let attempt = stored ? rules.fromStored(stored, clock.now()) : rules.idleAttempt();
  let published = attempt;

  // Timing goes on without storage. If it is still failing at Save, the user is told then.
  const store = (now) => repository.attempt.store(rules.toStored(attempt, now)).catch(() => {});

  // A commit waits for the disk, which is too slow for every keystroke.
  const storeNote = debounce(
    () => attempt.state === 'stopped' && store(clock.now()),
    NOTE_PAUSE_MS,
    { leading: true },
  );

  function publish(next) {
    attempt = next;
    published = next;
    emit();
  }

  function publishAndStore(next, now) {
    publish(next);
    store(now);
  }

  function apply(transition) {
    const now = clock.now();
    const next = transition(rules.catchUp(attempt, now), now);
    if (next !== attempt) publishAndStore(next, now);
  }

  return {
    subscribe,
    getAttempt: () => published,

    /** The elapsed ms at this instant. */
    read() {
      const now = clock.now();
      attempt = rules.catchUp(attempt, now);
      if (attempt.state !== published.state) publishAndStore(attempt, now);
      return rules.elapsedAt(attempt, now);
    },

    start: (lockId) => apply((current, now) => rules.start(current, now, lockId)),
    stop: () => apply(rules.stop),
    resume: () => apply(rules.resume),
    setLock: (lockId) => apply((current) => ({ ...current, lockId, justSaved: null })),
    setOutcome: (outcome) => apply((current) => ({ ...current, outcome })),

    setNote(note) {
      publish({ ...attempt, note });
      storeNote();
    },

    /** Stores a stopped attempt too, whose last write may have failed or still be due. */
    noteAppStateChange() {
      const now = clock.now();
      if (attempt.state !== 'idle') publishAndStore(rules.noteAppStateChange(attempt, now), now);
    },

    /** Lets go of the attempt when a commit has saved it, or has taken its lock away. */
    noteCommit({ recorded, removedLockId, replacedAll }) {
      if (recorded) publish({ ...rules.idleAttempt(attempt.lockId), justSaved: recorded });
      else if (replacedAll || removedLockId === attempt.lockId) publish(rules.idleAttempt());
    },

    async reset() {
      await repository.attempt.clear(attempt.lockId);
      publish(rules.idleAttempt(attempt.lockId));
      return {};
    },

    save: () => repository.sessions.record({ ...attempt, durationMs: attempt.accumulatedMs }),
  };
}
