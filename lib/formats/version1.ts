// Repairs for what version 1 of the database, the backup file and drafts could hold and today's rules refuse.
import { dayOf, isDay } from '@/lib/rules/dates/day';
import { momentRules } from '@/lib/rules/trips/schema';

/** A clock past the year 9999 left times that no file can hold. */
export function repairMoment(moment: string): string {
  return momentRules.safeParse(moment).data ?? '9999-12-31T00:00:00.000Z';
}

/** Phones took a month past 12 and rolled it over, so they showed 2027-25-03 as 3 January 2029. */
function shownDay<T>(stored: T): T | string {
  const [, year, month, date] =
    /^(\d{4})-(\d\d)-(\d\d)$/.exec(typeof stored === 'string' ? stored : '')?.map(Number) ?? [];
  if (!year || (month >= 1 && month <= 12)) return stored;
  const shown = dayOf(new Date(Date.UTC(year, month - 1, date)));
  return isDay(shown) && Number(shown.slice(8)) === date ? shown : stored;
}

/** Turns rolled-over dates into the days that were shown. An end that then precedes the start becomes the start. */
export function repairDates<T extends { startDate?: unknown; endDate?: unknown }>(stored: T): T {
  const [startDate, endDate] = [stored.startDate, stored.endDate].map(shownDay);
  if (startDate === stored.startDate && endDate === stored.endDate) return stored;
  const [start, end] = [String(startDate), String(endDate)];
  return { ...stored, startDate, endDate: isDay(start) && isDay(end) && end < start ? start : endDate };
}
