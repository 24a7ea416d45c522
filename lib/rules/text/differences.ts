import { untickAll } from '@/lib/rules/notes/boxes';

const WORDS_AND_SIGNS = /[\p{L}\p{M}\p{N}]+|\S/gu;

function sharedStart(a: string, b: string): number {
  let length = 0;
  while (length < a.length && a[length] === b[length]) length++;
  return length;
}

/** One run of typing, anywhere. It may lengthen a word, as it always does in a script without spaces. */
function isOneInsertion(before: string, after: string): boolean {
  return after.length >= before.length && after.endsWith(before.slice(sharedStart(before, after)));
}

/** Whether going from one text to another takes anything away. Ticks, spacing and additions do not. */
export function removesWords(before: string, after: string): boolean {
  const [was, is] = [untickAll(before), untickAll(after)];
  if (isOneInsertion(was, is)) return false;
  const wanted = was.match(WORDS_AND_SIGNS) ?? [];
  let found = 0;
  for (const word of is.match(WORDS_AND_SIGNS) ?? []) if (word === wanted[found]) found++;
  return found < wanted.length;
}

/** In characters. */
const [LEAD, EXCERPT] = [40, 400];

/** Some of a text from just before it first differs from another, so that two long versions can be told apart. */
export function whereItDiffers(text: string, other: string): string {
  const from = Math.max(0, sharedStart(untickAll(text), untickAll(other)) - LEAD);
  const rest = text.slice(from, from + EXCERPT);
  const excerpt = from > 0 ? `…${rest.replace(/^\S{0,20}\s+/, '')}` : rest;
  return excerpt.replace(/\n\s*/g, '\n').trim().toWellFormed();
}
