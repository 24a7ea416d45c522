import { textBlocks, type WrittenBlock } from '@/lib/rules/notes/blocks';
import { cellsAsLine } from '@/lib/rules/notes/cells';
import { spansOfLines } from '@/lib/rules/notes/spans';

type Links = 'with addresses' | 'labels only';

/** How much of a text is read for its first line: more than a row can show, with room for a long link. */
const HEAD = 1000;

/** The words of a table's cell, or of a block's text. */
export function inlineWords(text: string, links: Links = 'with addresses'): string {
  return spansOfLines(text)
    .map((span) => (span.address && links === 'with addresses' ? `${span.text} ${span.address}` : span.text))
    .join('');
}

/** An item's number is one of its words, and its bullet is not. */
export function blockWords(block: WrittenBlock, links?: Links): string {
  if (block.kind === 'table') {
    return block.rows.map((row) => cellsAsLine(row.map((cell) => inlineWords(cell, links)))).join('\n');
  }
  const number = 'marker' in block ? block.marker.replace(/• ?/g, '').trim() : '';
  return (number && `${number} `) + inlineWords(block.text, links);
}

/** A text's words as the screen shows them. The database caches them, so a change here needs a new CACHE_VERSION. */
export function plainWords(text: string, links: Links = 'with addresses'): string {
  return textBlocks(text)
    .map((block) => blockWords(block, links))
    .join('\n');
}

export function firstLine(text: string): string {
  for (const block of textBlocks(text.replace(/^\s*\n/, '').slice(0, HEAD))) {
    const line = /\S.*/.exec(blockWords(block, 'labels only'));
    if (line) return line[0].trimEnd();
  }
  return '';
}
