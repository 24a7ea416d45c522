import { useLocalSearchParams } from 'expo-router';
import { DetailScreen } from '@/components/detail/DetailScreen';
import { useJournal } from '@/lib/journal/store';

export default function TripRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  // A link can arrive before the drafts have been read.
  return useJournal((journal) => journal.loaded !== 'none') && <DetailScreen id={id} />;
}
