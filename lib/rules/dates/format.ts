import { type Day, noonOf, toDay, yearOf } from '@/lib/rules/dates/day';
import { regionalLocale, withoutRegion } from '@/lib/rules/locales';
import { remembered } from '@/lib/rules/remembered';
import { plainDigits } from '@/lib/rules/text/digits';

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
  parts: { day: 'numeric', month: 'numeric', year: 'numeric', hour: 'numeric', minute: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DayStyle = keyof typeof STYLES;

const formatters = new Map<string, Intl.DateTimeFormat>();

/** Formatters are slow to make, so each is kept. */
function formatterFor(tag: string, style: DayStyle, timeZone: string | undefined): Intl.DateTimeFormat {
  const key = `${tag} ${style} ${timeZone}`;
  let made = formatters.get(key);
  if (!made) {
    made = new Intl.DateTimeFormat(tag, { ...STYLES[style], timeZone });
    formatters.set(key, made);
  }
  return made;
}

const sampleIn = (tag: string): string => plainDigits(formatterFor(tag, 'medium', 'UTC').format(noonOf('2033-11-22')));

/**
 * Every date is Gregorian, as the month grid is. Android can ignore the request for that, so the printed year is
 * checked. The ISO calendar is the same, though some systems name no months in it. Failing both, dates are English.
 */
const gregorian = remembered((locale) => {
  const [asked, iso] = ['gregory', 'iso8601'].map((calendar) => `${locale}-u-ca-${calendar}`);
  if (sampleIn(asked).includes('2033')) return asked;
  return sampleIn(iso).includes('2033') && /\p{L}/u.test(sampleIn(iso)) ? iso : 'en-GB-u-ca-gregory';
});

/** Digits follow the region. Names follow the language, which for English also has the region's order. */
const tagsOf = remembered((locale) => {
  const regional = gregorian(regionalLocale(locale));
  if (regionalLocale(locale) === locale) return { numeric: regional, named: regional };
  const dayFirst = withoutRegion(locale) === 'en' && sampleIn(regional).startsWith('22');
  return { numeric: `${regional}-nu-latn`, named: gregorian(dayFirst ? 'en-GB' : locale) };
});

function formatter(locale: string, style: DayStyle, timeZone: string | undefined): Intl.DateTimeFormat {
  return formatterFor(tagsOf(locale)[style === 'numeric' ? 'numeric' : 'named'], style, timeZone);
}

/** On a phone each use of Intl is a call into the system, and lists show the same days again and again. */
const printed = remembered((key) => {
  const [day, locale, style] = key.split(' ');
  return formatter(locale, style as DayStyle, 'UTC').format(noonOf(day));
});

export function formatDay(day: Day, locale: string, style: DayStyle): string {
  return printed(`${day} ${locale} ${style}`);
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

export function formatInstant(
  instant: string | number,
  locale: string,
  zone: string | undefined,
  style: DayStyle = 'moment',
): string {
  return formatter(locale, style, zone).format(new Date(instant));
}

/** What the calendar and the clock show in a zone at an instant. */
export function timeInZone(instant: Date, zone: string | undefined): { day: Day; hour: number; minute: number } {
  const shown = formatterFor('en-US-u-ca-gregory', 'parts', zone).format(instant);
  const [month, date, year, hour, minute] = shown.split(/\D+/).map(Number);
  // An iPhone's 24-hour setting can override the form that was asked for, so both forms are read.
  const half = /[AP]M/.exec(shown)?.[0];
  return { day: toDay(year, month, date), hour: half ? (hour % 12) + (half === 'PM' ? 12 : 0) : hour % 24, minute };
}
