import { memo, useCallback, useState } from 'react';
import { FlatList, StyleSheet, Text, View } from 'react-native';
import { Button } from '@/components/kit/Button';
import { CheckRow } from '@/components/kit/CheckRow';
import { explainFailure, withProgress } from '@/components/kit/dialogs';
import { MapPin } from '@/components/kit/icons';
import { Sheet, SheetFooter } from '@/components/kit/Sheet';
import { notify } from '@/components/shell/notify';
import { offerUndo } from '@/components/shell/undoOffers';
import { space } from '@/constants/theme';
import { type } from '@/constants/typeScale';
import { addPins } from '@/lib/journal/addPins';
import type { FoundPins } from '@/lib/journal/findPins';
import { fullAddress } from '@/lib/rules/places/address';
import type { PinOffer } from '@/lib/rules/places/pins';
import { counted, someOf } from '@/lib/rules/text/plain';

type RowProps = { offer: PinOffer; chosen: boolean; onToggle: (offer: PinOffer) => void };

const PinRow = memo(function PinRow({ offer, chosen, onToggle }: RowProps) {
  const { found, place, trips, sure } = offer;
  return (
    <CheckRow checked={chosen} onToggle={() => onToggle(offer)}>
      <Text style={type.strong}>{fullAddress(found)}</Text>
      <Text
        style={type.meta}
      >{`For “${fullAddress(place)}” · ${trips.length > 1 ? counted(trips.length, 'trip') : trips[0].title}`}</Text>
      {!sure && <Text style={type.chip}>This could be another place</Text>}
    </CheckRow>
  );
});

/** The pins that were found, to be looked over before any is added. Doubtful ones come first, and are not ticked. */
export function PinsSheet({ offers, missed, onClose }: FoundPins & { onClose: () => void }) {
  const [rows] = useState(() => [...offers].sort((a, b) => Number(a.sure) - Number(b.sure)));
  const [chosen, setChosen] = useState(() => new Set(offers.filter((offer) => offer.sure)));
  const toggle = useCallback((offer: PinOffer) => {
    setChosen((before) => {
      const next = new Set(before);
      return next.delete(offer) ? next : next.add(offer);
    });
  }, []);

  const save = async (): Promise<void> => {
    const { added, undo } = await withProgress(MapPin, 'Adding pins', (report) => addPins([...chosen], report));
    onClose();
    const names = [...chosen].map(({ found }) => found.city ?? found.label);
    const changed = `${chosen.size - added} changed meanwhile, and got none`;
    if (added === 0) notify('No pins were added', 'The addresses have changed meanwhile');
    else offerUndo(`Added ${counted(added, 'pin')}`, added < chosen.size ? changed : someOf(names, 1), undo);
  };

  const header = (
    <View style={styles.note}>
      <Text accessibilityLiveRegion="polite" style={type.label}>{`${counted(chosen.size, 'pin')} to add`}</Text>
      {offers.length > 0 && <Text style={type.hint}>Each pin marks the town. What you typed stays.</Text>}
    </View>
  );
  const footer = (
    <View style={styles.note}>
      {missed.length > 0 && (
        <Text style={type.caption}>
          {`Not in the list of towns: ${someOf(missed.map(({ label }) => `“${label}”`))}. To place one, edit it and use Find on map.`}
        </Text>
      )}
      <Text style={type.hint}>Towns are from GeoNames (CC BY 4.0), looked up on this device.</Text>
    </View>
  );
  return (
    <Sheet title="Pins found" closeLabel="Cancel" onClose={onClose}>
      <FlatList
        data={rows}
        extraData={chosen}
        windowSize={5}
        contentContainerStyle={styles.content}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        renderItem={({ item }) => <PinRow offer={item} chosen={chosen.has(item)} onToggle={toggle} />}
      />
      <SheetFooter>
        <Button
          kind="primary"
          label="Add pins"
          disabled={chosen.size === 0}
          onPress={() => save().catch(explainFailure('No pins were added'))}
        />
      </SheetFooter>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.lg, paddingBottom: space.lg },
  note: { gap: space.xs, paddingVertical: space.sm },
});
