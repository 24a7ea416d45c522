import { useLocalSearchParams } from 'expo-router';
import { type DetailRequest, DetailScreen } from '@/components/detail/DetailScreen';
import { OnceOpen } from '@/components/shell/OnceOpen';

export default function TripRoute() {
  const request = useLocalSearchParams<DetailRequest>();
  return (
    <OnceOpen>
      <DetailScreen {...request} />
    </OnceOpen>
  );
}
