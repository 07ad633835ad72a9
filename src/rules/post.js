/**
 * The submission post as a structure, from which both the preview and the Markdown are drawn.
 *
 * A post is a list of blocks: `{ kind: 'title' | 'heading' | 'list' | 'paragraph', lines }`.
 * A line is a list of spans: `{ text, isAddress }`.
 */

import { formatSeconds } from '../utils/durations';
import { countOf } from '../utils/text';
import { productOf } from './collection';

// eslint-disable-next-line no-control-regex -- a control character would break a Markdown address
const ADDRESS = /(https?:\/\/[^\s<>\u0000-\u001F\u007F]+)/i;

const words = (text) => [{ text, isAddress: false }];

const collapse = (text) => text.replace(/\s+/g, ' ').trim();

/** Each field is read on its own, so that an address never swallows our punctuation. */
function typed(text) {
  return collapse(text)
    .split(ADDRESS)
    .map((piece, index) => ({ text: piece, isAddress: index % 2 === 1 }))
    .filter((span) => span.text !== '');
}

function lockSpans(lock) {
  const product = productOf(lock);
  if (product === '') return typed(lock.name);
  return [...typed(lock.name), ...words(' ('), ...typed(product), ...words(')')];
}

function provenLine({ text, lock, proofUrl }) {
  const details = [
    lock && lockSpans(lock),
    lock && lock.bestMs !== null && words(`best ${formatSeconds(lock.bestMs)}`),
    proofUrl && typed(proofUrl),
  ];
  return [
    ...typed(text),
    ...details.filter(Boolean).flatMap((spans) => [...words(' — '), ...spans]),
  ];
}

export function composePost({ beltName, requirements, intro }) {
  const proven = requirements.filter((item) => item.done).map(provenLine);
  const missing = requirements.filter((item) => !item.done).map((item) => typed(item.text));
  const paragraphs = (intro ?? '')
    .split('\n')
    .map(typed)
    .filter((line) => line.length > 0);

  return [
    { kind: 'title', lines: [words(`Belt submission: ${beltName}`)] },
    { kind: 'list', lines: proven },
    { kind: 'heading', lines: missing.length > 0 ? [words('Still missing')] : [] },
    { kind: 'list', lines: missing },
    ...paragraphs.map((line) => ({ kind: 'paragraph', lines: [line] })),
  ].filter((block) => block.lines.length > 0);
}

/** What a picker should know before copying the post, or null. */
export function postWarning(requirements) {
  if (requirements.length === 0) return "This belt's checklist is empty, so the post lists nothing.";
  const missing = requirements.filter((item) => !item.done).length;
  if (missing === 0) return null;
  return `${countOf(missing, 'item')} ${
    missing === 1 ? 'is' : 'are'
  } still missing. You can copy the post anyway.`;
}
