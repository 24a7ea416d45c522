import { useState } from 'react';
import { StyleSheet, Text } from 'react-native';
import { AddressSheet } from '@/components/address/AddressSheet';
import { Chip, ChipRow } from '@/components/Chip';
import { useField } from '@/components/editor/useField';
import { Field, inputSurface } from '@/components/Field';
import { ChevronRight, MapPin, Search, X } from '@/components/icons';
import { Tappable } from '@/components/Tappable';
import { color, space } from '@/constants/theme';
import { type } from '@/constants/typeScale';
import { addressExtras } from '@/lib/rules/trips/summary';

export function AddressField() {
  const { value: place, onChange, error, anchor } = useField('place');
  const [query, setQuery] = useState<string | null>(null);
  const written = place && [place.label, ...addressExtras(place)].join(', ');
  return (
    <Field ref={anchor} label="Address" aside={place?.lat === null ? 'Not on the map' : undefined} error={error}>
      <Tappable
        aria-label="Address"
        accessibilityHint={written ?? undefined}
        onPress={() => setQuery('')}
        style={[inputSurface, styles.row]}
      >
        <MapPin size={18} color={color.muted} />
        <Text style={[type.body, styles.words, !place && styles.unset]}>{written ?? 'Search or type a place'}</Text>
        <ChevronRight size={18} color={color.muted} />
      </Tappable>
      {place && (
        <ChipRow>
          {place.lat === null && <Chip icon={Search} label="Find on map" onPress={() => setQuery(written)} />}
          <Chip icon={X} label="Remove place" onPress={() => onChange(null)} />
        </ChipRow>
      )}
      {query !== null && (
        <AddressSheet
          firstQuery={query}
          present={place}
          onClose={() => setQuery(null)}
          onChoose={(chosen) => {
            onChange(chosen);
            setQuery(null);
          }}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: { flex: 1 },
  unset: { color: color.muted },
});
