import { Text } from 'react-native';
import { Button } from '@/components/kit/Button';
import { MapPin } from '@/components/kit/icons';
import { Notice } from '@/components/kit/Notice';
import { OptionRow } from '@/components/kit/OptionRow';
import { Card, Section } from '@/components/kit/Section';
import { type } from '@/constants/typeScale';
import { usePlaceSearch } from '@/hooks/usePlaceSearch';
import { addressExtras } from '@/lib/rules/places/address';
import type { PlaceResult } from '@/lib/rules/places/describe';
import type { Place } from '@/lib/rules/trips/schema';

type Props = { query: string; onChoose: (place: Place) => void };

/** What the geocoder says of a query, and where it cannot answer, the towns from the app's own list. */
export function PlaceResults({ query, onChoose }: Props) {
  const { state, allow } = usePlaceSearch(query);
  const rowOf = (result: PlaceResult, index: number) => {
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
  };

  if (state.kind === 'unavailable' || state.kind === 'needsPermission') {
    const { towns = [] } = state;
    return (
      <>
        {state.kind === 'unavailable' ? (
          <Notice error message="Search unavailable — enter address manually" />
        ) : (
          <Notice message="Android only looks up addresses for apps that have location access. Trip Journal never reads your position.">
            <Button label="Allow address search" onPress={allow} />
          </Notice>
        )}
        {towns.length > 0 && (
          <Section flush ruled title="Towns known offline">
            {towns.map(rowOf)}
          </Section>
        )}
      </>
    );
  }
  if (state.kind === 'refused') return <Notice message={state.reason} />;
  if (state.kind === 'searching') return <Text style={type.caption}>Searching…</Text>;
  if (state.kind !== 'found') return null;
  if (state.results.length === 0) return <Notice message="No places found" />;
  return (
    <Card flush ruled>
      {state.results.map(rowOf)}
    </Card>
  );
}
