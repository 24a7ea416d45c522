/** A line that is a checkbox: any indent, quote and list marks, then the box. `[x](…)` is a link and `[x]:` a reference. */
const BOX_LINE = /^([ \t\u00a0>]*(?:(?:[-*+•]|\d{1,9}[.)])[ \t\u00a0]*)?)(\[ ?[ xX✓✔]? ?\](?![(:])|[☐☑☒]\ufe0f?)/;
const BOX_LINES = new RegExp(BOX_LINE, 'gm');

/** `start` and `end` are where the box's own characters lie in its line. */
export type Box = { start: number; end: number; done: boolean };

const isTicked = (box: string): boolean => /[xX✓✔☑☒]/.test(box);

function flipped(box: string): string {
  if (box.startsWith('[')) return isTicked(box) ? box.replace(/[xX✓✔]/, ' ') : box.replace(/\[ ?/, '[x');
  return (isTicked(box) ? '☐' : '☑') + box.slice(1);
}

export function boxIn(line: string): Box | null {
  const match = BOX_LINE.exec(line);
  return match && { start: match[1].length, end: match[0].length, done: isTicked(match[2]) };
}

export function checklistProgress(text: string): { done: number; total: number } {
  const boxes = text.match(BOX_LINES) ?? [];
  return { done: boxes.filter(isTicked).length, total: boxes.length };
}

/** Ticks or unticks one line. No other character changes. */
export function toggleCheck(text: string, line: number): string {
  return text
    .split(/(\r\n?|\n)/)
    .map((part, index) => (index === 2 * line ? part.replace(BOX_LINE, (_, lead, box) => lead + flipped(box)) : part))
    .join('');
}

export function untickAll(text: string): string {
  return text.replace(BOX_LINES, (whole, lead, box) => (isTicked(box) ? lead + flipped(box) : whole));
}
