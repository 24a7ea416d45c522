import { useCallback, useState } from 'react';
import { FlatList, StyleSheet, Text, View } from 'react-native';
import { Button } from '@/components/Button';
import { Check } from '@/components/icons';
import { IconWell } from '@/components/IconWell';
import { Notice } from '@/components/Notice';
import { AccessOffer } from '@/components/photos/AccessOffer';
import { LinkedImage } from '@/components/photos/LinkedImage';
import { Sheet } from '@/components/Sheet';
import { Tappable } from '@/components/Tappable';
import { TOO_MANY_PHOTOS } from '@/constants/limits';
import { color, space } from '@/constants/theme';
import { type } from '@/constants/typeScale';
import { useLoaded } from '@/hooks/useLoaded';
import { usePalette } from '@/hooks/usePalette';
import { usePhotoAccess } from '@/hooks/usePhotoAccess';
import { usePhotoState } from '@/lib/device/photos/state';
import type { LibraryGrid } from '@/lib/device/photos/types';
import { counted } from '@/lib/rules/text/plain';

type Props = { library: LibraryGrid; most: number; onPick: (uris: string[]) => void; onClose: () => void };

const PAGE = 120;

function Pages({
  library,
  chosen,
  onToggle,
}: {
  library: LibraryGrid;
  chosen: string[];
  onToggle: (uri: string) => void;
}) {
  const { accent, onAccent } = usePalette();
  const [earlier, setEarlier] = useState<string[]>([]);
  const { value, error, current } = useLoaded(
    useCallback(async () => [...earlier, ...(await library.page(earlier.length, PAGE))], [library, earlier]),
  );
  if (error) return <Notice error message={`Your photos could not be listed. ${error}`} />;
  return (
    <FlatList
      data={value}
      numColumns={3}
      extraData={chosen}
      onEndReached={() => current && value?.length === earlier.length + PAGE && setEarlier(value)}
      ListEmptyComponent={value && <Text style={type.caption}>There are no photos to choose from.</Text>}
      renderItem={({ item: uri, index }) => (
        <Tappable
          role="checkbox"
          aria-label={`Library photo ${index + 1}`}
          aria-checked={chosen.includes(uri)}
          onPress={() => onToggle(uri)}
          style={styles.cell}
        >
          <LinkedImage uri={uri} />
          {chosen.includes(uri) && <IconWell icon={Check} side={28} ground={accent} ink={onAccent} />}
        </Tappable>
      )}
    />
  );
}

/** Chooses from the library inside the app, where the system's picker gives nothing to link to. */
export function LibrarySheet({ library, most, onPick, onClose }: Props) {
  const [chosen, setChosen] = useState<string[]>([]);
  const access = usePhotoAccess();
  const round = usePhotoState((state) => state.round);
  const toggle = (uri: string): void =>
    setChosen(chosen.includes(uri) ? chosen.filter((other) => other !== uri) : [...chosen, uri].slice(0, most));
  return (
    <Sheet title="Choose photos" onClose={onClose}>
      <View style={styles.body}>
        <AccessOffer access={access} />
        <Pages key={round} library={library} chosen={chosen} onToggle={toggle} />
        {chosen.length === most && <Notice message={TOO_MANY_PHOTOS} />}
        <Button
          kind="primary"
          label={`Add ${counted(chosen.length, 'photo')}`}
          disabled={chosen.length === 0}
          onPress={() => onPick(chosen)}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.md },
  cell: {
    width: '33.33%',
    aspectRatio: 1,
    alignItems: 'flex-end',
    padding: space.xs,
    borderWidth: 1,
    borderColor: color.card,
    backgroundColor: color.well,
  },
});
