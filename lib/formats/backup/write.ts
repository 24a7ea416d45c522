import type { WholeTrip } from '@/lib/rules/trips/schema';

export const SCHEMA_VERSION = 2;

export const fileHead = (exportedAt: string): string =>
  `{"schemaVersion":${SCHEMA_VERSION},"exportedAt":"${exportedAt}","trips":[\n`;
export const BETWEEN_TRIPS = ',\n';
export const FILE_TAIL = '\n]}\n';

/** A trip's line in the file. Every key is named here, so a change to the app's types never changes the format. */
export function tripLine(trip: WholeTrip): string {
  const { place } = trip;
  return JSON.stringify({
    id: trip.id,
    title: trip.title,
    description: trip.description,
    notes: trip.notes,
    startDate: trip.startDate,
    endDate: trip.endDate,
    rating: trip.rating,
    companions: trip.companions,
    budget: trip.budget,
    currency: trip.currency,
    createdAt: trip.createdAt,
    updatedAt: trip.updatedAt,
    place: place && {
      tripId: trip.id,
      label: place.label,
      street: place.street,
      city: place.city,
      region: place.region,
      country: place.country,
      countryCode: place.countryCode,
      lat: place.lat,
      lon: place.lon,
      source: place.source,
    },
    photos: trip.photos.map(({ assetId, sortIndex, takenAt, width, height }) => ({
      assetId,
      sortIndex,
      takenAt,
      width,
      height,
    })),
    days: trip.days.length > 0 ? trip.days.map(({ date, plan, diary }) => ({ date, plan, diary })) : undefined,
  });
}
