import { diff3Merge } from 'node-diff3';

/** Joins two edits of one text, line by line. Where both changed the same lines, the saved ones come first. */
export function keepBoth(base: string, saved: string, mine: string): string {
  if (saved === base || saved === mine) return mine;
  const [ours, origin, theirs] = [mine, base, saved].map((text) => (text ? text.split('\n') : []));
  return diff3Merge(theirs, origin, ours)
    .flatMap(({ ok = [], conflict }) => (conflict ? [...conflict.a, ...conflict.b] : ok))
    .join('\n');
}
