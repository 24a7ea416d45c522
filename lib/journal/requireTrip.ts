import { readDays, readDaysOn } from '@/lib/db/dayRows';
import type { Sql } from '@/lib/db/sql';
import { readTrip } from '@/lib/db/tripRows';
import type { TextTarget } from '@/lib/rules/days/days';
import type { Trip, WholeTrip } from '@/lib/rules/trips/schema';

export class TripGone extends Error {
  message = 'This trip has been deleted';
}

export async function requireTrip(sql: Sql, id: string): Promise<Trip> {
  const trip = await readTrip(sql, id);
  if (!trip) throw new TripGone();
  return trip;
}

export async function withDays(sql: Sql, trip: Trip): Promise<WholeTrip> {
  return { ...trip, days: await readDays(sql, trip.id) };
}

/** One of a trip's long texts, as it is saved. */
export async function readSavedText(sql: Sql, trip: Trip, target: TextTarget): Promise<string> {
  return target.kind === 'note' ? trip.notes : (await readDaysOn(sql, trip.id, [target.date]))[0][target.kind];
}
