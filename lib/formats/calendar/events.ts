import ICAL from 'ical.js';
import { type Day, DAY_MS, dayOf, isDay } from '@/lib/rules/dates/day';
import { timeInZone } from '@/lib/rules/dates/format';
import type { Span } from '@/lib/rules/trips/status';

/** A component as ical.js parses it: its name, its properties and the components inside it. */
export type Component = [
  name: string,
  properties: [name: string, parameters: object, type: string, value: unknown][],
  inner: Component[],
];

export const valueIn = ([, properties]: Component, name: string): unknown =>
  properties.find((property) => property[0] === name)?.[3];
export const textIn = (component: Component, name: string): string => String(valueIn(component, name) ?? '');

/** `time` is when a timed event starts, with its zone if that had to be chosen. A `short` event lasts a day or less. */
export type Timing = Span & { time?: string; short: boolean };

/** Some programs leave out VALUE=DATE, and ical.js then gives a date with an empty time. */
const isTimed = (moment: string): boolean => /T\d\d:\d\d/.test(moment);

/** The moment's own clock reading, as if that were UTC. */
const clockOf = (moment: string): number =>
  Date.parse(`${moment.slice(0, 10)}T${isTimed(moment) ? moment.slice(11, 16) : '00:00'}:00Z`);

function local(clock: number, zone: string | undefined): { day: Day; time: string } {
  const { day, hour, minute } = timeInZone(new Date(clock), zone);
  return { day, time: [hour, minute].map((part) => String(part).padStart(2, '0')).join(':') };
}

/** When an event is, in its own local time. Only one that is given in UTC is moved, into `zone`. Null if it cannot be read. */
export function timingOf(event: Component, zone: string | undefined): Timing | null {
  const [start, duration] = [textIn(event, 'dtstart'), textIn(event, 'duration')];
  const end = textIn(event, 'dtend') || start;
  if (![start, end].every((moment) => isDay(moment.slice(0, 10)))) return null;
  const lasts =
    /^\+?P[\dTWDHMS]{2,16}$/.test(duration) && end === start
      ? ICAL.Duration.fromString(duration).toSeconds() * 1000
      : 0;
  const [from, to] = [clockOf(start), clockOf(end) + lasts];
  if (Number.isNaN(new Date(to - from).getTime())) return null;

  const short = to - from <= DAY_MS;
  if (!isTimed(start))
    return { startDate: start.slice(0, 10), endDate: dayOf(new Date(to === from ? to : to - 1)), short };
  const first = local(from, start.endsWith('Z') ? zone : 'UTC');
  const last = local(to, end.endsWith('Z') ? zone : 'UTC').day;
  const time = start.endsWith('Z') ? `${first.time} (${zone ?? 'device time'})` : first.time;
  return { startDate: first.day, endDate: short ? first.day : last, time, short };
}
