import { type DayLine, headingLevel, readDayLine, STYLES } from '@/lib/formats/plan/dayLine';
import { type Day, daysBetween, isDay, shiftDays } from '@/lib/rules/dates/day';
import { HALF_YEAR, nearestTo } from '@/lib/rules/dates/yearRules';
import { covers, nightsOf, type Span } from '@/lib/rules/trips/status';

export type DatedText = { date: Day; text: string };

/** The days in order, and whatever belongs to none. */
export type SplitPlan = { days: DatedText[]; notes: string };

type Options = {
  trip: Span;
  locale: string;
  today: Day;
  /** Leaves the entries for days outside the trip in the notes, as they are. */
  insideOnly?: boolean;
};

/** How far from the trip two bare numbers are still taken for a date, in days. */
const WEAK_REACH = 31;

/** The day lines of the one style that the plan uses, by line. */
function dayLinesOf(lines: string[], { trip, locale, today }: Options): (DayLine | null)[] {
  const yearFor = nearestTo(shiftDays(trip.startDate, Math.min(HALF_YEAR, Math.floor(nightsOf(trip) / 2))));
  const isFar = (date: Day): boolean =>
    Math.max(daysBetween(date, trip.startDate), daysBetween(trip.endDate, date)) > WEAK_REACH;
  const read = lines
    .map((line) => readDayLine(line, { locale, today, yearFor }))
    .map((line) => (line?.weak && line.date && isFar(line.date) ? null : line));
  const opening = read[lines.findIndex((line) => line.trim())];
  const counts = STYLES.map((style) => {
    const alike = read.filter((line) => line?.style === style);
    if (style === 'heading' && alike.length >= 2) return Infinity;
    // A lone bare line is more often prose, unless the text opens with it as "Day 6" or as nothing but a date.
    const isProse =
      style === 'bare' && alike.length === 1 && !(alike[0] === opening && (opening?.number || !opening?.rest));
    return isProse ? 0 : new Set(alike.map((line) => line?.number ?? line?.date)).size;
  });
  const style = STYLES[counts.indexOf(Math.max(...counts))];
  return read.map((line) => (line?.style === style ? line : null));
}

/** Gives each day line its day. Dates win if the first that has a number agrees with it, or is the trip's start. */
function placeDays(dayLines: (DayLine | null)[], { startDate }: Span): (line: DayLine) => Day {
  const byNumber = (number = 1): Day => shiftDays(startDate, number - 1);
  const both = dayLines.find((line) => line?.date && line.number !== undefined);
  const shift = both?.date && both.date !== startDate ? daysBetween(both.date, byNumber(both.number)) : 0;
  return ({ number, date }) =>
    date && (shift === 0 || number === undefined) ? shiftDays(date, shift) : byNumber(number);
}

const isGap = (line: string): boolean => /^\s*$|^ *([-*_=])\1\1+ *$/.test(line);

/** Blank lines and rules at either end only set one part of the plan off from the next. */
function joined(lines: string[]): string {
  const isText = (line: string): boolean => !isGap(line);
  return lines.slice(lines.findIndex(isText), lines.findLastIndex(isText) + 1).join('\n');
}

/** Splits an itinerary into days. Only the numbers and dates of its day lines are left out. */
export function splitPlan(text: string, options: Options): SplitPlan {
  const lines = text.replace(/^\ufeff/, '').split(/\r\n?|\n/);
  const dayLines = dayLinesOf(lines, options);
  const dayOf = placeDays(dayLines, options.trip);
  const days = new Map<Day, string[]>();
  const notes: string[] = [];
  let [into, endsAtLevel] = [notes, 0];

  lines.forEach((line, index) => {
    const [dayLine, level] = [dayLines[index], headingLevel(line)];
    const date = dayLine ? dayOf(dayLine) : '';
    if (dayLine && isDay(date) && (!options.insideOnly || covers(options.trip, date))) {
      [into, endsAtLevel] = [days.get(date) ?? [], level || Infinity];
      days.set(date, into);
      if (dayLine.rest) into.push(dayLine.rest);
      return;
    }
    if (dayLine || (level > 0 && level <= endsAtLevel)) into = notes;
    into.push(line);
  });

  const dated = [...days.keys()].sort().map((date) => ({ date, text: joined(days.get(date) ?? []) }));
  return { days: dated.filter((day) => day.text), notes: joined(notes) };
}
