import { formatMargin, formatPrecise, formatSeconds } from '../../src/utils/durations';

test.each([
  [0, '00:00.00', '00:00'],
  [9, '00:00.00', '00:00'],
  [59999, '00:59.99', '00:59'],
  [59999.9, '00:59.99', '00:59'],
  [4200000, '70:00.00', '70:00'],
  [14400000, '240:00.00', '240:00'],
  [null, '—', '—'],
])('%s ms is truncated to %s and %s', (ms, precise, seconds) => {
  expect([formatPrecise(ms), formatSeconds(ms)]).toEqual([precise, seconds]);
});

test.each([[3, 'Less than 0.01 s'], [6559, '6.55 s'], [72400, '01:12.40']])('a margin of %d ms is %s', (ms, text) => {
  expect(formatMargin(ms)).toBe(text);
});
