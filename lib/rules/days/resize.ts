// "Insert a day" and "Remove this day". Plans and stops move with them. Diaries and photos belong to their dates.
import { type Day, isDay, shiftDays } from '@/lib/rules/dates/day';
import { addedAfter, blankDay } from '@/lib/rules/days/days';
import { latestOfEach, type MovedDays, shiftAll } from '@/lib/rules/days/moves';
import { asGuests } from '@/lib/rules/stops/lists';
import type { Trip, WholeTrip } from '@/lib/rules/trips/schema';
import { covers } from '@/lib/rules/trips/status';

export type DayChoices = { insert: boolean; remove: boolean };

/** Neither may leave a diary or a photo with another day's plan. `lastDiary` is the date of the last that is saved. */
export function choicesOn(trip: Trip, date: Day, lastDiary: Day | null): DayChoices {
  const photoDates = trip.photos.flatMap((photo) => (photo.date && covers(trip, photo.date) ? photo.date : []));
  const lastLived = [lastDiary ?? '', ...photoDates].sort().pop() ?? '';
  return {
    insert: covers(trip, date) && lastLived <= date && isDay(shiftDays(trip.endDate, 1)),
    remove: covers(trip, date) && lastLived < date && trip.startDate < trip.endDate,
  };
}

type Resized = MovedDays & { fields: { endDate: Day } };

export function withDayAfter(trip: WholeTrip, date: Day): Resized {
  return { ...shiftAll(trip.days, 1, shiftDays(date, 1)), fields: { endDate: shiftDays(trip.endDate, 1) } };
}

/** The day that another joins when it is removed. */
export const joinedBy = (trip: Trip, date: Day): Day => shiftDays(date, date === trip.startDate ? 1 : -1);

/** The day's plan and stops join the day before it, or the one after for the first. The bed of that other day stays. */
export function withoutDay(trip: WholeTrip, date: Day): Resized {
  const isFirst = date === trip.startDate;
  const [earlier, later] = (isFirst ? [0, 1] : [-1, 0])
    .map((offset) => shiftDays(date, offset))
    .map((on) => trip.days.find((day) => day.date === on) ?? blankDay(on));
  const stops = isFirst
    ? [...asGuests(earlier.stops, later.stops), ...later.stops]
    : [...earlier.stops, ...asGuests(later.stops, earlier.stops)];
  const joined = { ...earlier, plan: addedAfter(earlier.plan, later.plan), stops };
  const { days, move } = shiftAll(trip.days, -1, later.date);
  return { days: latestOfEach([...days, joined]), move, fields: { endDate: shiftDays(trip.endDate, -1) } };
}
