import { Image, type ImageProps } from 'expo-image';
import { Dimensions, type ImageStyle, StyleSheet } from 'react-native';

type Props = { uri: string; whole?: boolean; testID?: string } & Pick<ImageProps, 'onLoad' | 'onError'>;

/** Android throws on drawing a bitmap of about 26 megapixels. */
const MOST_PIXELS = 16e6;

/** A photo is decoded at the size of its view. To stay sharp when zoomed, the view is laid out larger and scaled down. */
function oversized(): ImageStyle {
  const { width, height, scale } = Dimensions.get('screen');
  const times = Math.min(2, Math.sqrt(MOST_PIXELS / (width * height * scale * scale)));
  return { position: 'absolute', inset: `${(1 - times) * 50}%`, transform: [{ scale: 1 / times }] };
}

/** Every photo is drawn through this, filling its parent. expo-image's default would keep a copy on disk. */
export function LinkedImage({ uri, whole, ...image }: Props) {
  return (
    <Image
      {...image}
      source={{ uri }}
      cachePolicy="memory"
      recyclingKey={uri}
      contentFit={whole ? 'contain' : 'cover'}
      accessibilityLabel=""
      style={whole ? oversized() : StyleSheet.absoluteFill}
    />
  );
}
