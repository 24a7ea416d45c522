import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

type Props = { uri: string; whole?: boolean; testID?: string; onError?: () => void };

/** Every photo is drawn through this, filling its parent. expo-image's default would keep a copy on disk. */
export function LinkedImage({ uri, whole, testID, onError }: Props) {
  return (
    <Image
      source={{ uri }}
      cachePolicy="memory"
      recyclingKey={uri}
      contentFit={whole ? 'contain' : 'cover'}
      allowDownscaling={!whole}
      accessibilityLabel=""
      testID={testID}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
