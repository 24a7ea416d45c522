import { PlaceLine } from '@/components/parts/stops/StopRows';
import type { Day } from '@/lib/rules/dates/day';
import { bedOn, type ShownTrip, stopsOf } from '@/lib/rules/stops/route';

/** Where a night is spent, on a trip that has stops. Any other has only its address, which Overview shows already. */
export function BedOfNight({ trip, date, label }: { trip: ShownTrip; date: Day; label: string }) {
  const bed = stopsOf(trip).length > 0 && bedOn(trip, date);
  return bed ? <PlaceLine testID="bed-row" place={bed} night={label} /> : null;
}
