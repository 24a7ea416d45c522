import { leadingDate } from '@/lib/formats/plan/leadingDate';
import { factsOf } from '@/lib/formats/readable/facts';
import { stopInWords } from '@/lib/formats/readable/route';
import { type Day, daysBetween } from '@/lib/rules/dates/day';
import { firstFrom } from '@/lib/rules/dates/yearRules';
import { typedDay } from '@/lib/rules/trips/formDates';
import type { WholeTrip } from '@/lib/rules/trips/schema';
import { covers } from '@/lib/rules/trips/status';

/** A heading as high as its day's would end that day when the text is pasted. */
const belowDay = (text: string): string => text.replace(/^ {0,3}#(?=\s)/gm, '##');

/** In the region's form, where all of that reads back as the date. */
function headingDate(date: Day, locale: string): string {
  const regional = typedDay(date, locale).replace(/\.$/, '');
  const read = leadingDate(regional, { locale, today: date, yearFor: firstFrom(date) });
  return read?.length === regional.length ? regional : date;
}

/** One trip as a message to a companion, which "Paste a plan" splits into the same days. */
export function writePlainText(trip: WholeTrip, locale: string): string[] {
  const facts = factsOf({ ...trip, photos: [] }, locale).map(([name, value]) => `${name}: ${value}`);
  const days = trip.days.map(({ date, plan, diary, stops }) => {
    const number = covers(trip, date) ? `Day ${daysBetween(trip.startDate, date) + 1} · ` : '';
    return [
      `# ${number}${headingDate(date, locale)}`,
      ...stops.map((stop) => `Stop: ${stopInWords(stop)}`),
      belowDay(plan),
      diary && `## Diary\n${belowDay(diary)}`,
    ]
      .filter(Boolean)
      .join('\n');
  });
  return [
    [[trip.title, ...facts].join('\n'), trip.description, trip.notes, ...days].filter(Boolean).join('\n\n'),
    '\n',
  ];
}
