import { useEffect, useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { ImageOff } from '@/components/icons';
import { LinkedImage } from '@/components/photos/LinkedImage';
import { color, corner, space } from '@/constants/theme';
import { type } from '@/constants/typeScale';
import { usePhoto } from '@/hooks/usePhoto';

type Props = { assetId: string; whole?: boolean; onChecked?: (assetId: string, missing: boolean) => void };

/** A linked photo, or the grey tile that stands for it. */
export function PhotoFace({ assetId, whole, onChecked }: Props) {
  const uri = usePhoto(assetId);
  const [unloaded, setUnloaded] = useState<string>();
  useEffect(() => {
    if (uri !== undefined) onChecked?.(assetId, uri === null);
  }, [assetId, uri, onChecked]);
  // A photo that is offloaded to iCloud fails to load offline, and is not missing for that.
  const trouble = uri === null ? 'Photo unavailable' : uri && uri === unloaded && 'Not loaded';
  return (
    <View style={[styles.face, (!whole || Boolean(trouble)) && styles.tile]}>
      {trouble ? (
        <>
          <ImageOff size={18} color={color.muted} />
          <Text maxFontSizeMultiplier={1.1} style={[type.hint, styles.words]}>
            {trouble}
          </Text>
        </>
      ) : (
        uri && <LinkedImage uri={uri} whole={whole} testID="photo" onError={() => setUnloaded(uri)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  face: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: space.xs },
  tile: { borderRadius: corner.md, overflow: 'hidden', backgroundColor: color.well },
  words: { textAlign: 'center' },
});
