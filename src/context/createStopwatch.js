/**
 * Holds the attempt in hand: applies the stopwatch's rules to it and stores each change.
 */

import * as rules from '../rules/stopwatch';
import { createEmitter } from '../utils/emitter';

export default function createStopwatch({ repository, clock }) {
  const { subscribe, emit } = createEmitter();
  const stored = repository.attempt.get();

  // `attempt` moves with every reading; `published` only when there is something new to render.
  let attempt = stored ? rules.fromStored(stored, clock.now()) : rules.idleAttempt();
  let published = attempt;

  function publish(next) {
    attempt = next;
    published = next;
    emit();
  }

  function publishAndStore(next, now) {
    publish(next);
    // Timing goes on without storage. If it is still failing at Save, the user is told then.
    repository.attempt.store(rules.toStored(next, now)).catch(() => {});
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

    /** Sets the lock, the outcome or the note. */
    describe: (details) => apply((current) => ({ ...current, ...details })),

    /** Stores a stopped attempt again too, in case its last write failed. */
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
