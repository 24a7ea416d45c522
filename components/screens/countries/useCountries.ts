import { useMemo } from 'react';
import { useTrips } from '@/hooks/useTrips';
import { useClock } from '@/lib/device/clock';
import { useJournal } from '@/lib/journal/store';
import { countTrips } from '@/lib/rules/totals/count';
import { spanOfPeriod } from '@/lib/rules/totals/periods';
import type { CountryCount } from '@/lib/rules/totals/visits';
import type { TripSummary } from '@/lib/rules/trips/summary';

export type Travels = { countries: CountryCount[]; begun: TripSummary[]; nights: number };

/** A period's countries. There is no answer until the whole journal is read, since the figures would be short. */
export function useCountries(period: string): Travels | undefined {
  const journal = useTrips();
  const complete = useJournal(({ loaded }) => loaded === 'all');
  const today = useClock((clock) => clock.today);
  return useMemo(() => {
    if (!complete) return undefined;
    const { byCountry, trips, nights } = countTrips(journal, today, { period: spanOfPeriod(period, today) });
    return { countries: byCountry(), begun: trips.filter((trip) => trip.startDate <= today), nights };
  }, [complete, journal, today, period]);
}
