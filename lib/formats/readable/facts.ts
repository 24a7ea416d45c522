import { routeInWords } from '@/lib/formats/readable/route';
import { formatSpan } from '@/lib/rules/dates/format';
import { formatAmount } from '@/lib/rules/money/amount';
import { fullAddress } from '@/lib/rules/places/address';
import type { TripDay, TripFields } from '@/lib/rules/trips/schema';
import { nightsInWords, nightsOf } from '@/lib/rules/trips/status';

/** The facts that a trip has, each with its name. */
export function factsOf(trip: TripFields & { days?: TripDay[] }, locale: string): [name: string, value: string][] {
  const { place, budget, rating, photos } = trip;
  const facts = {
    Dates: `${formatSpan(trip.startDate, trip.endDate, locale)} · ${nightsInWords(nightsOf(trip))}`,
    Address: place ? fullAddress(place) : '',
    Route: routeInWords({ days: [], ...trip }),
    With: trip.companions.join(', '),
    Budget: budget === null ? '' : `${formatAmount(budget, locale)} ${trip.currency}`,
    Rating: rating ? `${rating} of 5` : '',
    Photos: photos.length > 0 ? String(photos.length) : '',
  };
  return Object.entries(facts).filter(([, value]) => value);
}
