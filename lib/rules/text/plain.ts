/** SQLite on iOS cuts text at a NUL, and half a surrogate pair does not survive UTF-8. */
export function storableText(text: string): string {
  return text.replaceAll('\0', '').toWellFormed();
}

const PAIRS = /[\uD800-\uDBFF][\uDC00-\uDFFF]/g;

/** Length in code points. */
function countCharacters(text: string): number {
  return text.length - (text.match(PAIRS)?.length ?? 0);
}

/** Whether text is within a limit. It is only counted when its UTF-16 length leaves that open. */
function fitsIn(text: string, limit: number): boolean {
  return text.length <= limit || (text.length <= limit * 2 && countCharacters(text) <= limit);
}

export const grouped = (count: number): string => String(count).replace(/\B(?=(\d{3})+$)/g, ',');

/** "1 night", "1,200 nights". */
export function counted(count: number, noun: string, plural = `${noun}s`): string {
  return `${grouped(count)} ${count === 1 ? noun : plural}`;
}

/** The error for text over a limit, or undefined when it fits. */
export function overLimit(text: string, limit: number): string | undefined {
  if (fitsIn(text, limit)) return undefined;
  return `Use at most ${counted(limit, 'character')} (${grouped(countCharacters(text) - limit)} too many)`;
}

/** "8200 / 10000", once a limit is near. */
export function countNearLimit(text: string, limit: number): string | undefined {
  return text.length > limit * 0.8 ? `${countCharacters(text)} / ${limit}` : undefined;
}

/** "Rome, Oslo, Lima and 4 more". */
export function someOf(names: string[], most = 3): string {
  return names.slice(0, most).join(', ') + (names.length > most ? ` and ${names.length - most} more` : '');
}
