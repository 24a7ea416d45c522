import { type DateContext, leadingDate, type LeadingDate } from '@/lib/formats/plan/leadingDate';
import { type Day, daysBetween } from '@/lib/rules/dates/day';
import { dateWordKind, orderOfParts } from '@/lib/rules/dates/vocabulary';
import { boxIn } from '@/lib/rules/notes/boxes';
import { rowAsLine } from '@/lib/rules/notes/cells';

/** Where two styles name as many days, the earlier wins. */
export const STYLES = ['heading', 'bold', 'list', 'table', 'bare'] as const;

export type DayLine = {
  style: (typeof STYLES)[number];
  number?: number;
  date?: Day;
  /** Nothing but two bare numbers makes this a day line. */
  weak: boolean;
  /** How many more days the line covers, if it is a span such as "Days 4-6". */
  lasts?: number;
  /** "Days 4 and 7" does not cover the days between. */
  listed?: boolean;
  /** What the line leaves as its day's first. */
  rest: string;
};

const DAY_NUMBER = /^(?:days?|tage?|jours?|d[ií]as?|giorn[oi]|dag)[ #]{0,2}(\d{1,4})(?![\d\p{L}]|:\d)/iu;
const LEAD = /^(?:\d\ufe0f?\u20e3|[^\p{L}\p{N}])*/u;
const SEPARATORS = /^[\s*_.,:;|·•/—–：，｜-]*/;
const TO_NUMBER = /^(?:[-–~&+]| ?(?:to|and|&) )\d{1,4}(?!:?\d)/;
/** After a plural, a dash between spaces joins two numbers too. After "Day 4" it more often leads to a distance. */
const SPACED_SPAN = /^(days \d{1,4}) ([-–]) (?=\d{1,4}(?!:?\d))/i;
const LISTED = /^\.? ?(?:[&+]|and\b)/;
const TO = /^\.? ?(?:[-–—~→&]|to\b|and\b|bis\b) ?/;
/** A number that counts list items, headings or table rows. */
const COUNTER = /^(?:\s*\d{1,3}[.)]\s|#{1,6} \d{1,3}[.)]\s|\s*\|[ *]*\d{1,3}[ *]*\|)/;
/** Only so much of a line can hold its day, which keeps the work linear. */
const REACH = 160;

export function headingLevel(line: string): number {
  return /^ {0,3}(#{1,6})\s/.exec(line)?.[1].length ?? 0;
}

function styleOf(line: string, lead: string): DayLine['style'] {
  if (headingLevel(line)) return 'heading';
  if (/^\s*\|/.test(lead)) return 'table';
  if (/^\s*([-*+•]|\d+[.)])\s/.test(lead)) return 'list';
  return /\*\*|__/.test(lead) ? 'bold' : 'bare';
}

/** Takes a part out of a text, with the brackets that held only it, or else the separator before it. */
function without(text: string, from: number, to: number): string {
  const [before, after] = [text.slice(0, from), text.slice(to)];
  if (/[(（]$/.test(before))
    return /^\.?[)）]/.test(after)
      ? before.slice(0, -1).trimEnd() + after.replace(/^\.?./, '')
      : before + after.replace(SEPARATORS, '');
  return before.replace(/[\s,:·•—–-]+$/, '') + after;
}

const endsPart = (text: string): boolean => !/^ ?[\p{L}\p{N}]/u.test(text);

/** Cuts out the first part of a text, between separators or in brackets, that `read` takes whole. */
function cutPart<T extends { length: number }>(
  text: string,
  read: (from: string) => T | null,
  firstOnly = false,
): [T | null, string] {
  for (const { index, 0: gap } of text.slice(0, REACH).matchAll(/(?:^|[(（:,|·•—–]| -)[^\p{L}\p{N}]*/gu)) {
    const at = index + gap.length;
    const found = read(text.slice(at, at + REACH));
    if (found && endsPart(text.slice(at + found.length))) return [found, without(text, at, at + found.length)];
    if (firstOnly) break;
  }
  return [null, text];
}

function leadingNumber(text: string): { number: number; length: number } | null {
  const match = DAY_NUMBER.exec(text);
  return match && { number: Number(match[1]), length: match[0].length };
}

/** The first day of "11–13 Sep". */
function firstOfRange(text: string, context: DateContext): LeadingDate | null {
  const single = text.replace(/^(\d\d?)\.? ?[-–] ?\d\d?(?=\.? \p{L})/u, '$1');
  return single === text ? null : leadingDate(single, context);
}

function readAfter(lead: string, line: string, context: DateContext): DayLine | null {
  const text = line.slice(lead.length).replace(SPACED_SPAN, '$1$2');
  const numbered = leadingNumber(text);
  const range = numbered ? null : firstOfRange(text, context);
  const dated = numbered ? null : (range ?? leadingDate(text, context));
  const first = numbered ?? dated;
  if (!first) return null;

  const after = text.slice(first.length);
  const second = TO.test(after) ? after.replace(TO, '') : '';
  const lastNumber = range ? /[-–] ?(\d+)/.exec(text)?.[1] : TO_NUMBER.exec(after)?.[0].replace(/\D/g, '');
  const [toNumber, toDate] = numbered ? [leadingNumber(second), null] : [null, leadingDate(second, context)];
  const isSpan = lastNumber || toNumber || toDate;
  const lasts =
    dated && toDate
      ? daysBetween(dated.date, toDate.date)
      : Number(lastNumber ?? toNumber?.number) - (numbered?.number ?? Number(dated?.date.slice(8)));
  const weekday = (from: string) => {
    const [word] = /^\p{L}+/u.exec(from) ?? [];
    return word && dateWordKind(word, context.locale) === 'weekday' ? word : null;
  };
  const [date, undated] = dated
    ? [dated, after]
    : cutPart(after.replace(TO_NUMBER, ''), (from) => leadingDate(from, context));
  const [, plain] = date ? cutPart(undated, weekday, true) : [null, undated];
  const [number, words] = numbered ? [numbered, plain] : cutPart(plain, leadingNumber, true);

  const style = styleOf(line, lead);
  return {
    style,
    number: number?.number,
    date: date?.date,
    weak: !number && Boolean(date?.weak),
    ...(lasts > 0 && { lasts, listed: LISTED.test(after) }),
    rest: isSpan ? (style === 'table' ? rowAsLine(line) : line) : tidied(lead, words, style),
  };
}

/** The words that are left, with the box and the emoji that led them, and no half of a pair of marks. */
function tidied(lead: string, words: string, style: DayLine['style']): string {
  const opened = /(\*{1,3}|_{1,3})(?!\s)[^*_]*$/.exec(lead)?.[1];
  const closed = opened ? words.replace(opened, '') : words;
  const rest = (style === 'table' ? rowAsLine(closed) : closed)
    .replace(/^(?:[\s.,:;|·•—–：，｜)\]-]|\*{4})+/, '')
    .trimEnd();
  const box = boxIn(lead);
  const emoji = lead
    .match(/[\p{So}\u200d\ufe0f\u{1f3fb}-\u{1f3ff}]/gu)
    ?.join('')
    .replace(/[☐☑☒]/, '');
  return rest && [box && lead.slice(0, box.end).trim(), emoji, rest].filter(Boolean).join(' ');
}

/** Reads a line that begins, after any markup or emoji, with "Day N" or a date. */
export function readDayLine(line: string, context: DateContext): DayLine | null {
  const leadFrom = (skipped: number): string => line.slice(0, skipped) + LEAD.exec(line.slice(skipped, REACH))?.[0];
  const counter = COUNTER.exec(line.slice(0, REACH))?.[0];
  const counted = counter ? readAfter(leadFrom(counter.length), line, context) : null;
  const direct = readAfter(leadFrom(boxIn(line.slice(0, REACH))?.end ?? 0), line, context);
  // "6. Mai 10 Uhr" is 6 May where the day comes first, and "1. May 10" is an item for 10 May where it does not.
  return orderOfParts(context.locale)[0] === 'day' ? (direct ?? counted) : (counted ?? direct);
}
