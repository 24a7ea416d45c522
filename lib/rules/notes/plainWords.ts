import { withoutBoxes } from '@/lib/rules/notes/boxes';

const LINE_MARKS = /^[ \t>]*(?:#{1,6}|[-*+]|>)[ \t]+|^[ \t|:-]+$/gm;
const LINK = /!?\[([^[\]\n]*)\]\(((?:https?|mailto|tel):[^\s[\])]*)\)/g;
const EMPHASIS = /(^|[\s("'|])(\*{1,3}|_{1,3})([^\s*_](?:[^*_\n]*[^\s*_])?)\2/g;
const TABLE_ROW = /^[ \t]*\|.*/gm;

/** The cells of a table's row. A bar with a backslash before it is part of its cell. */
export function cellsOf(row: string): string[] {
  const cells = row.trim().split(/(?<!\\)\|/);
  return cells.slice(cells[0] ? 0 : 1, cells.at(-1) ? undefined : -1).map((cell) => cell.trim());
}

export const rowAsLine = (row: string): string => cellsOf(row).filter(Boolean).join(' · ');

/** A text's words without its marks, for search and for one-line excerpts. It spares those a full parse of every text. */
export function plainWords(text: string, links: 'with addresses' | 'labels only' = 'with addresses'): string {
  const lines = withoutBoxes(text).replace(LINE_MARKS, '');
  if (!/[*_|[]/.test(lines)) return lines;
  return lines
    .replace(LINK, links === 'labels only' ? '$1' : '$1 $2')
    .replace(EMPHASIS, '$1$3')
    .replace(TABLE_ROW, rowAsLine);
}

export function firstLine(text: string): string {
  return /\S.*/.exec(plainWords(text, 'labels only'))?.[0].trimEnd() ?? '';
}
