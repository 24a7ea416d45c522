import { useMemo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Chip } from '@/components/kit/Chip';
import { explainFailure, withProgress } from '@/components/kit/dialogs';
import { MapPin, Search } from '@/components/kit/icons';
import { PinsSheet } from '@/components/screens/map/PinsSheet';
import { showOverlay } from '@/components/shell/overlays';
import { space } from '@/constants/theme';
import { type } from '@/constants/typeScale';
import { findPins } from '@/lib/journal/findPins';
import { useJournal } from '@/lib/journal/store';
import { lacksPins } from '@/lib/rules/places/pins';
import { counted } from '@/lib/rules/text/plain';

async function showPins(): Promise<void> {
  const found = await withProgress(MapPin, 'Finding pins', findPins);
  showOverlay((close) => <PinsSheet {...found} onClose={close} />);
}

/** Offers to look up the addresses that have no pin. It shows nothing while there are none. */
export function FindPinsOffer() {
  const trips = useJournal((journal) => (journal.loaded === 'all' ? journal.trips : undefined));
  const count = useMemo(() => trips?.filter(lacksPins).length ?? 0, [trips]);
  if (count === 0) return null;
  return (
    <View style={styles.row}>
      <Text style={[type.caption, styles.words]}>{`${counted(count, 'trip')} with a pin missing`}</Text>
      <Chip icon={Search} label="Find pins" onPress={() => showPins().catch(explainFailure('No pins were found'))} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: { flex: 1 },
});
