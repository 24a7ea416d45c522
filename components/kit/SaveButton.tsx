import type { StyleProp, ViewStyle } from 'react-native';
import { Button } from '@/components/kit/Button';

type Props = { saving: boolean; onPress: () => void; style?: StyleProp<ViewStyle> };

export function SaveButton({ saving, ...button }: Props) {
  return <Button {...button} kind="primary" label={saving ? 'Saving…' : 'Save'} aria-busy={saving} />;
}
