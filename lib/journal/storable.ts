// What the commit's writers check, so that the journal only ever holds what a backup can.
import { LIMITS, TOO_MANY_STOPS } from '@/constants/limits';
import { useRegion } from '@/lib/device/region';
import { isDay } from '@/lib/rules/dates/day';
import { formatDay } from '@/lib/rules/dates/format';
import { DAY_PARTS } from '@/lib/rules/days/days';
import { overLimit } from '@/lib/rules/text/plain';
import type { Trip, TripDay } from '@/lib/rules/trips/schema';
import { spansWholeMonths } from '@/lib/rules/trips/status';

function requireFit(name: string, text: string, limit: number): void {
  const excess = overLimit(text, limit);
  if (excess) throw new Error(`${name} would be too long. ${excess}`);
}

/** Throws an error that names what is past its limit. A rough trip that was given exact dates is rough no more. */
export function storable<T extends Trip>(trip: T, days: TripDay[]): T {
  requireFit('The notes', trip.notes, LIMITS.notes);
  for (const day of days) {
    if (!isDay(day.date)) throw new Error('A day would fall outside the years 1000 to 9999');
    if (day.stops.length > LIMITS.stops) throw new Error(TOO_MANY_STOPS);
    const date = formatDay(day.date, useRegion.getState().locale, 'medium');
    for (const part of DAY_PARTS) requireFit(`The ${part} for ${date}`, day[part], LIMITS.dayText);
  }
  return { ...trip, rough: trip.rough && spansWholeMonths(trip) };
}
