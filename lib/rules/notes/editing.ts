import { boxIn, untickAll } from '@/lib/rules/notes/boxes';

export type Selection = { start: number; end: number };
export type EditedText = { text: string; selection: Selection };

const MARKS = { heading: '# ', list: '- ', box: '- [ ] ' } as const;

export type LineKind = keyof typeof MARKS;

/** A line's kind, and how much of its start is indent and mark. */
function leadOf(line: string): { kind?: LineKind; length: number } {
  const box = boxIn(line);
  if (box) return { kind: 'box', length: box.end + (line[box.end] === ' ' ? 1 : 0) };
  const [lead = '', heading, item] = /^[ \t]*(?:(#{1,6} )|((?:[-*+•]|\d{1,3}[.)]) ))?/.exec(line) ?? [];
  return { kind: heading ? 'heading' : item ? 'list' : undefined, length: lead.length };
}

const lineStart = (text: string, at: number): number => text.slice(0, at).lastIndexOf('\n') + 1;
const lineEnd = (text: string, at: number): number => `${text}\n`.indexOf('\n', at);

function spliced(text: string, from: number, to: number, inserted: string): EditedText {
  const caret = from + inserted.length;
  return { text: text.slice(0, from) + inserted + text.slice(to), selection: { start: caret, end: caret } };
}

/** Gives every selected line a kind's mark in place of its own, or takes the mark away if they all have it. */
export function markLines({ text, selection: { start, end } }: EditedText, kind: LineKind): EditedText {
  const [from, to] = [lineStart(text, start), lineEnd(text, Math.max(start, end - 1))];
  const lines = text.slice(from, to).split('\n');
  const counts = (line: string): boolean => lines.length === 1 || line.trim() !== '';
  const mark = lines.filter(counts).every((line) => leadOf(line).kind === kind) ? '' : MARKS[kind];
  const indentOf = (line: string): string => (kind === 'heading' ? '' : (/^[ \t]*/.exec(line)?.[0] ?? ''));
  const marked = lines
    .map((line) => (counts(line) ? indentOf(line) + mark + line.slice(leadOf(line).length) : line))
    .join('\n');
  const caret = Math.max(from + leadOf(marked).length, from + marked.length - (to - end));
  return {
    text: spliced(text, from, to, marked).text,
    selection: start === end ? { start: caret, end: caret } : { start: from, end: from + marked.length },
  };
}

/** What Enter does in a list: it begins the next item, or ends the list on an empty one. Null for any other change. */
export function continueList(before: string, after: string, caret: number): EditedText | null {
  const at = caret - 1;
  if (after.length !== before.length + 1 || after[at] !== '\n') return null;
  const from = lineStart(before, at);
  const line = before.slice(from, at);
  const { kind, length } = leadOf(line);
  if (kind !== 'list' && kind !== 'box') return null;
  if (!before.slice(from + length, lineEnd(before, at)).trim()) return spliced(before, from, at, '');
  const next = untickAll(line.slice(0, length)).replace(/\d+/, (number) => String(Number(number) + 1));
  return spliced(after, caret, caret, next);
}
