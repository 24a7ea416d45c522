import { dayTitle } from '@/lib/rules/days/days';
import type { Spot } from '@/lib/rules/map/layout';
import { countPlaces, tripsOf } from '@/lib/rules/map/pins';
import { counted } from '@/lib/rules/text/plain';
import type { StopSummary, TripSummary } from '@/lib/rules/trips/summary';

/** Coordinates stay whole. */
const townOf = (where: string): string => where.split(/,(?! -?\d+\.\d)/)[0];

/** What a spot shows on its face and on its label, and what a screen reader calls it. */
export function spotWords({ lead, pins }: Spot): { face: string; label: string; name: string } {
  const trips = tripsOf(pins).length;
  const places = countPlaces(pins);
  const town = townOf(lead.where);
  const label = places === 1 ? town : trips === 1 ? `${town} +${places - 1}` : `${places} places`;
  if (trips > 1) {
    return { face: trips > 99 ? '99+' : String(trips), label, name: `${counted(trips, 'trip')} near ${lead.where}` };
  }
  // A trip with stops has several pins, which its title alone would not tell apart.
  const { title, stops } = lead.trip;
  return { face: '●', label, name: [title, ...(stops ? [label] : []), lead.status].join(', ') };
}

/** The first of a trip's stops at one place, with its day. */
export function stopsInWords(trip: TripSummary, [first, ...others]: StopSummary[], locale: string): string {
  const more = others.length > 0 ? [`${counted(others.length, 'more stop')} here`] : [];
  return [townOf(first.where), dayTitle(trip, first.date, locale), ...more].join(' · ');
}
