import { useState } from 'react';
import { Button } from '@/components/kit/Button';
import { RuledRows } from '@/components/kit/RuledRows';
import { TripRow } from '@/components/parts/trip/TripRow';
import type { Day } from '@/lib/rules/dates/day';
import type { TripSummary } from '@/lib/rules/trips/summary';

const STEP = 10;

/** The trips of one day or one spot, some at a time: a commuter's spot can hold hundreds. */
export function FewTrips({ trips, ...row }: { trips: TripSummary[]; testID: string; planOn?: Day }) {
  const [shown, setShown] = useState(STEP);
  return (
    <RuledRows>
      {trips.slice(0, shown).map((trip) => (
        <TripRow key={trip.id} trip={trip} {...row} />
      ))}
      {trips.length > shown && (
        <Button kind="link" label={`Show more (${trips.length - shown} left)`} onPress={() => setShown(shown * 2)} />
      )}
    </RuledRows>
  );
}
