import { useState } from 'react';
import { StyleSheet, Text } from 'react-native';
import { ManualAddress, type TypedAddress } from '@/components/address/ManualAddress';
import { OwnPlaces, PlaceResults } from '@/components/address/PlaceResults';
import { Button } from '@/components/Button';
import { FormScroll } from '@/components/FormScroll';
import { Pencil } from '@/components/icons';
import { SearchBox } from '@/components/SearchBox';
import { Sheet } from '@/components/Sheet';
import { confirmDiscard, useDialog } from '@/components/shell/useDialog';
import { space } from '@/constants/theme';
import { type } from '@/constants/typeScale';
import { geocoder } from '@/lib/device/places/geocoder';
import type { Place } from '@/lib/rules/trips/schema';

type Props = { firstQuery: string; present: Place | null; onChoose: (place: Place) => void; onClose: () => void };

/** Address Search, with manual entry one tap away. */
export function AddressSheet({ firstQuery, present, onChoose, onClose }: Props) {
  const [query, setQuery] = useState(firstQuery);
  const [manual, setManual] = useState<{ typed: TypedAddress; edited: boolean }>();
  const [dialog, dialogs] = useDialog();

  const enterManually = (): void => {
    const from = query === firstQuery ? present : null;
    setManual({
      typed: { label: from?.label ?? query, city: from?.city ?? '', country: from?.country ?? '' },
      edited: false,
    });
  };
  const close = async (): Promise<void> => {
    if (!manual?.edited || (await confirmDiscard(dialogs, 'Discard this address?'))) onClose();
  };

  return (
    <Sheet title="Where is it?" onClose={close}>
      <FormScroll contentContainerStyle={styles.content}>
        {manual ? (
          <ManualAddress
            typed={manual.typed}
            onType={(typed) => setManual({ typed, edited: true })}
            onChoose={onChoose}
          />
        ) : (
          <>
            <SearchBox autoFocus label="Search address" value={query} onChange={setQuery} />
            <Button icon={Pencil} label="Enter address manually" onPress={enterManually} />
            <PlaceResults query={query} onChoose={onChoose} />
            <OwnPlaces query={query} onChoose={onChoose} />
            <Text style={type.hint}>{geocoder.about}</Text>
          </>
        )}
      </FormScroll>
      {dialog}
    </Sheet>
  );
}

const styles = StyleSheet.create({ content: { gap: space.md, padding: space.lg, paddingTop: space.xs } });
