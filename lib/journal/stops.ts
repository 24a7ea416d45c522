import isEqual from 'fast-deep-equal';
import { readDaysOn } from '@/lib/db/dayRows';
import { commit, type Undo } from '@/lib/journal/commit';
import { editTrip } from '@/lib/journal/editTrip';
import { requireTrip } from '@/lib/journal/requireTrip';
import type { Day } from '@/lib/rules/dates/day';
import { asGuests, withoutStopAt, withStopAt, withStopMoved } from '@/lib/rules/stops/lists';
import { placeRules, type Stop, type TripDay } from '@/lib/rules/trips/schema';

/** A stop as a screen shows it. */
export type ShownStop = { tripId: string; date: Day; index: number; stop: Stop };

/** Gives some days new stops. `edit` gets the days, and returns their lists in the same order. */
function editStops(tripId: string, dates: Day[], edit: (days: TripDay[]) => Stop[][]): Promise<Undo> {
  return commit(async (change) => {
    const [trip, before] = [await requireTrip(change.sql, tripId), await readDaysOn(change.sql, tripId, dates)];
    const days = edit(before).map((stops, index) => ({ ...before[index], stops }));
    return editTrip(change, trip, { days, indivisible: days.length > 1 });
  });
}

/** A day's stops, as long as the shown one is still in its place among them. */
function stopsAround({ index, stop }: ShownStop, { stops }: TripDay): Stop[] {
  if (!isEqual(stops[index], stop)) throw new Error('This stop has changed meanwhile');
  return stops;
}

function checked({ place, overnight }: Stop): Stop {
  const { data, error } = placeRules.safeParse(place);
  if (error) throw new Error(error.issues[0].message);
  return { place: data, overnight };
}

export function addStop(tripId: string, date: Day, stop: Stop): Promise<Undo> {
  return editStops(tripId, [date], ([{ stops }]) => [withStopAt(stops, stops.length, checked(stop))]);
}

export function changeStop(shown: ShownStop, changed: Partial<Stop>): Promise<Undo> {
  const { tripId, date, index, stop } = shown;
  return editStops(tripId, [date], ([day]) => [
    withStopAt(stopsAround(shown, day), index, checked({ ...stop, ...changed })),
  ]);
}

export function reorderStop(shown: ShownStop, to: number): Promise<Undo> {
  return editStops(shown.tripId, [shown.date], ([day]) => [withStopMoved(stopsAround(shown, day), shown.index, to)]);
}

export function removeStop(shown: ShownStop): Promise<Undo> {
  return editStops(shown.tripId, [shown.date], ([day]) => [withoutStopAt(stopsAround(shown, day), shown.index)]);
}

/** Makes a stop the last of another day, whose bed stays. */
export function sendStop(shown: ShownStop, to: Day): Promise<Undo> {
  return editStops(shown.tripId, [shown.date, to], ([day, other]) => [
    withoutStopAt(stopsAround(shown, day), shown.index),
    [...other.stops, ...asGuests([shown.stop], other.stops)],
  ]);
}
