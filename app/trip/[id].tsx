import { useLocalSearchParams } from 'expo-router';
import { type DetailRequest, DetailScreen } from '@/components/screens/detail/DetailScreen';
import { OnceOpen } from '@/components/screens/frame/OnceOpen';

export default function TripRoute() {
  const request = useLocalSearchParams<DetailRequest>();
  return (
    <OnceOpen>
      <DetailScreen {...request} />
    </OnceOpen>
  );
}
