import { useMemo } from 'react';
import { PinMap } from '@/components/parts/map/PinMap';
import { useClock } from '@/lib/device/clock';
import { pinsOf } from '@/lib/rules/map/layout';
import type { TripSummary } from '@/lib/rules/trips/summary';

/** The small map of one trip, or nothing if it has no pin. */
export function TripMap({ trip }: { trip: TripSummary }) {
  const today = useClock((clock) => clock.today);
  const pins = useMemo(() => pinsOf([trip], today), [trip, today]);
  return pins.length > 0 && <PinMap pins={pins} />;
}
