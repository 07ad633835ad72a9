/**
 * Writes a post as Markdown in which everything typed stays text.
 */

const PREFIXES = {
  title: '# ',
  heading: '## ',
  list: '- ',
  paragraph: '',
};

// CommonMark's, then the forums' strikethrough, spoiler or table, and superscript.
const INLINE_MARKS = /[\\`*_[\]<>&#~|^]/g;
const LIST_MARKER = /^(\d+(?=[.)](?: |$))|(?=[-+]))/;

// Inside an address, a backslash would become part of the link on Reddit and Discord.
function writeSpan({ text, isAddress }) {
  return isAddress ? `<${text}>` : text.replace(INLINE_MARKS, '\\$&');
}

const writeLine = (spans) => spans.map(writeSpan).join('').replace(LIST_MARKER, '$1\\');

export function toMarkdown(post) {
  return post
    .map(({ kind, lines }) => lines.map((line) => PREFIXES[kind] + writeLine(line)).join('\n'))
    .join('\n\n');
}
