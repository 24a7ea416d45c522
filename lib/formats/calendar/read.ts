import ICAL from 'ical.js';
import { type Component, textIn, type Timing, timingOf, valueIn } from '@/lib/formats/calendar/events';
import { PLACE_PARTS, propertyFor, UID_ENDING } from '@/lib/formats/calendar/write';
import {
  checkIncoming,
  identityOf,
  type IncomingTrip,
  placeAt,
  type Problem,
  refuseTooMany,
} from '@/lib/formats/incoming';
import { timeInZone } from '@/lib/rules/dates/format';
import type { Steps } from '@/lib/rules/queue';
import { counted } from '@/lib/rules/text/plain';
import { nightsOf, type Span } from '@/lib/rules/trips/status';

/** An event as a line of some other trip's plan. `trip` is the one that it would be by itself. */
export type PlanEvent = Span & { line: string; trip?: IncomingTrip };

export type CalendarReading = {
  trips: IncomingTrip[];
  problems: Problem[];
  events: PlanEvent[];
  repeating: number;
  cancelled: number;
};

const DAMAGED = 'This calendar file is damaged or cut short';

export const isCalendar = (text: string): boolean => /^\s*BEGIN:VCALENDAR/i.test(text);

function calendarsIn(text: string): Component[] {
  refuseTooMany(text.match(/^BEGIN:VEVENT/gim)?.length ?? 0);
  try {
    const parsed = ICAL.parse(
      text
        .trim()
        .replace(/\r\n?/g, '\n')
        .replace(/^((?:BEGIN|END):\w+)[ \t]+$/gim, '$1'),
    );
    return typeof parsed[0] === 'string' ? [parsed] : parsed;
  } catch {
    throw new Error(DAMAGED);
  }
}

function zoneOf(calendar: Component, device: string | undefined): string | undefined {
  const named = textIn(calendar, 'x-wr-timezone') || device;
  try {
    timeInZone(new Date(0), named);
    return named;
  } catch {
    return device;
  }
}

const locationOf = (event: Component): string =>
  textIn(event, 'location')
    .trim()
    .replace(/^No destination specified$/i, '');

function placeOf(event: Component) {
  const [lat = null, lon = null] = [valueIn(event, 'geo')].flat();
  const pin = { lat, lon, source: lat === null ? 'manual' : 'geocoded' };
  const parts = Object.fromEntries(PLACE_PARTS.map((part) => [part, textIn(event, propertyFor(part)) || null]));
  const label = locationOf(event) || (lat === null ? '' : `${lat}, ${lon}`);
  return parts.label || label ? { ...(parts.label ? parts : placeAt(label)), ...pin } : null;
}

/** Without the route that this app's export adds to it. */
function descriptionOf(event: Component): string {
  const [text, route] = [textIn(event, 'description'), textIn(event, propertyFor('route'))];
  return route && text.endsWith(route) ? text.slice(0, -route.length).replace(/\n\n$/, '') : text;
}

function lineOf(event: Component, timing: Timing): string {
  const what = [textIn(event, 'summary'), locationOf(event), !timing.short && counted(nightsOf(timing) + 1, 'day')];
  return `- ${timing.time ?? ''} ${what.filter(Boolean).join(' · ')}`.replace(/\s+/g, ' ');
}

/** Reads a calendar file. `zone` is the device's, for events in UTC in a calendar that names none. */
export function* readCalendar(text: string, zone: string | undefined): Steps<CalendarReading> {
  const reading: CalendarReading = { trips: [], problems: [], events: [], repeating: 0, cancelled: 0 };
  const refuse = (event: Component, cause: string): number =>
    reading.problems.push({ where: `"${textIn(event, 'summary').slice(0, 80)}"`, cause });

  const timed: { event: Component; timing: Timing }[] = [];
  for (const calendar of calendarsIn(text)) {
    const calendarZone = zoneOf(calendar, zone);
    for (const [index, event] of calendar[2].entries()) {
      yield index / calendar[2].length / 2;
      if (event[0] !== 'vevent') continue;
      const timing = timingOf(event, calendarZone);
      if (/^cancelled/i.test(textIn(event, 'status'))) reading.cancelled++;
      else if (['rrule', 'rdate', 'recurrence-id'].some((name) => valueIn(event, name))) reading.repeating++;
      else if (timing) timed.push({ event, timing });
      else refuse(event, 'Its dates cannot be read');
    }
  }

  // An event that holds another comes before it, and of two alike the all-day one.
  const sortKey = ({ startDate, endDate, time = '' }: Timing): string =>
    `${startDate} ${99999999 - Number(endDate.replaceAll('-', ''))} ${time}`;
  const sorted = timed
    .map((entry) => ({ ...entry, key: sortKey(entry.timing) }))
    .sort((a, b) => Number(a.key > b.key) - Number(a.key < b.key));
  let coveredTo = '';
  for (const [index, { event, timing }] of sorted.entries()) {
    yield (1 + index / sorted.length) / 2;
    const { startDate, endDate, short } = timing;
    const own = textIn(event, 'uid').endsWith(UID_ENDING);
    const leftOut = own ? undefined : short ? 'One day' : endDate <= coveredTo ? 'Inside another trip' : undefined;
    const place = placeOf(event);
    const fields = checkIncoming({
      title: textIn(event, 'summary') || locationOf(event),
      startDate,
      endDate,
      place,
      [own ? 'description' : 'notes']: descriptionOf(event),
    });
    const trip =
      typeof fields === 'string' ? void refuse(event, fields) : { fields, identity: identityOf(fields), leftOut };
    if (trip) reading.trips.push(trip);
    if (trip && endDate > coveredTo) coveredTo = endDate;
    if (!own) reading.events.push({ startDate, endDate, line: lineOf(event, timing), trip });
  }
  return reading;
}
