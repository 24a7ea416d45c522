import { type Day, daysBetween, isDay } from '@/lib/rules/dates/day';
import { counted } from '@/lib/rules/text/plain';

export type TripStatus = 'upcoming' | 'ongoing' | 'memory';
export type Span = { startDate: Day; endDate: Day };

export function statusOn(today: Day, { startDate, endDate }: Span): TripStatus {
  if (today < startDate) return 'upcoming';
  return today > endDate ? 'memory' : 'ongoing';
}

export function covers(span: Span, day: Day): boolean {
  return statusOn(day, span) === 'ongoing';
}

export function nightsOf({ startDate, endDate }: Span): number {
  return daysBetween(startDate, endDate);
}

/** From the first day of a month to the last day of one. */
export function spansWholeMonths({ startDate, endDate }: Span): boolean {
  const dayAfter = `${endDate.slice(0, 8)}${Number(endDate.slice(8)) + 1}`;
  return startDate.endsWith('-01') && endDate.slice(8) >= '28' && !isDay(dayAfter);
}

export const nightsInWords = (nights: number): string => (nights === 0 ? 'Day trip' : counted(nights, 'night'));

/** Where a trip stands: "Tomorrow", "In 12 days", "Day 3 of 21", "Last day", "2 years ago". */
export function standingOn(today: Day, span: Span): string {
  const status = statusOn(today, span);
  if (status === 'upcoming') {
    const ahead = daysBetween(today, span.startDate);
    return ahead === 1 ? 'Tomorrow' : `In ${counted(ahead, 'day')}`;
  }
  if (status === 'ongoing') {
    if (today === span.endDate) return today === span.startDate ? 'Today' : 'Last day';
    return `Day ${daysBetween(span.startDate, today) + 1} of ${nightsOf(span) + 1}`;
  }
  const months = wholeMonths(span.endDate, today);
  if (months >= 12) return `${counted(Math.floor(months / 12), 'year')} ago`;
  if (months >= 2) return `${months} months ago`;
  const since = daysBetween(span.endDate, today);
  return since === 1 ? 'Ended yesterday' : `${since} days ago`;
}

function wholeMonths(from: Day, to: Day): number {
  const [[fromYear, fromMonth, fromDate], [year, month, date]] = [from, to].map((day) => day.split('-').map(Number));
  return (year - fromYear) * 12 + month - fromMonth - (date < fromDate ? 1 : 0);
}
