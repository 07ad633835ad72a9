/**
 * Lays out a lock's recent opens. Positions run from 0 to 1: x from oldest, y from fastest.
 */

const TICK_STEPS_MS = [1, 2, 5, 10, 15, 30, 60, 120, 300, 600, 900, 1800, 3600]
  .map((seconds) => seconds * 1000);
const MAX_INTERVALS = 4;
const OUTLIER_FACTOR = 4;

// A stopwatch left running once would otherwise press every other open onto the baseline.
function slowestOnScale(durations) {
  const sorted = [...durations].sort((a, b) => a - b);
  const upperQuartile = sorted[Math.floor((sorted.length - 1) * 0.75)];
  return sorted.findLast((ms) => ms <= Math.max(upperQuartile * OUTLIER_FACTOR, 60000));
}

function ticksCovering(lowMs, highMs) {
  const intervals = (step) => Math.max(1, Math.ceil(highMs / step) - Math.floor(lowMs / step));
  const step = TICK_STEPS_MS.find((candidate) => intervals(candidate) <= MAX_INTERVALS);
  const first = Math.floor(lowMs / step);
  return Array.from({ length: intervals(step) + 1 }, (_, index) => (first + index) * step);
}

/**
 * @param {number[]} durations at least one, oldest first
 * @param {?number} earlierBestMs the best of the opens before these, where the line starts
 */
export function layOutProgress(durations, earlierBestMs) {
  let bestMs = earlierBestMs ?? Infinity;
  const ticks = ticksCovering(Math.min(bestMs, ...durations), slowestOnScale(durations));
  const [bottom, top] = [ticks[0], ticks.at(-1)];
  const heightOf = (ms) => (Math.min(ms, top) - bottom) / (top - bottom);

  const points = durations.map((ms, index) => {
    const isRecord = ms < bestMs;
    bestMs = Math.min(bestMs, ms);
    return {
      x: durations.length === 1 ? 0.5 : index / (durations.length - 1),
      y: heightOf(ms),
      bestY: heightOf(bestMs),
      isRecord,
      isOffScale: ms > top,
    };
  });
  return { points, ticks: ticks.map((ms) => ({ ms, y: heightOf(ms) })) };
}
