import type { Day } from '@/lib/rules/dates/day';
import { fold } from '@/lib/rules/text/fold';
import type { Trip, TripDay } from '@/lib/rules/trips/schema';
import { daySources, mentionSources, searchKey } from '@/lib/rules/trips/summary';

export type Mention = { label: string; date?: Day; before: string; match: string; after: string };

const CONTEXT = 3;
const REACH = 24;

/** Scripts without spaces make a whole sentence one word, so a long word is cut to begin near the match. */
function nearMatch(token: string, word: string): string {
  const letters = [...token];
  const from = Math.max(0, [...fold(token).split(word, 1)[0]].length - REACH / 2);
  return letters.length <= REACH * 2 ? token : `${from ? '…' : ''}${letters.slice(from, from + REACH * 2).join('')}`;
}

/** Where a trip mentions the query words that its title and address lack, each with the words around it. */
export function findMentions(trip: Trip, words: string[], days: TripDay[] = []): Mention[] {
  const key = searchKey(trip);
  const mentions: Mention[] = [];
  let wanted = words.filter((word) => !key.includes(word));
  const sources: [label: string, text: string, date?: Day][] = mentionSources(trip);
  for (const day of days) for (const source of daySources(day)) sources.push([...source, day.date]);
  for (const [label, text, date] of sources) {
    const tokens = wanted.length ? text.split(/\s+/) : [];
    for (let index = 0; index < tokens.length && wanted.length; index++) {
      const folded = fold(tokens[index]);
      const word = wanted.find((candidate) => folded.includes(candidate));
      if (!word) continue;
      const lead = tokens.slice(Math.max(0, index - CONTEXT), index).join(' ');
      const before = lead.length > REACH ? '…' : `${index > CONTEXT ? '…' : ''}${lead}${lead && ' '}`;
      const rest = tokens.slice(index + 1, index + 1 + CONTEXT).join(' ');
      const after = `${rest && ' '}${rest}${index + 1 + CONTEXT < tokens.length ? '…' : ''}`;
      mentions.push({ label, date, before, match: nearMatch(tokens[index], word), after });
      wanted = wanted.filter((other) => !`${folded} ${fold(rest)}`.includes(other));
    }
  }
  return mentions;
}
