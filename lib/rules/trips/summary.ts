import { type Day, dayNumber, yearOf } from '@/lib/rules/dates/day';
import { checklistProgress } from '@/lib/rules/notes/boxes';
import { plainWords } from '@/lib/rules/notes/plainWords';
import { addressExtras, fullAddress, shortAddress } from '@/lib/rules/places/address';
import { countryNamesOf } from '@/lib/rules/places/countries';
import { type ShownTrip, stopsOf } from '@/lib/rules/stops/route';
import { fold } from '@/lib/rules/text/fold';
import type { Place, Trip, TripDay } from '@/lib/rules/trips/schema';
import { nightsOf, type Span } from '@/lib/rules/trips/status';

/** What lists, totals and the map need of a place. `where` is empty only for a trip that has no address. */
export type PlaceSummary = { where: string; country: string | null; lat: number | null; lon: number | null };

export type StopSummary = PlaceSummary & { date: Day; overnight?: true };

/** What lists, the calendar, the map and suggestions need of a trip. Only these are held in memory. */
export type TripSummary = Span &
  PlaceSummary &
  Pick<Trip, 'id' | 'title' | 'rating' | 'companions' | 'budget' | 'currency'> & {
    nights: number;
    /** The start, in days since 1970. */
    firstNight: number;
    /** The stops within the trip's dates, in order. Like the two marks below, it is left out where there is none. */
    stops?: StopSummary[];
    idea?: true;
    rough?: true;
    cover: string | null;
    photos: number;
    done: number;
    total: number;
    /** The title, any stops and the address, folded, each on a line of its own. */
    key: string;
  };

const otherNames = (place: Place): string[] => countryNamesOf(place).filter((name) => name !== place.country);

const wordsOf = (place: Place): string =>
  [place.label, ...addressExtras(place), ...otherNames(place)].join(' ').replaceAll('\n', ' ');

export function searchKey({ title, place }: Trip, stops: Place[] = []): string {
  return fold([title, ...stops.map(wordsOf), place ? wordsOf(place) : ''].join('\n'));
}

function summarizePlace(place: Place | null): PlaceSummary {
  return {
    country: (place && countryNamesOf(place)[0]) ?? null,
    where: place ? shortAddress(place) : '',
    lat: place?.lat ?? null,
    lon: place?.lon ?? null,
  };
}

/** The database caches summaries, so a change here needs a new CACHE_VERSION. */
export function summarize(trip: ShownTrip): TripSummary {
  const { id, title, startDate, endDate, rating, companions, budget, currency, place } = trip;
  const stops = stopsOf(trip);
  return {
    id,
    title,
    startDate,
    endDate,
    rating,
    companions,
    budget,
    currency,
    nights: nightsOf(trip),
    firstNight: dayNumber(startDate),
    ...summarizePlace(place),
    ...(stops.length > 0 && {
      stops: stops.map((stop) => ({
        ...summarizePlace(stop.place),
        date: stop.date,
        ...(stop.overnight && { overnight: true }),
      })),
    }),
    ...(trip.idea && { idea: true }),
    ...(trip.rough && { rough: true }),
    cover: trip.photos[0]?.assetId ?? null,
    photos: trip.photos.length,
    ...checklistProgress(trip.notes),
    key: searchKey(
      trip,
      stops.map((stop) => stop.place),
    ),
  };
}

/** The countries of a trip's address and stops, in the order of its route. */
export function countriesOf(trip: TripSummary): string[] {
  return [...new Set([trip, ...(trip.stops ?? [])].flatMap(({ country }) => country ?? []))];
}

export type SourceLabel = 'With' | 'Description' | 'Notes' | 'Year' | 'Stops' | 'Plan' | 'Diary';
export type TextSource = [label: SourceLabel, text: string];

/** The fields behind "Also mentioned in", each with its label. */
export function mentionSources(trip: Trip): TextSource[] {
  const first = yearOf(trip.startDate);
  const years = Array.from({ length: yearOf(trip.endDate) - first + 1 }, (_, index) => first + index);
  return [
    ['With', trip.companions.join(', ')],
    ['Description', trip.description],
    ['Notes', plainWords(trip.notes)],
    ['Year', years.join(' ')],
  ];
}

export function daySources({ plan, diary, stops }: TripDay): TextSource[] {
  return [
    ['Stops', stops.map(({ place }) => fullAddress(place)).join('\n')],
    ['Plan', plainWords(plan)],
    ['Diary', plainWords(diary)],
  ];
}

const compareText = (a: string, b: string): number => Number(a > b) - Number(a < b);

/** The journal's order: latest end first, then latest start. The id settles ties, so rows never swap. */
export function latestFirst(a: TripSummary, b: TripSummary): number {
  return compareText(b.endDate, a.endDate) || compareText(b.startDate, a.startDate) || compareText(b.id, a.id);
}

export function soonestFirst<T extends Span & { id: string }>(a: T, b: T): number {
  return compareText(a.startDate, b.startDate) || compareText(a.endDate, b.endDate) || compareText(a.id, b.id);
}

/** The trips that share a day with a span. The journal is held latest first, so its older part is never read. */
export function tripsDuring(journal: TripSummary[], { startDate, endDate }: Span): TripSummary[] {
  const found: TripSummary[] = [];
  for (const trip of journal) {
    if (trip.endDate < startDate) break;
    if (trip.startDate <= endDate) found.push(trip);
  }
  return found;
}
