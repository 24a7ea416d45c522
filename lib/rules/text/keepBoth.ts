import { diffIndices } from 'node-diff3';
import { boxIn, toggleCheck } from '@/lib/rules/notes/boxes';
import { fold, hasAllWords, queryWords } from '@/lib/rules/text/fold';

/** What an edit did at each line of the text that it began from, and at one more position for the end. */
type LineEdit = {
  /** The lines that it put in before this one. */
  added: string[];
  /** The line as the edit left it, which is as it was but for a tick. Undefined if it was removed or reworded. */
  kept?: string;
};

/** A line as it is compared, so that a tick does not make it another line. */
function wordingOf(line: string): string {
  const box = boxIn(line);
  return box ? `${line.slice(0, box.start)}☐${line.slice(box.end)}` : line;
}

const linesOf = (text: string): string[] => (text ? text.split('\n') : []);

const isDone = (line: string): boolean => boxIn(line)?.done ?? false;

function editsOf(base: string[], edited: string[]): LineEdit[] {
  const edits = Array.from({ length: base.length + 1 }, (): LineEdit => ({ added: [] }));
  let [inBase, inEdited] = [0, 0];
  const keepUpTo = (end: number): void => {
    while (inBase < end) edits[inBase++].kept = edited[inEdited++];
  };
  for (const { buffer1, buffer2 } of diffIndices(base.map(wordingOf), edited.map(wordingOf))) {
    const [[start, removed], [, added]] = [buffer1, buffer2];
    keepUpTo(start);
    edits[start].added = edited.slice(inEdited, inEdited + added);
    inBase += removed;
    inEdited += added;
  }
  keepUpTo(base.length);
  return edits;
}

/** Where one edit ticked a box that the other moved or added words to, the tick goes to the box's new line. */
function carryTicks(base: string[], ticking: LineEdit[], rewording: LineEdit[]): void {
  base.forEach((line, index) => {
    const ticked = ticking[index].kept;
    if (ticked === undefined || isDone(ticked) === isDone(line) || rewording[index].kept !== undefined) return;
    const words = queryWords(line.slice(boxIn(line)?.end));
    const isSuccessor = (other: string): boolean =>
      words.length > 0 && boxIn(other)?.done === isDone(line) && hasAllWords(fold(other), words);
    const added = rewording.find((edit) => edit.added.some(isSuccessor))?.added ?? [];
    const at = added.findIndex(isSuccessor);
    if (at >= 0) added[at] = toggleCheck(added[at], 0);
  });
}

/** The lines that two edits put in at one place. What both wrote is there once. */
function bothAdded(first: string[], second: string[]): string[] {
  const written = new Set(first.map(wordingOf));
  const fresh = second.filter((line) => line.trim() === '' || !written.has(wordingOf(line)));
  return [...first, ...(first.length > 0 && fresh.join('').trim() === '' ? [] : fresh)];
}

/**
 * Joins two edits of one text, line by line. A line that either wrote is kept, the saved ones first. A line that either
 * removed stays out, and a box that either ticked is ticked.
 */
export function keepBoth(base: string, saved: string, mine: string): string {
  if (saved === base || saved === mine) return mine;
  const [baseLines, savedLines, myLines] = [base, saved, mine].map(linesOf);
  const [theirs, ours] = [editsOf(baseLines, savedLines), editsOf(baseLines, myLines)];
  carryTicks(baseLines, theirs, ours);
  carryTicks(baseLines, ours, theirs);
  return theirs
    .flatMap((their, index) => {
      const our = ours[index];
      const lines = bothAdded(their.added, our.added);
      if (their.kept === undefined || our.kept === undefined) return lines;
      return [...lines, our.kept === baseLines[index] ? their.kept : our.kept];
    })
    .join('\n');
}

/** Whether two edits replaced the same line with different ones, so that joining them leaves both for the user to check. */
export function bothReworded(base: string, saved: string, mine: string): boolean {
  if (saved === base) return false;
  const [theirs, ours] = [saved, mine].map((text) => editsOf(linesOf(base), linesOf(text)));
  const addsMore = (edits: LineEdit[], other: string): boolean =>
    edits.some(({ added }) => added.some((line) => !other.includes(line)));
  const isContested = (_: string, index: number): boolean =>
    theirs[index].kept === undefined && ours[index].kept === undefined;
  return linesOf(base).some(isContested) && addsMore(theirs, mine) && addsMore(ours, saved);
}
