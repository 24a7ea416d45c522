import { useLocalSearchParams } from 'expo-router';
import { type PasteRequest, PasteScreen } from '@/components/paste/PasteScreen';
import { OnceOpen } from '@/components/shell/OnceOpen';

export default function PasteRoute() {
  const request = useLocalSearchParams<PasteRequest>();
  return (
    <OnceOpen>
      <PasteScreen {...request} />
    </OnceOpen>
  );
}
