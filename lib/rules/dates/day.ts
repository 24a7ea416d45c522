import { UTCDateMini } from '@date-fns/utc/date/mini';
import { addMonths } from 'date-fns/addMonths';

/** A calendar day as YYYY-MM-DD. Days compare as strings and belong to no time zone. */
export type Day = string;

export const DAY_MS = 86_400_000;

const SHAPE = /^[1-9]\d{3}-\d\d-\d\d$/;
const MONTH_LENGTHS = [31, 28, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31];

/** The instant that stands for a day in arithmetic, formatting and pickers, all of which work in UTC. */
export function noonOf(day: Day): Date {
  return new Date(`${day}T12:00:00Z`);
}

export function dayOf(instant: Date): Day {
  return instant.toISOString().slice(0, 10);
}

/** Whether text is a day that exists, in the years 1000 to 9999. Hermes' Date would take a 25th month. */
export function isDay(text: string): boolean {
  if (!SHAPE.test(text)) return false;
  const [year, month, date] = text.split('-').map(Number);
  const leapDay = month === 2 && year % (year % 100 === 0 ? 400 : 4) === 0;
  return date >= 1 && date <= (MONTH_LENGTHS[month - 1] ?? 0) + Number(leapDay);
}

export function toDay(year: number, month: number, date: number): Day {
  return `${year}-${String(month).padStart(2, '0')}-${String(date).padStart(2, '0')}`;
}

export function yearOf(day: Day): number {
  return Number(day.slice(0, 4));
}

/** Days since 1970. */
export const dayNumber = (day: Day): number => Math.floor(noonOf(day).getTime() / DAY_MS);

export function shiftDays(day: Day, days: number): Day {
  return dayOf(new Date(noonOf(day).getTime() + days * DAY_MS));
}

export function shiftMonths(day: Day, months: number): Day {
  return dayOf(addMonths(new UTCDateMini(noonOf(day).getTime()), months));
}

export function daysBetween(from: Day, to: Day): number {
  return dayNumber(to) - dayNumber(from);
}
