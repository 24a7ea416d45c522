import isEqual from 'fast-deep-equal';
import { formatDay } from '@/lib/rules/dates/format';
import {
  agreeOn,
  DATE_FIELDS,
  FIELD_LABELS,
  FIELD_NAMES,
  type FieldName,
  MONEY_FIELDS,
  pick,
} from '@/lib/rules/trips/merge';
import type { Trip, TripDay, TripFields } from '@/lib/rules/trips/schema';

/** A trip and some of its days at one moment. States that are compared list the same dates in the same order. */
export type TripState = { trip: Trip; days: TripDay[] };

export type Reverted = { fields: Partial<TripFields>; days: TripDay[]; editedSince: string[] };

const JOINT: [label: string, names: FieldName[]][] = [
  ['Dates', [...DATE_FIELDS, 'rough']],
  ['Budget', MONEY_FIELDS],
];

/** Each is taken back as a whole or not at all, so that an end never precedes its start. */
const FIELD_GROUPS = [
  ...JOINT,
  ...FIELD_NAMES.filter((name) => !JOINT.some(([, names]) => names.includes(name))).map(
    (name): (typeof JOINT)[number] => [FIELD_LABELS[name], [name]],
  ),
];

const PART_LABELS = { plan: 'Plan', diary: 'Diary', stops: 'Stops' } as const;
const PARTS = Object.keys(PART_LABELS) as (keyof typeof PART_LABELS)[];

/** What takes back the edit from `before` to `after`, in a trip as it is `now`, and the names of what it leaves alone. */
export function revert(before: TripState, after: TripState, now: TripState, locale: string): Reverted {
  const fields: Partial<TripFields> = {};
  const editedSince: string[] = [];
  for (const [label, names] of FIELD_GROUPS) {
    const isAsAfter = ({ trip }: TripState): boolean => names.every((name) => agreeOn(name, trip, after.trip));
    if (isAsAfter(before)) continue;
    if (isAsAfter(now)) Object.assign(fields, pick(before.trip, names));
    else editedSince.push(label);
  }

  // Once the trip has moved or has gained or lost a day, a date may hold another day's text, even in the very same words.
  const inPlace = DATE_FIELDS.every((name) => agreeOn(name, now.trip, after.trip));
  const days = now.days.map((day, index) => {
    const [was, became] = [before.days[index], after.days[index]];
    const changed = PARTS.filter((part) => !isEqual(was[part], became[part]));
    const edited = changed.filter((part) => !inPlace || !isEqual(day[part], became[part]));
    editedSince.push(...edited.map((part) => `${PART_LABELS[part]} for ${formatDay(day.date, locale, 'noYear')}`));
    return { ...day, ...pick(was, changed), ...pick(day, edited) };
  });
  return { fields, days, editedSince };
}
