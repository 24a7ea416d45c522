import { type ReactNode, useState } from 'react';
import { StyleSheet, Text } from 'react-native';
import { Button } from '@/components/kit/Button';
import { ask, confirmDiscard } from '@/components/kit/dialogs';
import { MapPin, Pencil } from '@/components/kit/icons';
import { FormScroll } from '@/components/kit/keyboard';
import { SearchBox } from '@/components/kit/SearchBox';
import { Sheet } from '@/components/kit/Sheet';
import { ManualAddress } from '@/components/parts/address/ManualAddress';
import { OwnPlaces } from '@/components/parts/address/OwnPlaces';
import { PlaceResults } from '@/components/parts/address/PlaceResults';
import { space } from '@/constants/theme';
import { type } from '@/constants/typeScale';
import { geocoder } from '@/lib/device/places/geocoder';
import {
  type AddressWork,
  chosenPlace,
  countryClash,
  hasTypedWords,
  toManualEntry,
} from '@/lib/rules/places/addressWork';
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

async function confirmCountry(typed: string, found: string): Promise<boolean> {
  const answer = await ask({
    icon: MapPin,
    title: 'This pin is in another country',
    message: `The address says ${typed}. With this pin it will say ${found}, and count there.`,
    choices: [{ label: 'Use this pin', kind: 'primary' }, { label: 'Keep looking' }],
  });
  return answer === 'Use this pin';
}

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
  const finish = async (found: Place, chosen: Place): Promise<void> => {
    const clash = countryClash(work, found);
    if (!clash || (await confirmCountry(...clash))) onFinish(chosen);
  };
  const finishOwn = (place: Place): Promise<void> => finish(place, place);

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
            {stopOf && <OwnPlaces work={work} firstFrom={stopOf} onChoose={finishOwn} />}
            <PlaceResults query={work.query} onChoose={(found) => finish(found, chosenPlace(work, found))} />
            {!stopOf && <OwnPlaces work={work} onChoose={finishOwn} />}
            <Text style={type.hint}>{`Coordinates or a maps link work offline too. ${geocoder.about}`}</Text>
          </>
        )}
      </FormScroll>
    </Sheet>
  );
}

const styles = StyleSheet.create({ content: { gap: space.md, padding: space.lg, paddingTop: space.xs } });
