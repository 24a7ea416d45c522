import ICAL from 'ical.js';
import { routeInWords } from '@/lib/formats/readable/route';
import { isDay, shiftDays } from '@/lib/rules/dates/day';
import { fullAddress } from '@/lib/rules/places/address';
import type { WholeTrip } from '@/lib/rules/trips/schema';
import { nightsOf } from '@/lib/rules/trips/status';

/** Ends each UID, so that an event is known as this app's even after a calendar has written it out again. */
export const UID_ENDING = '@offline-trip-journal';

export const PLACE_PARTS = ['label', 'street', 'city', 'region', 'country', 'countryCode'] as const;

export const propertyFor = (part: string): string => `x-trip-${part.toLowerCase()}`;

const text = (name: string, value?: string | null) =>
  value ? [[name, {}, 'text', value.replace(/\r\n?/g, '\n')]] : [];

function eventOf(trip: WholeTrip, now: string) {
  const { place } = trip;
  const route = routeInWords(trip);
  const after = shiftDays(trip.endDate, 1);
  const properties = [
    ...text('uid', trip.id + UID_ENDING),
    ['dtstamp', {}, 'date-time', `${now.slice(0, 19)}Z`],
    ['dtstart', {}, 'date', trip.startDate],
    isDay(after) ? ['dtend', {}, 'date', after] : ['duration', {}, 'duration', `P${nightsOf(trip) + 1}D`],
    ...text('summary', trip.title),
    // A calendar shows only the description, so the route goes there, and is named apart so that Import can take it off.
    ...text('description', [trip.description, route].filter(Boolean).join('\n\n')),
    ...text(propertyFor('route'), route),
    ...text('location', place && fullAddress(place)),
    ...(place && place.lat !== null ? [['geo', {}, 'float', [place.lat, place.lon]]] : []),
    ...PLACE_PARTS.flatMap((part) => text(propertyFor(part), place?.[part])),
  ];
  return ['vevent', properties, []];
}

/** An all-day event a trip, with its route but no notes, days or budget. */
export function writeCalendar(trips: WholeTrip[], now: string): string[] {
  const head = [...text('version', '2.0'), ...text('prodid', '-//Offline Trip Journal//EN')];
  return [ICAL.stringify(['vcalendar', head, trips.map((trip) => eventOf(trip, now))])];
}
