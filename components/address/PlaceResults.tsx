import { useState } from 'react';
import { Text } from 'react-native';
import { Button } from '@/components/Button';
import { HistoryIcon, MapPin } from '@/components/icons';
import { Notice } from '@/components/Notice';
import { OptionRow } from '@/components/OptionRow';
import { Card, Section } from '@/components/Section';
import { type } from '@/constants/typeScale';
import { usePlaceSearch } from '@/hooks/usePlaceSearch';
import { loadTrip } from '@/lib/journal/actions';
import { useJournal } from '@/lib/journal/store';
import { reasonOf } from '@/lib/rules/text/plain';
import { type Place, placeRules } from '@/lib/rules/trips/schema';
import { suggestPlaces } from '@/lib/rules/trips/suggestions';
import { addressExtras } from '@/lib/rules/trips/summary';

type Props = { query: string; onChoose: (place: Place) => void };

/** What the geocoder says of a query. */
export function PlaceResults({ query, onChoose }: Props) {
  const { state, allow } = usePlaceSearch(query);
  if (state.kind === 'unavailable') return <Notice error message="Search unavailable — enter address manually" />;
  if (state.kind === 'needsPermission') {
    return (
      <Notice message="Android only looks up addresses for apps that have location access. Trip Journal never reads your position.">
        <Button label="Allow address search" onPress={allow} />
      </Notice>
    );
  }
  if (state.kind === 'searching') return <Text style={type.caption}>Searching…</Text>;
  if (state.kind !== 'found') return null;
  if (state.results.length === 0) return <Notice message="No places found" />;
  return (
    <Card flush>
      {state.results.map((result, index) => {
        const place = { ...result, source: 'geocoded' } as const;
        return (
          <OptionRow
            key={index}
            testID="place-result"
            icon={MapPin}
            label={place.label}
            hint={addressExtras(place).join(', ')}
            onPress={() => onChoose(place)}
          />
        );
      })}
    </Card>
  );
}

/** Places from the user's own trips, which need no network. */
export function OwnPlaces({ query, onChoose }: Props) {
  const trips = suggestPlaces(
    useJournal((journal) => journal.trips),
    query,
  );
  const [error, setError] = useState<string>();
  if (trips.length === 0) return null;
  const choose = (id: string): Promise<void> =>
    loadTrip(id)
      .then((trip) => onChoose(placeRules.parse(trip?.place)))
      .catch((failure) => setError(reasonOf(failure)));
  return (
    <>
      <Section flush title="From your trips">
        {trips.map(({ id, where, title }) => (
          <OptionRow
            key={id}
            testID="own-place"
            icon={HistoryIcon}
            label={where}
            hint={title}
            onPress={() => choose(id)}
          />
        ))}
      </Section>
      {error && <Notice error message={error} />}
    </>
  );
}
