import type { Day } from '@/lib/rules/dates/day';
import { fold } from '@/lib/rules/text/fold';
import type { Trip, TripDay } from '@/lib/rules/trips/schema';
import { daySources, mentionSources, searchKey, type SourceLabel, type TextSource } from '@/lib/rules/trips/summary';

/** One field of a trip that holds a search word, with the words around it. */
export type Mention = { label: SourceLabel; date?: Day; word: string; before: string; match: string; after: string };

/** `facts` are the companions and years, and `texts` are what can be opened at a line. */
export type Mentions = { facts: Mention[]; texts: Mention[]; more: boolean };

const FACTS: SourceLabel[] = ['With', 'Year'];
const CONTEXT = 3;
const REACH = 24;

/** Scripts without spaces make a whole sentence one word, so a long word is cut to begin near the match. */
function nearMatch(token: string, word: string): string {
  const letters = [...token];
  const from = Math.max(0, [...fold(token).split(word, 1)[0]].length - REACH / 2);
  return letters.length <= REACH * 2 ? token : `${from ? '…' : ''}${letters.slice(from, from + REACH * 2).join('')}`;
}

function excerptOf(text: string, word: string): Pick<Mention, 'before' | 'match' | 'after'> {
  const tokens = text.trim().split(/\s+/);
  const index = tokens.findIndex((token) => fold(token).includes(word));
  const lead = tokens.slice(Math.max(0, index - CONTEXT), index).join(' ');
  const rest = tokens.slice(index + 1, index + 1 + CONTEXT).join(' ');
  return {
    before: lead.length > REACH ? '…' : `${index > CONTEXT ? '…' : ''}${lead}${lead && ' '}`,
    match: nearMatch(tokens[index] ?? '', word),
    after: `${rest && ' '}${rest}${index + 1 + CONTEXT < tokens.length ? '…' : ''}`,
  };
}

/** The query words that a trip's title and address lack, longest first, since a long word says the most. */
export function wordsToMention(trip: Trip, words: string[]): string[] {
  const key = searchKey(trip);
  return words.filter((word) => !key.includes(word)).sort((a, b) => b.length - a.length);
}

/** The sources that hold a word. They weigh as one, by the letters of the words held, as `readDatesMentioning` weighs a day. */
function hitsIn(sources: TextSource[], words: string[], date?: Day) {
  const folded = sources.map(([, text]) => fold(text));
  const weight = [...words.filter((word) => folded.some((text) => text.includes(word))).join('')].length;
  return sources.flatMap(([label, text], index) => {
    const word = words.find((candidate) => folded[index].includes(candidate));
    return word ? [{ label, text, date, word, weight }] : [];
  });
}

/** Where a trip mentions a query, in at most `limit` texts. Those that hold more of it come first, then in reading order. */
export function findMentions(trip: Trip, query: string[], days: TripDay[], limit: number): Mentions {
  const words = wordsToMention(trip, query);
  const hits = [
    ...mentionSources(trip).flatMap((source) => hitsIn([source], words)),
    ...days.flatMap((day) => hitsIn(daySources(day), words, day.date)),
  ];
  const mention = ({ label, date, word, text }: (typeof hits)[number]): Mention => ({
    label,
    date,
    word,
    ...excerptOf(text, word),
  });
  const texts = hits.filter(({ label }) => !FACTS.includes(label)).sort((a, b) => b.weight - a.weight);
  return {
    facts: hits.filter(({ label }) => FACTS.includes(label)).map(mention),
    texts: texts.slice(0, limit).map(mention),
    more: texts.length > limit,
  };
}
