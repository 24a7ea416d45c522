import { FlatList, StyleSheet, Text, View } from 'react-native';
import { X } from '@/components/icons';
import { PhotoFace } from '@/components/photos/PhotoFace';
import { RoundButton } from '@/components/RoundButton';
import { Tappable } from '@/components/Tappable';
import { size, space } from '@/constants/theme';
import { type } from '@/constants/typeScale';
import { usePalette } from '@/hooks/usePalette';

/** The Editor's thumbnails, each of which can be removed or made the first. */
export function PhotoStrip({ photos, onChange }: { photos: string[]; onChange: (photos: string[]) => void }) {
  const { strong } = usePalette();
  const others = (assetId: string): string[] => photos.filter((other) => other !== assetId);
  return (
    <FlatList
      horizontal
      keyboardShouldPersistTaps="handled"
      data={photos}
      keyExtractor={(assetId) => assetId}
      initialNumToRender={5}
      windowSize={3}
      renderItem={({ item: assetId, index }) => (
        <View style={styles.item}>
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
      )}
    />
  );
}

const styles = StyleSheet.create({
  item: { width: 112, marginRight: space.sm },
  photo: { height: 112 },
  remove: { position: 'absolute', top: 0, right: 0 },
  caption: { minHeight: size.touch, alignItems: 'center', justifyContent: 'center' },
});
