import { useLocalSearchParams } from 'expo-router';
import { OnceOpen } from '@/components/screens/frame/OnceOpen';
import { type PasteRequest, PasteScreen } from '@/components/screens/paste/PasteScreen';

export default function PasteRoute() {
  const request = useLocalSearchParams<PasteRequest>();
  return (
    <OnceOpen>
      <PasteScreen {...request} />
    </OnceOpen>
  );
}
