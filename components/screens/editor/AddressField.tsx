import { useEffect, useEffectEvent } from 'react';
import { StyleSheet, Text } from 'react-native';
import { Chip, ChipRow } from '@/components/kit/Chip';
import { Field, inputSurface } from '@/components/kit/Field';
import { ChevronRight, MapPin, Search, X } from '@/components/kit/icons';
import { Tappable } from '@/components/kit/Tappable';
import { AddressSheet } from '@/components/parts/address/AddressSheet';
import { useField } from '@/components/screens/editor/useField';
import { showOverlay } from '@/components/shell/overlays';
import { color, space } from '@/constants/theme';
import { type } from '@/constants/typeScale';
import { fullAddress } from '@/lib/rules/places/address';
import { type AddressWork, beginAddress, toPinSearch, withoutPin } from '@/lib/rules/places/addressWork';
import type { Place } from '@/lib/rules/trips/schema';

export function AddressField() {
  const { value: place, onChange, error, anchor } = useField('place');
  const work = useField('addressWork');
  const written = place && fullAddress(place);

  const open = (first: AddressWork): void => {
    const finish = (chosen?: Place): void => {
      if (chosen) onChange(chosen);
      work.onChange(null);
      close();
    };
    const close = showOverlay(() => <AddressSheet first={first} onWork={work.onChange} onFinish={finish} />);
  };
  const resumeDraft = useEffectEvent(() => work.value && open(work.value));
  useEffect(() => void resumeDraft(), []);

  return (
    <Field
      ref={anchor}
      label="Address"
      aside={place ? (place.lat === null ? 'Not on the map' : 'On the map') : undefined}
      error={error}
    >
      <Tappable
        aria-label="Address"
        accessibilityHint={written ?? undefined}
        onPress={() => open(beginAddress(place))}
        style={[inputSurface, styles.row]}
      >
        <MapPin size={18} color={color.muted} />
        <Text style={[type.body, styles.words, !place && styles.unset]}>{written ?? 'Search or type a place'}</Text>
        <ChevronRight size={18} color={color.muted} />
      </Tappable>
      {place && (
        <ChipRow>
          {place.lat === null ? (
            <Chip icon={Search} label="Find on map" onPress={() => open(toPinSearch(beginAddress(place)))} />
          ) : (
            <Chip icon={X} label="Remove pin" onPress={() => onChange(withoutPin(place))} />
          )}
          <Chip icon={X} label="Remove place" onPress={() => onChange(null)} />
        </ChipRow>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: { flex: 1 },
  unset: { color: color.muted },
});
