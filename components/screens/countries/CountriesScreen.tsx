import { useState } from 'react';
import { Text } from 'react-native';
import { InnerPage } from '@/components/kit/Page';
import { FiguresCard } from '@/components/kit/FiguresCard';
import { CardList } from '@/components/screens/countries/CardList';
import { CountryRow } from '@/components/screens/countries/CountryRow';
import { PeriodChoice } from '@/components/screens/countries/PeriodChoice';
import { type Travels, useCountries } from '@/components/screens/countries/useCountries';
import { type } from '@/constants/typeScale';
import { counted, grouped } from '@/lib/rules/text/plain';
import { ALL_TIME } from '@/lib/rules/totals/periods';
import { countriesOf } from '@/lib/rules/trips/summary';

function Summary({ countries, begun, nights }: Travels) {
  const unplaced = begun.filter((trip) => !trip.country && countriesOf(trip).length === 0).length;
  const adrift = countries.reduce((left, count) => left - count.nights, nights);
  return (
    <>
      <FiguresCard
        testID="countries-summary"
        label="Countries visited"
        value={grouped(countries.length)}
        figures={[
          { label: 'Trips', value: grouped(begun.length) },
          { label: 'Nights away', value: grouped(nights) },
        ]}
      />
      {unplaced > 0 && <Text style={type.caption}>{`${counted(unplaced, 'trip has', 'trips have')} no country.`}</Text>}
      {adrift > 0 && (
        <Text style={type.caption}>{`The rows leave out ${counted(adrift, 'night')} in no known country.`}</Text>
      )}
      {begun.length === 0 && <Text style={type.caption}>No trips in this period. Choose another above.</Text>}
    </>
  );
}

/** Where the user has been, and for how long. */
export function CountriesScreen() {
  const [period, setPeriod] = useState(ALL_TIME);
  const travels = useCountries(period);
  return (
    <InnerPage title="Countries">
      <PeriodChoice chosen={period} onChoose={setPeriod} />
      {travels && (
        <CardList
          key={period}
          items={travels.countries}
          keyOf={(count) => count.country}
          rowOf={(count) => <CountryRow count={count} most={travels.countries[0].days} period={period} />}
          header={<Summary {...travels} />}
        />
      )}
    </InnerPage>
  );
}
