import { boxIn } from '@/lib/rules/notes/boxes';
import { cellsOf } from '@/lib/rules/notes/cells';
import { markdown } from '@/lib/rules/notes/markdown';

/** `line` is where a block begins in the text, and `indent` how many list items it lies in. */
type Position = { line: number; indent: number; quoted: boolean };

/** A piece of a text as it is shown. Its `text` still holds its inline marks. */
export type WrittenBlock = Position &
  (
    | { kind: 'text'; text: string }
    | { kind: 'heading'; text: string; level: number }
    | { kind: 'item'; text: string; marker: string }
    | { kind: 'box'; text: string; marker: string; done: boolean }
    | { kind: 'table'; rows: string[][] }
  );

/** A text with no such line has only paragraphs, and is read without loading markdown-it. */
const MAY_BE_MARKED = /^\s*(?:[#>]|(?:[-*+]|\d+[.)])(?:\s|$))|\|/;
const ITEM_MARKS = /^(?:[\s>]*(?:[-*+]|\d+[.)])(?=\s|$))+\s*/;

/** What markdown-it makes of each line. A line that it leaves out, as it does when nesting is too deep, has no entry. */
function blocksByLine(lines: string[]): Map<number, WrittenBlock | null> {
  const found = new Map<number, WrittenBlock | null>();
  if (!lines.some((line) => MAY_BE_MARKED.test(line))) return found;
  const tokens: ReturnType<typeof markdown.parse> = [];
  markdown.block.parse(lines.join('\n'), markdown, {}, tokens);
  const open = { li: 0, blockquote: 0 };
  let rows: string[][] = [];

  tokens.forEach((token, index) => {
    if (token.tag === 'li' || token.tag === 'blockquote') open[token.tag] += token.nesting;
    if (!token.map) return;
    const [line, end] = token.map;
    const indent = open.li;
    const quoted = open.blockquote > 0;
    const content = tokens[index + 1]?.content ?? '';
    const begun = found.get(line);
    const marked = (text: string): string => (begun?.kind === 'item' ? `${begun.marker} ${text}` : text);

    if (token.type === 'list_item_open') {
      const marker = marked(token.info ? token.info + token.markup : '•');
      found.set(line, {
        line,
        indent: indent - 1,
        quoted,
        kind: 'item',
        marker,
        text: lines[line].replace(ITEM_MARKS, ''),
      });
    } else if (token.type === 'heading_open' && content) {
      found.set(line, { line, indent, quoted, kind: 'heading', level: token.markup.length, text: marked(content) });
    } else if (token.type === 'table_open') {
      for (let inside = line; inside < end; inside++) found.set(inside, null);
      rows = [];
      found.set(line, { line, indent, quoted, kind: 'table', rows });
    } else if (token.type === 'tr_open') {
      // markdown-it would drop the cells that the header has no column for, and take any next line for a row.
      if (lines[line].includes('|')) rows.push(cellsOf(lines[line].replace(/^[\s>]*/, '')));
      else {
        for (let rest = line; found.get(rest) === null; rest++) found.delete(rest);
        rows = [];
      }
    } else if (token.type === 'paragraph_open') {
      content.split('\n').forEach((text, offset) => {
        const typed = lines[line + offset];
        if (offset === 0 && begun?.kind === 'item') begun.text = text;
        // A line that follows an item or a quote without their indent is one of its own to the person who typed it.
        else if (open.li + open.blockquote > 0 && /^[\s>]/.test(typed)) {
          found.set(line + offset, { line: line + offset, indent, quoted, kind: 'text', text });
        }
      });
    }
  });
  return found;
}

/** Splits a text into blocks. A run of plain lines is one block, so that it is selected as one. */
export function textBlocks(source: string): WrittenBlock[] {
  const lines = source.split(/\r\n?|\n/).map((line) => (line.trim() ? line : ''));
  const parsed = blocksByLine(lines);
  const blocks: WrittenBlock[] = [];
  lines.forEach((typed, line) => {
    const plain = { line, indent: 0, quoted: false, kind: 'text', text: typed } as const;
    // ">5 km" is no quote.
    let block = parsed.has(line) && !/^>[\d=]/.test(typed) ? parsed.get(line) : plain;
    if (!block) return;
    const box = block.kind !== 'table' && boxIn(typed);
    if (box) {
      const marker = /\d+[.)]/.exec(typed.slice(0, box.start))?.[0] ?? '';
      const { indent, quoted } = block;
      block = { line, indent, quoted, kind: 'box', marker, done: box.done, text: typed.slice(box.end).trim() };
    }
    const last = blocks.at(-1);
    if (
      block.kind === 'text' &&
      last?.kind === 'text' &&
      last.indent === block.indent &&
      last.quoted === block.quoted
    ) {
      last.text += `\n${block.text}`;
    } else if (/[^\s>]/.test(typed)) blocks.push(block);
  });
  return blocks.map((block) => (block.kind === 'text' ? { ...block, text: block.text.trimEnd() } : block));
}
