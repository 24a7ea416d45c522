import type { TextSpan } from '@/lib/rules/notes/spans';
import { fold } from '@/lib/rules/text/fold';

export type MarkedSpan = TextSpan & { parts: { text: string; marked: boolean }[] };

/** A letter with all that folding joins to it: accents, the rest of a Hangul syllable, a half-width voicing mark. */
const LETTER = /[\s\S][\p{M}\u1160-\u11ff\uff9e\uff9f]*/gu;

/** For each code unit of a text, whether it is part of a folded word. Folding changes lengths, so it goes by letter. */
function matchedUnits(text: string, words: string[]): boolean[] {
  const matched = new Array<boolean>(text.length).fill(false);
  const sources: [start: number, end: number][] = [];
  let folded = '';
  for (const { 0: letter, index } of text.matchAll(LETTER)) {
    folded += fold(letter);
    while (sources.length < folded.length) sources.push([index, index + letter.length]);
  }
  for (const word of words) {
    for (let at = folded.indexOf(word); at >= 0; at = folded.indexOf(word, at + word.length)) {
      matched.fill(true, sources[at][0], sources[at + word.length - 1][1]);
    }
  }
  return matched;
}

export const holdsWord = (text: string, word: string): boolean => fold(text).includes(word);

/** Splits spans where search words begin and end. A link's label is marked for a word in the address that it hides. */
export function markSpans(spans: TextSpan[], words: string[]): MarkedSpan[] {
  const whole = spans.map((span) => span.text).join('');
  const held = words.filter((word) => holdsWord(whole, word));
  const matched = held.length > 0 ? matchedUnits(whole, held) : undefined;
  let end = 0;
  return spans.map((span) => {
    const { text, address = '' } = span;
    const start = end;
    end += text.length;
    const inAddress = words.some((word) => holdsWord(address, word) && !holdsWord(text, word));
    if (inAddress || !matched) return { ...span, parts: [{ text, marked: inAddress }] };
    const parts: MarkedSpan['parts'] = [];
    for (let from = start, to = start + 1; to <= end; to++) {
      if (to < end && matched[to] === matched[from]) continue;
      parts.push({ text: whole.slice(from, to), marked: matched[from] });
      from = to;
    }
    return { ...span, parts };
  });
}

/** The spans as far as the end of a word's first match, without their links. */
export function spansUpTo(spans: TextSpan[], word: string): TextSpan[] {
  const pieces = markSpans(spans, [word]).flatMap(({ bold, italic, parts }) =>
    parts.map((part) => ({ ...part, bold, italic })),
  );
  return pieces.slice(0, pieces.findIndex((piece) => piece.marked) + 1);
}
