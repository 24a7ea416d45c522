import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/kit/Button';
import { Chip, ChipRow } from '@/components/kit/Chip';
import { Notice } from '@/components/kit/Notice';
import { Sheet, SheetFooter } from '@/components/kit/Sheet';
import { AccessOffer } from '@/components/parts/photos/AccessOffer';
import { LibraryGrid } from '@/components/parts/photos/LibraryGrid';
import { TOO_MANY_PHOTOS } from '@/constants/limits';
import { space } from '@/constants/theme';
import { usePhotoAccess } from '@/hooks/usePhotoAccess';
import type { ListPhotos } from '@/lib/device/photos/types';
import { counted } from '@/lib/rules/text/plain';

type Props = {
  list: ListPhotos;
  /** The trip's dates, if the library has photos from them. */
  period?: { from: number; to: number };
  most: number;
  onPick: (assetIds: string[]) => void;
  onClose: () => void;
};

/** Chooses from the library inside the app, where the system's picker gives nothing that would resolve. */
export function LibrarySheet({ list, period, most, onPick, onClose }: Props) {
  const [chosen, setChosen] = useState<string[]>([]);
  const [all, setAll] = useState(!period);
  const access = usePhotoAccess();
  const toggle = (assetId: string): void =>
    setChosen(
      chosen.includes(assetId) ? chosen.filter((other) => other !== assetId) : [...chosen, assetId].slice(0, most),
    );
  const add = (): void => {
    onClose();
    onPick(chosen);
  };
  return (
    <Sheet title="Choose photos" onClose={onClose}>
      <View style={styles.body}>
        <AccessOffer access={access} />
        {period && (
          <ChipRow choiceOf="Photos shown">
            <Chip choice label="From the trip's dates" filled={!all} onPress={() => setAll(false)} />
            <Chip choice label="All photos" filled={all} onPress={() => setAll(true)} />
          </ChipRow>
        )}
        <LibraryGrid
          key={String(all)}
          list={list}
          period={all ? undefined : period}
          chosen={chosen}
          onToggle={toggle}
        />
      </View>
      <SheetFooter>
        {chosen.length === most && <Notice message={TOO_MANY_PHOTOS} />}
        <Button
          kind="primary"
          label={`Add ${counted(chosen.length, 'photo')}`}
          disabled={chosen.length === 0}
          onPress={add}
        />
      </SheetFooter>
    </Sheet>
  );
}

const styles = StyleSheet.create({ body: { flex: 1, gap: space.sm, paddingHorizontal: space.lg } });
