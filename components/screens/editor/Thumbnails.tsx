import { useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Button } from '@/components/kit/Button';
import { X } from '@/components/kit/icons';
import { RoundButton } from '@/components/kit/RoundButton';
import { Tappable } from '@/components/kit/Tappable';
import { PhotoFace } from '@/components/parts/photos/PhotoFace';
import { size, space } from '@/constants/theme';
import { type } from '@/constants/typeScale';
import { usePalette } from '@/hooks/usePalette';

const FIRST = 12;
const MORE = 48;

/** The Editor's thumbnails, each of which can be removed or made the first. */
export function Thumbnails({ photos, onChange }: { photos: string[]; onChange: (photos: string[]) => void }) {
  const { strong } = usePalette();
  const [shown, setShown] = useState(FIRST);
  const others = (assetId: string): string[] => photos.filter((other) => other !== assetId);
  return (
    <>
      <View style={styles.grid}>
        {photos.slice(0, shown).map((assetId, index) => (
          <View key={assetId} style={styles.item}>
            <View style={styles.photo}>
              <PhotoFace assetId={assetId} />
            </View>
            <View style={styles.remove}>
              <RoundButton label={`Remove photo ${index + 1}`} icon={X} onPress={() => onChange(others(assetId))} />
            </View>
            {index === 0 ? (
              <View style={styles.caption}>
                <Text style={type.meta}>First</Text>
              </View>
            ) : (
              <Tappable
                aria-label={`Make first: photo ${index + 1}`}
                onPress={() => onChange([assetId, ...others(assetId)])}
                style={styles.caption}
              >
                <Text style={[type.chip, { color: strong }]}>Make first</Text>
              </Tappable>
            )}
          </View>
        ))}
      </View>
      {photos.length > shown && (
        <Button
          kind="link"
          label={`Show more photos (${photos.length - shown} left)`}
          onPress={() => setShown(shown + MORE)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -space.xs },
  item: { width: '33.33%', paddingHorizontal: space.xs },
  photo: { aspectRatio: 1 },
  remove: { position: 'absolute', top: 0, right: 0 },
  caption: { minHeight: size.touch, alignItems: 'center', justifyContent: 'center' },
});
