import { useMemo } from 'react';
import { PinMap } from '@/components/parts/map/PinMap';
import { useClock } from '@/lib/device/clock';
import { pinsOf, routeThrough } from '@/lib/rules/map/pins';
import type { TripSummary } from '@/lib/rules/trips/summary';

/** The small map of one trip, with its pins joined in order, or nothing if it has no pin. */
export function TripMap({ trip }: { trip: TripSummary }) {
  const today = useClock((clock) => clock.today);
  const pins = useMemo(() => pinsOf([trip], today), [trip, today]);
  const route = useMemo(() => (pins.length > 1 ? routeThrough(trip, pins) : undefined), [trip, pins]);
  return pins.length > 0 && <PinMap pins={pins} route={route} />;
}
