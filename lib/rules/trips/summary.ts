import { dayNumber, yearOf } from '@/lib/rules/dates/day';
import { checklistProgress } from '@/lib/rules/notes/boxes';
import { plainWords } from '@/lib/rules/notes/plainWords';
import { addressExtras, shortAddress } from '@/lib/rules/places/address';
import { countryNamesOf } from '@/lib/rules/places/countries';
import { fold } from '@/lib/rules/text/fold';
import type { Place, Trip, TripDay } from '@/lib/rules/trips/schema';
import { nightsOf, type Span } from '@/lib/rules/trips/status';

/** What lists, the calendar, the map and suggestions need of a trip. Only these are held in memory. */
export type TripSummary = Span &
  Pick<Trip, 'id' | 'title' | 'rating' | 'companions' | 'budget' | 'currency'> & {
    nights: number;
    /** The start, in days since 1970. */
    firstNight: number;
    where: string;
    country: string | null;
    lat: number | null;
    lon: number | null;
    cover: string | null;
    photos: number;
    done: number;
    total: number;
    /** The folded title, then the folded address after a line break. */
    key: string;
  };

const otherNames = (place: Place): string[] => countryNamesOf(place).filter((name) => name !== place.country);

export function searchKey({ title, place }: Trip): string {
  return fold(`${title}\n${place ? [place.label, ...addressExtras(place), ...otherNames(place)].join(' ') : ''}`);
}

/** The database caches summaries, so a change here needs a new CACHE_VERSION. */
export function summarize(trip: Trip): TripSummary {
  const { id, title, startDate, endDate, rating, companions, budget, currency, place } = trip;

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
    country: (place && countryNamesOf(place)[0]) ?? null,
    where: place ? shortAddress(place) : '',
    lat: place?.lat ?? null,
    lon: place?.lon ?? null,
    cover: trip.photos[0]?.assetId ?? null,
    photos: trip.photos.length,
    ...checklistProgress(trip.notes),
    key: searchKey(trip),
  };
}

export type SourceLabel = 'With' | 'Description' | 'Notes' | 'Year' | 'Plan' | 'Diary';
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

export function daySources({ plan, diary }: TripDay): TextSource[] {
  return [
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
