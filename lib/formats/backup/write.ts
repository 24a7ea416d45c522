import type { Place, TripDay, WholeTrip } from '@/lib/rules/trips/schema';

export const SCHEMA_VERSION = 3;

export const fileHead = (exportedAt: string): string =>
  `{"schemaVersion":${SCHEMA_VERSION},"exportedAt":"${exportedAt}","trips":[\n`;
export const BETWEEN_TRIPS = ',\n';
export const FILE_TAIL = '\n]}\n';

// Every key is named here, so a change to the app's types never changes the format. JSON leaves out what is undefined.

function placeKeys({ label, street, city, region, country, countryCode, lat, lon, source }: Place): object {
  return { label, street, city, region, country, countryCode, lat, lon, source };
}

function dayKeys({ date, plan, diary, stops }: TripDay): object {
  const listed = stops.map(({ place, overnight }) => ({ place: placeKeys(place), overnight }));
  return { date, plan, diary, stops: listed.length > 0 ? listed : undefined };
}

/** A trip's line in the file. */
export function tripLine(trip: WholeTrip): string {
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
    spent: trip.spent ?? undefined,
    currency: trip.currency,
    idea: trip.idea || undefined,
    rough: trip.rough || undefined,
    createdAt: trip.createdAt,
    updatedAt: trip.updatedAt,
    place: trip.place && { tripId: trip.id, ...placeKeys(trip.place) },
    photos: trip.photos.map(({ assetId, sortIndex, takenAt, width, height, date, name }) => ({
      assetId,
      sortIndex,
      takenAt,
      width,
      height,
      date,
      name,
    })),
    days: trip.days.length > 0 ? trip.days.map(dayKeys) : undefined,
  });
}
