/** A piece of a trip's notes as Detail shows it. `line` is where it begins in the text. */
export type NoteBlock =
  | { kind: 'heading' | 'text'; line: number; text: string }
  | { kind: 'check'; line: number; text: string; done: boolean };

export const MARKERS = { heading: '# ', check: '- [ ] ' } as const;

const CHECK = /^- \[([ xX])\] /;
const ANY_MARKER = /^(# |- \[[ xX]\] )/;

/** Splits notes into headings, checkboxes and runs of plain lines. A run is one block, so it is selected as one. */
export function noteBlocks(notes: string): NoteBlock[] {
  const blocks: NoteBlock[] = [];
  notes.split(/\r?\n/).forEach((text, line) => {
    const check = CHECK.exec(text);
    const last = blocks.at(-1);
    if (check) blocks.push({ kind: 'check', line, text: text.slice(check[0].length), done: check[1] !== ' ' });
    else if (text.startsWith(MARKERS.heading)) blocks.push({ kind: 'heading', line, text: text.slice(2) });
    else if (last?.kind === 'text') last.text += `\n${text}`;
    else if (text.trim()) blocks.push({ kind: 'text', line, text });
  });
  return blocks.map((block) => ({ ...block, text: block.text.trimEnd() }));
}

export function checklistProgress(notes: string): { done: number; total: number } {
  const checks = notes.includes('- [') ? noteBlocks(notes).filter((block) => block.kind === 'check') : [];
  return { done: checks.filter((check) => check.done).length, total: checks.length };
}

/** Ticks or unticks one line. No other character changes. */
export function toggleCheck(notes: string, line: number): string {
  const flip = (text: string): string => text.replace(CHECK, (_, mark) => (mark === ' ' ? '- [x] ' : MARKERS.check));
  return notes
    .split('\n')
    .map((text, index) => (index === line ? flip(text) : text))
    .join('\n');
}

export function untickAll(notes: string): string {
  return notes.replace(/(^|\n)- \[[xX]\] /g, `$1${MARKERS.check}`);
}

/** Adds text under a dated heading, which is reused when it is already the last one. */
export function appendNote(notes: string, heading: string, text: string): string {
  const lastHeading = noteBlocks(notes).findLast((block) => block.kind === 'heading');
  const ended = notes === '' || notes.endsWith('\n') ? notes : `${notes}\n`;
  if (lastHeading?.text === heading) return `${ended}\n${text}`;
  return `${ended}${notes === '' ? '' : '\n'}${MARKERS.heading}${heading}\n${text}`;
}

/**
 * The Editor's two buttons. The marker goes on the line with the caret, or on a new line when the caret ends a line
 * that has one already, so that tapping again continues a list.
 */
export function insertMarker(notes: string, caret: number, marker: string): { notes: string; caret: number } {
  const start = notes.slice(0, caret).lastIndexOf('\n') + 1;
  const line = notes.slice(start).split('\n', 1)[0];
  const present = ANY_MARKER.exec(line)?.[0] ?? '';
  const end = start + line.length;
  if (present && line !== present && caret === end) {
    return { notes: `${notes.slice(0, end)}\n${marker}${notes.slice(end)}`, caret: end + 1 + marker.length };
  }
  const next = present === marker ? '' : marker;
  return {
    notes: notes.slice(0, start) + next + notes.slice(start + present.length),
    caret: Math.max(start + next.length, caret + next.length - present.length),
  };
}

export function withoutMarkers(notes: string): string {
  return notes.replace(new RegExp(ANY_MARKER, 'gm'), '');
}
