import fc from 'fast-check';

fc.configureGlobal({ seed: 1100 });

let complaints;

beforeEach(() => {
  global.setTimeZone('UTC');
  jest.useFakeTimers();
  complaints = [];
  ['error', 'warn'].forEach((level) => {
    jest.spyOn(console, level).mockImplementation((...words) => complaints.push(words.join(' ')));
  });
});

afterEach(() => {
  if (complaints.length > 0) throw new Error(`Console output:\n${complaints.join('\n')}`);
});
