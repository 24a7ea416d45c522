import { type ComponentProps, useState } from 'react';
import { Button } from '@/components/kit/Button';
import { RuledRows } from '@/components/kit/RuledRows';
import { TripRow } from '@/components/parts/trip/TripRow';
import type { Day } from '@/lib/rules/dates/day';
import type { TripSummary } from '@/lib/rules/trips/summary';

export type RowExtras = Pick<ComponentProps<typeof TripRow>, 'onOpen' | 'children'>;

type Props = { trips: TripSummary[]; testID: string; planOn?: Day; extrasOf?: (trip: TripSummary) => RowExtras };

const STEP = 10;

/** The trips of one day or one spot, some at a time: a commuter's spot can hold hundreds. */
export function FewTrips({ trips, extrasOf, ...row }: Props) {
  const [shown, setShown] = useState(STEP);
  return (
    <RuledRows>
      {trips.slice(0, shown).map((trip) => (
        <TripRow key={trip.id} trip={trip} {...row} {...extrasOf?.(trip)} />
      ))}
      {trips.length > shown && (
        <Button kind="link" label={`Show more (${trips.length - shown} left)`} onPress={() => setShown(shown * 2)} />
      )}
    </RuledRows>
  );
}
