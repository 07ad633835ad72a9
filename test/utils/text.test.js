import { cleanText } from '../../src/utils/text';

test.each([
  [' a\0b\n', 'ab'],
  ['🔒\uDC00c', '🔒\uFFFDc'],
  ['ab\uD83D', 'ab\uFFFD'],
])('%j is stored as %j', (typed, stored) => {
  expect(cleanText(typed)).toBe(stored);
});
