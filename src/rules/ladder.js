/**
 * The belt ladder. Belts come in order, each with `earnedAt`, `doneCount` and `itemCount`.
 */

import { countOf } from '../utils/text';

export const BELTS = [
  { name: 'White', colorHex: '#F2F0EA' },
  { name: 'Yellow', colorHex: '#F2CC2F' },
  { name: 'Orange', colorHex: '#EE8130' },
  { name: 'Green', colorHex: '#3E9B4F' },
  { name: 'Blue', colorHex: '#3B7BD4' },
  { name: 'Purple', colorHex: '#8E4EC6' },
  { name: 'Brown', colorHex: '#8D5A34' },
  { name: 'Red', colorHex: '#D13438' },
  { name: 'Black', colorHex: '#111111' },
];

const nextTarget = (belts) => belts.find((belt) => !belt.earnedAt) ?? null;

const currentRank = (belts) => belts.findLast((belt) => belt.earnedAt) ?? null;

function stateOf(belt, target) {
  if (belt.earnedAt) return 'earned';
  return belt === target ? 'target' : 'locked';
}

function progressOf({ earnedAt, doneCount, itemCount }) {
  if (itemCount > 0) return doneCount / itemCount;
  return earnedAt ? 1 : 0;
}

/** The rank, the next target and the overall percent, and each belt's state and progress. */
export function describeLadder(belts) {
  const target = nextTarget(belts);
  const earnedCount = belts.filter((belt) => belt.earnedAt).length;
  const steps = target?.itemCount || 1;
  const stepsClimbed = earnedCount * steps + (target?.doneCount ?? 0);
  return {
    rank: currentRank(belts),
    target,
    percent: Math.round((stepsClimbed * 100) / (belts.length * steps)),
    belts: belts.map((belt) => (
      { ...belt, state: stateOf(belt, target), progress: progressOf(belt) }
    )),
  };
}

/** What the checklist still needs, or null. */
export function itemsLeftMessage({ doneCount, itemCount }) {
  const left = itemCount - doneCount;
  return left > 0 ? `Tick ${countOf(left, 'more item')} to earn this belt.` : null;
}

/** Why the belt cannot be earned now, or null if it can. */
export function whyNotEarn(belts, belt) {
  const target = nextTarget(belts);
  if (belt.earnedAt) return `${belt.name} is already earned`;
  return belt.id === target.id ? itemsLeftMessage(belt) : `Earn ${target.name.toLowerCase()} first`;
}

/** Why the belt cannot be cleared now, or null if it can. */
export function whyNotClear(belts, belt) {
  const rank = currentRank(belts);
  return rank && rank.order > belt.order ? `Clear ${rank.name.toLowerCase()} first` : null;
}

// A belt is earned on a calendar day, which has to read the same in every time zone.
export const toEarnedAt = (day) => `${day}T12:00:00.000Z`;
export const earnedDay = (belt) => belt.earnedAt.slice(0, 10);
