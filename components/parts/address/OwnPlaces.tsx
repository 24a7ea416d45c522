import { HistoryIcon } from '@/components/kit/icons';
import { Notice } from '@/components/kit/Notice';
import { OptionRow } from '@/components/kit/OptionRow';
import { Section } from '@/components/kit/Section';
import { useTrip } from '@/hooks/useTrip';
import { useJournal } from '@/lib/journal/store';
import { fullAddress } from '@/lib/rules/places/address';
import { type AddressWork, chosenPlace } from '@/lib/rules/places/addressWork';
import { stopsOf } from '@/lib/rules/stops/route';
import type { Place } from '@/lib/rules/trips/schema';
import { type OwnPlaceAt, suggestPlaces } from '@/lib/rules/trips/suggestions';

type Props = { work: AddressWork; onChoose: (place: Place) => void };

function OwnPlace({ tripId, stop, work, onChoose }: Props & OwnPlaceAt) {
  const { trip, error } = useTrip(tripId);
  if (error) return <Notice error message={error} />;
  const own = trip && (stop === undefined ? trip.place : stopsOf(trip)[stop]?.place);
  if (!own) return null;
  const place = chosenPlace(work, own);
  return (
    <OptionRow
      testID="own-place"
      icon={HistoryIcon}
      label={fullAddress(place)}
      hint={`${place.lat === null ? 'No pin' : 'With its pin'} · ${trip.title}`}
      onPress={() => onChoose(place)}
    />
  );
}

/** Places from the user's own trips, which need no network. Each row shows all that it will fill in. */
export function OwnPlaces({ firstFrom, ...props }: Props & { firstFrom?: string }) {
  const journal = useJournal(({ trips }) => trips);
  const places = suggestPlaces(journal, props.work.query, firstFrom);
  if (places.length === 0) return null;
  return (
    <Section flush ruled title="From your trips">
      {places.map((at) => (
        <OwnPlace key={`${at.tripId} ${at.stop}`} {...at} {...props} />
      ))}
    </Section>
  );
}
