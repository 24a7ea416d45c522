import { type Day, noonOf, toDay, yearOf } from '@/lib/rules/dates/day';

const STYLES = {
  full: { weekday: 'short', day: 'numeric', month: 'short', year: 'numeric' },
  inTrip: { weekday: 'short', day: 'numeric', month: 'short' },
  medium: { day: 'numeric', month: 'short', year: 'numeric' },
  noYear: { day: 'numeric', month: 'short' },
  numeric: { day: '2-digit', month: '2-digit', year: 'numeric' },
  dayAndMonth: { day: 'numeric', month: 'long' },
  month: { month: 'short' },
  monthName: { month: 'long' },
  monthAndYear: { month: 'long', year: 'numeric' },
  weekday: { weekday: 'narrow' },
  shortWeekday: { weekday: 'short' },
  weekdayName: { weekday: 'long' },
  moment: { day: 'numeric', month: 'short', year: 'numeric', hour: 'numeric', minute: '2-digit' },
  parts: { day: 'numeric', month: 'numeric', year: 'numeric', hour: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DayStyle = keyof typeof STYLES;

const formatters = new Map<string, Intl.DateTimeFormat>();

/** Formatters are slow to make, so each is kept. The calendar is Gregorian everywhere, as the month grid is. */
function formatter(locale: string, style: DayStyle, timeZone: string | undefined): Intl.DateTimeFormat {
  const key = `${locale} ${style} ${timeZone}`;
  let made = formatters.get(key);
  if (!made) {
    made = new Intl.DateTimeFormat(`${locale}-u-ca-gregory`, { ...STYLES[style], timeZone });
    formatters.set(key, made);
  }
  return made;
}

export function formatDay(day: Day, locale: string, style: DayStyle): string {
  return formatter(locale, style, 'UTC').format(noonOf(day));
}

/** A trip's dates, with the year once where both share it. */
export function formatSpan(start: Day, end: Day, locale: string): string {
  const last = formatDay(end, locale, 'medium');
  if (start === end) return last;
  if (yearOf(start) !== yearOf(end)) return `${formatDay(start, locale, 'medium')} – ${last}`;
  return last.startsWith(String(yearOf(end)))
    ? `${formatDay(start, locale, 'medium')} – ${formatDay(end, locale, 'noYear')}`
    : `${formatDay(start, locale, 'noYear')} – ${last}`;
}

export function formatMoment(iso: string, locale: string, zone: string | undefined): string {
  return formatter(locale, 'moment', zone).format(new Date(iso));
}

/** What the calendar and the clock show in a zone at an instant. */
export function timeInZone(instant: Date, zone: string | undefined): { day: Day; hour: number } {
  const printed = formatter('en-US', 'parts', zone).format(instant);
  const [month, date, year, hour] = printed.split(/\D+/).map(Number);
  // An iPhone's 24-hour setting can override the form that was asked for, so both forms are read.
  const half = /[AP]M/.exec(printed)?.[0];
  return { day: toDay(year, month, date), hour: half ? (hour % 12) + (half === 'PM' ? 12 : 0) : hour % 24 };
}
