import { router } from 'expo-router';
import { Chip } from '@/components/kit/Chip';
import { useClock } from '@/lib/device/clock';
import { useJournal } from '@/lib/journal/store';

/** The way to Countries, once a trip with a place has begun. */
export function CountriesButton() {
  const today = useClock((clock) => clock.today);
  const traveled = useJournal(({ trips }) =>
    trips.some((trip) => trip.startDate <= today && !trip.idea && (trip.where !== '' || trip.stops)),
  );
  return traveled && <Chip label="Countries" onPress={() => router.navigate('/countries')} />;
}
