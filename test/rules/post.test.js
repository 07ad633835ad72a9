import { Parser } from 'commonmark';
import fc from 'fast-check';
import { toMarkdown } from '../../src/rules/markdown';
import { composePost } from '../../src/rules/post';
import { cleanText } from '../../src/utils/text';

const markdownOf = (requirements, intro = null) => toMarkdown(composePost({ beltName: 'Yellow', requirements, intro }));

test.each([
  [{ name: 'Titalium', maker: 'ABUS', bestMs: null }, 'Titalium (ABUS)'],
  [{ name: 'Abus 72/40', maker: 'ABUS', model: '72/40' }, 'Abus 72/40 — best 00:00'],
  [{ name: 'My Yale', maker: 'Yale' }, 'My Yale — best 00:00'],
  [{ name: 'Model 1400', model: '140' }, 'Model 1400 (140) — best 00:00'],
])('absent and repeated parts are left out (%#)', (lock, expected) => {
  expect(markdownOf([{ text: 'Pick it', done: true, lock: { bestMs: 0, ...lock } }])).toBe(
    `# Belt submission: Yellow\n\n- Pick it — ${expected}`,
  );
});

test('a link needs no lock, is never escaped, and the intro keeps its paragraphs', () => {
  const item = { text: 'Photo', done: true, proofUrl: 'https://example.com/_a_b_' };
  expect(markdownOf([item], 'Hi all.\n\n\nThanks!')).toBe(
    '# Belt submission: Yellow\n\n- Photo — <https://example.com/_a_b_>\n\nHi all.\n\nThanks!',
  );
});

describe('parsed as CommonMark', () => {
  const KNOWN_TROUBLE = [
    'Maker #3 *old* <v2> `x`',
    '1. Pick it',
    '# one',
    'two\nlines',
    'https://example.com/_a_b_',
  ];
  const fragment = fc.oneof(
    fc.constantFrom(...KNOWN_TROUBLE),
    fc.constantFrom(...'\\`*_[]()<>&#!~|^-+=.:"\n\r\t 1a'),
    fc.constantFrom('---', '===', '```', '~~~', '    ', '2) ', '&amp;', '<b>', '[a](b)', 'http://'),
    fc.string({ unit: 'binary-ascii', maxLength: 3 }),
    fc.string({ unit: 'grapheme', maxLength: 2 }),
  );
  const typed = fc
    .array(fragment, { minLength: 1, maxLength: 6 })
    .map((fragments) => cleanText(fragments.join('')))
    .filter(Boolean);

  const collapse = (text) => text.replace(/\s+/g, ' ');

  function childrenOf(node) {
    const children = [];
    for (let child = node.firstChild; child; child = child.next) children.push(child);
    return children;
  }

  const descendantsOf = (node) => [node, ...childrenOf(node).flatMap(descendantsOf)];
  const textOf = (node) => descendantsOf(node)
    .map((each) => each.literal ?? '')
    .join('');

  test('whatever was typed comes back as the same text, with no markup but ours', () => {
    const fields = fc.array(typed, { minLength: 6, maxLength: 6 });
    fc.assert(
      fc.property(fields, ([text, name, maker, proofUrl, missing, intro]) => {
        const lock = {
          name,
          maker,
          model: 'MK9',
          bestMs: 42000,
        };
        const items = [
          {
            text,
            lock,
            proofUrl,
            done: true,
          },
          { text: missing, done: false },
        ];
        const document = new Parser().parse(markdownOf(items, intro));
        const [title, proven, heading, stillMissing, ...paragraphs] = childrenOf(document);

        expect([title, proven, heading, stillMissing].map(textOf)).toEqual([
          'Belt submission: Yellow',
          collapse(`${text} — ${name} (${maker} MK9) — best 00:42 — ${proofUrl}`),
          'Still missing',
          collapse(missing),
        ]);
        expect(paragraphs.map(textOf).join(' ')).toBe(collapse(intro));

        const nodes = descendantsOf(document);
        const section = ['heading', 'list', 'item', 'paragraph'];
        expect(
          nodes.map((node) => node.type).filter((type) => !['text', 'link'].includes(type)),
        ).toEqual(['document', ...section, ...section, ...paragraphs.map(() => 'paragraph')]);

        const everything = [text, name, maker, proofUrl, missing, intro].join(' ');
        expect(nodes.filter((node) => node.type === 'link').map(textOf)).toEqual(
          everything.match(/https?:\/\/[^\s<>\p{Cc}]+/gu) ?? [],
        );
      }),
      { numRuns: 1500, examples: KNOWN_TROUBLE.map((text) => [Array(6).fill(text)]) },
    );
  });
});
