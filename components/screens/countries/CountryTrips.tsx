import { InnerPage } from '@/components/kit/Page';
import { FiguresCard } from '@/components/kit/FiguresCard';
import { TripRow } from '@/components/parts/trip/TripRow';
import { CardList } from '@/components/screens/countries/CardList';
import { useCountries } from '@/components/screens/countries/useCountries';
import { counted, grouped } from '@/lib/rules/text/plain';
import { ALL_TIME } from '@/lib/rules/totals/periods';

/** The trips behind a row of Countries. */
export function CountryTrips({ country, period = ALL_TIME }: { country: string; period?: string }) {
  const travels = useCountries(period);
  const { trips = [], days = 0, nights = 0 } = travels?.countries.find((count) => count.country === country) ?? {};
  const figures = [
    { label: 'Days', value: grouped(days) },
    { label: 'Nights', value: grouped(nights) },
  ];
  return (
    <InnerPage title={country}>
      {travels && (
        <CardList
          items={trips}
          keyOf={(trip) => trip.id}
          rowOf={(trip) => <TripRow trip={trip} />}
          header={<FiguresCard label={period} value={counted(trips.length, 'trip')} figures={figures} />}
        />
      )}
    </InnerPage>
  );
}
