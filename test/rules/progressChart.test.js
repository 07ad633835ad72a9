import fc from 'fast-check';
import { layOutProgress } from '../../src/rules/progressChart';

const secondsOf = (ticks) => ticks.map((tick) => tick.ms / 1000);

test('the line steps down only at a new best', () => {
  const { points, ticks } = layOutProgress([60000, 80000, 40000, 40000], null);
  expect(secondsOf(ticks)).toEqual([40, 50, 60, 70, 80]);
  expect(points.map((point) => point.y)).toEqual([0.5, 1, 0, 0]);
  expect(points.map((point) => point.bestY)).toEqual([0.5, 0.5, 0, 0]);
  expect(points.map((point) => point.isRecord)).toEqual([true, false, true, false]);
});

test('a best from before the chart holds the line, and nothing in it is a record', () => {
  const { points } = layOutProgress([50000, 40000], 10000);
  expect(points).toMatchObject([{ bestY: 0, isRecord: false }, { bestY: 0, isRecord: false }]);
});

test('one open sits in the middle', () => {
  expect(layOutProgress([42500], null).points).toMatchObject([{ x: 0.5, y: 0.5 }]);
});

test('a huge outlier goes off the scale instead of flattening the rest', () => {
  const { points, ticks } = layOutProgress([60000, 14400000, 45000, 30000], null);
  expect(secondsOf(ticks)).toEqual([30, 40, 50, 60]);
  expect(points.map((point) => point.isOffScale)).toEqual([false, true, false, false]);
});

test('everything lands inside the chart', () => {
  const duration = fc.nat(14400000);
  const durations = fc.array(duration, { minLength: 1, maxLength: 30 });
  fc.assert(fc.property(durations, fc.option(duration), (opens, earlierBestMs) => {
    const { points } = layOutProgress(opens, earlierBestMs);
    const positions = points.flatMap(({ x, y, bestY }) => [x, y, bestY]);
    expect(positions.every((position) => position >= 0 && position <= 1)).toBe(true);
  }));
});
