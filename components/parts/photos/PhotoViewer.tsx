import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ChevronLeft, ChevronRight, X } from '@/components/kit/icons';
import { Overlay } from '@/components/kit/Overlay';
import { RoundButton } from '@/components/kit/RoundButton';
import { PhotoFace } from '@/components/parts/photos/PhotoFace';
import { ZoomFrame } from '@/components/parts/photos/ZoomFrame';
import { color, space } from '@/constants/theme';
import { type } from '@/constants/typeScale';
import type { PhotoLink } from '@/lib/rules/photos/links';

type Props = { photos: PhotoLink[]; first: number; onClose: () => void };

/** One photo at a time, full screen. */
export function PhotoViewer({ photos, first, onClose }: Props) {
  const { top, bottom } = useSafeAreaInsets();
  const [index, setIndex] = useState(first);
  const [ratio, setRatio] = useState(1);
  const last = photos.length - 1;
  const turn = (step: number): void => setIndex(Math.max(0, Math.min(last, index + step)));
  const { assetId } = photos[index];
  return (
    <Overlay label="Photo viewer" onClose={onClose}>
      <StatusBar style="light" />
      <GestureHandlerRootView style={[styles.dark, { paddingTop: top, paddingBottom: bottom }]}>
        <View style={[styles.bar, styles.closeBar]}>
          <RoundButton label="Close" icon={X} onPress={onClose} />
        </View>
        <ZoomFrame key={assetId} ratio={ratio} onSwipe={turn}>
          <PhotoFace whole assetId={assetId} onShape={setRatio} />
        </ZoomFrame>
        <View style={styles.bar}>
          <RoundButton
            steady
            label="Previous photo"
            icon={ChevronLeft}
            disabled={index === 0}
            onPress={() => turn(-1)}
          />
          <Text
            accessibilityLiveRegion="polite"
            style={[type.button, styles.count]}
          >{`${index + 1} of ${photos.length}`}</Text>
          <RoundButton
            steady
            label="Next photo"
            icon={ChevronRight}
            disabled={index === last}
            onPress={() => turn(1)}
          />
        </View>
      </GestureHandlerRootView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dark: { flex: 1, backgroundColor: color.night },
  bar: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', padding: space.md },
  closeBar: { justifyContent: 'flex-end' },
  count: { color: color.onDark },
});
