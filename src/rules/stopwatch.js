/**
 * The stopwatch as pure transitions of an attempt.
 * `now` is one reading of both clocks: `{ monotonic, wall }`, in ms.
 */

import { toTimestamp } from '../utils/dates';

export const MAX_DURATION_MS = 4 * 60 * 60 * 1000;

/** Anything shorter is more likely a slip of the finger than a pick. */
export const SHORT_ATTEMPT_MS = 1000;

const CLOCK_DRIFT_MS = 1000;

export function idleAttempt(lockId = null) {
  return {
    state: 'idle', lockId, startedAt: null, accumulatedMs: 0, run: null, outcome: null, note: '',
  };
}

export function elapsedAt({ accumulatedMs, run }, now) {
  const sinceResume = run ? now.monotonic - run.resumedAt : 0;
  return Math.min(Math.floor(accumulatedMs + sinceResume), MAX_DURATION_MS);
}

function beginRun(attempt, now) {
  const run = { resumedAt: now.monotonic, comparedAt: now, mayHaveSlept: false };
  return { ...attempt, state: 'running', run };
}

function endRun(attempt, now) {
  return {
    ...attempt, state: 'stopped', accumulatedMs: elapsedAt(attempt, now), run: null,
  };
}

// The monotonic clock stands still while a phone sleeps, and the wall clock does not. Only a
// surplus counts, so that changing the wall clock can make a time long but never short.
function addSleep(attempt, now) {
  const { comparedAt } = attempt.run;
  const surplus = (now.wall - comparedAt.wall) - (now.monotonic - comparedAt.monotonic);
  return {
    ...attempt,
    accumulatedMs: attempt.accumulatedMs + (surplus > CLOCK_DRIFT_MS ? surplus : 0),
    run: { ...attempt.run, comparedAt: now },
  };
}

/** Brings a running attempt up to `now`: counts sleep, and stops it at the limit. */
export function catchUp(attempt, now) {
  if (!attempt.run) return attempt;
  const current = attempt.run.mayHaveSlept ? addSleep(attempt, now) : attempt;
  return elapsedAt(current, now) === MAX_DURATION_MS ? endRun(current, now) : current;
}

/** Any change counts, since phones disagree on which one they report around a sleep. */
export function noteAppStateChange(attempt, now) {
  if (!attempt.run) return attempt;
  return catchUp({ ...attempt, run: { ...attempt.run, mayHaveSlept: true } }, now);
}

export function start(attempt, now, lockId) {
  if (attempt.state !== 'idle') return attempt;
  return beginRun({ ...idleAttempt(lockId), startedAt: toTimestamp(now.wall) }, now);
}

export function stop(attempt, now) {
  return attempt.run ? endRun(catchUp(attempt, now), now) : attempt;
}

export function hasReachedLimit(attempt) {
  return attempt.accumulatedMs >= MAX_DURATION_MS;
}

export function resume(attempt, now) {
  if (attempt.state !== 'stopped' || hasReachedLimit(attempt)) return attempt;
  return beginRun({ ...attempt, outcome: null }, now);
}

/** What outlives the process. A monotonic reading would mean nothing to the next one. */
export function toStored(attempt, now) {
  return {
    state: attempt.state,
    lockId: attempt.lockId,
    startedAt: attempt.startedAt,
    outcome: attempt.outcome,
    note: attempt.note,
    elapsedMs: elapsedAt(attempt, now),
    readAt: toTimestamp(now.wall),
  };
}

export function fromStored({ elapsedMs, readAt, ...kept }, now) {
  const attempt = { ...kept, accumulatedMs: elapsedMs, run: null };
  if (attempt.state !== 'running') return attempt;
  const awayMs = Math.max(0, now.wall - Date.parse(readAt));
  return catchUp(beginRun({ ...attempt, accumulatedMs: elapsedMs + awayMs }, now), now);
}
