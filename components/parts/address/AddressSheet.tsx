import { type ReactNode, useState } from 'react';
import { StyleSheet, Text } from 'react-native';
import { Button } from '@/components/kit/Button';
import { confirmDiscard } from '@/components/kit/dialogs';
import { Pencil } from '@/components/kit/icons';
import { FormScroll } from '@/components/kit/keyboard';
import { SearchBox } from '@/components/kit/SearchBox';
import { Sheet } from '@/components/kit/Sheet';
import { ManualAddress } from '@/components/parts/address/ManualAddress';
import { OwnPlaces } from '@/components/parts/address/OwnPlaces';
import { PlaceResults } from '@/components/parts/address/PlaceResults';
import { space } from '@/constants/theme';
import { type } from '@/constants/typeScale';
import { geocoder } from '@/lib/device/places/geocoder';
import { type AddressWork, chosenPlace, hasTypedWords, toManualEntry } from '@/lib/rules/places/addressWork';
import type { Place } from '@/lib/rules/trips/schema';

type Props = {
  first: AddressWork;
  /** Told of every change, for the draft. */
  onWork?: (work: AddressWork) => void;
  onFinish: (chosen?: Place) => void;
  /** The trip whose stop this is. Its own places, and then those of other trips, come before the results. */
  stopOf?: string;
  /** Shown above the results, and above manual entry. */
  children?: ReactNode;
};

/** Address Search and manual entry, each one tap from the other. */
export function AddressSheet({ first, onWork, onFinish, stopOf, children }: Props) {
  const [work, setWork] = useState(first);
  const change = (next: AddressWork): void => {
    setWork(next);
    onWork?.(next);
  };
  const close = async (): Promise<void> => {
    if (!hasTypedWords(work) || (await confirmDiscard('Discard this address?'))) onFinish();
  };

  return (
    <Sheet title="Where is it?" onClose={close}>
      <FormScroll contentContainerStyle={styles.content}>
        {work.step === 'manual' ? (
          <>
            {children}
            <ManualAddress work={work} onWork={change} onChoose={onFinish} />
          </>
        ) : (
          <>
            <SearchBox
              autoFocus
              label="Search address"
              value={work.query}
              onChange={(query) => change({ ...work, query })}
            />
            <Button icon={Pencil} label="Enter address manually" onPress={() => change(toManualEntry(work))} />
            {work.step === 'pin' && <Text style={type.caption}>Pick a place for the pin. What you typed stays.</Text>}
            {children}
            {stopOf && <OwnPlaces work={work} firstFrom={stopOf} onChoose={onFinish} />}
            <PlaceResults query={work.query} onChoose={(found) => onFinish(chosenPlace(work, found))} />
            {!stopOf && <OwnPlaces work={work} onChoose={onFinish} />}
            <Text style={type.hint}>{`Coordinates or a maps link work offline too. ${geocoder.about}`}</Text>
          </>
        )}
      </FormScroll>
    </Sheet>
  );
}

const styles = StyleSheet.create({ content: { gap: space.md, padding: space.lg, paddingTop: space.xs } });
