import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/kit/Button';
import { Section } from '@/components/kit/Section';
import { Tappable } from '@/components/kit/Tappable';
import { PhotoViewer } from '@/components/parts/gestures/lateViews';
import { AccessOffer } from '@/components/parts/photos/AccessOffer';
import { PhotoFace } from '@/components/parts/photos/PhotoFace';
import { notifyFailure } from '@/components/shell/notify';
import { showOverlay } from '@/components/shell/overlays';
import { useFindPhotos } from '@/hooks/useFindPhotos';
import { usePhotoAccess } from '@/hooks/usePhotoAccess';
import { recordPhotoCheck } from '@/lib/journal/photoLinks';
import type { Trip } from '@/lib/rules/trips/schema';

const FIRST = 9;
const MORE = 30;

function MissingHelp() {
  return <AccessOffer access={usePhotoAccess()} />;
}

/** Detail's photos. Only those shown are mounted and looked up, a few at first. */
export function PhotoGrid({ trip: { id, photos } }: { trip: Trip }) {
  const [shown, setShown] = useState(FIRST);
  const [missing, setMissing] = useState<string[]>([]);
  const onChecked = useCallback(
    (assetId: string, gone: boolean) => {
      setMissing((ids) =>
        ids.includes(assetId) === gone ? ids : gone ? [...ids, assetId] : ids.filter((other) => other !== assetId),
      );
      recordPhotoCheck(id, assetId, gone).catch(notifyFailure('A photo could not be checked'));
    },
    [id],
  );
  useFindPhotos(id, photos.map((link) => link.assetId).join());
  const isMissing = (assetId: string): boolean => missing.includes(assetId);

  return (
    <Section title={`Photos · ${photos.length}`}>
      <View style={styles.grid}>
        {photos.slice(0, shown).map(({ assetId }, index) => (
          <Tappable
            key={assetId}
            aria-label={`Photo ${isMissing(assetId) ? 'unavailable, ' : ''}${index + 1} of ${photos.length}`}
            onPress={() => showOverlay((close) => <PhotoViewer photos={photos} first={index} onClose={close} />)}
            style={styles.cell}
          >
            <PhotoFace assetId={assetId} onChecked={onChecked} />
          </Tappable>
        ))}
      </View>
      {photos.length > shown && <Button label="Show more photos" onPress={() => setShown(shown + MORE)} />}
      {photos.some(({ assetId }) => isMissing(assetId)) && <MissingHelp />}
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -3 },
  cell: { width: '33.33%', aspectRatio: 1, padding: 3 },
});
