import { addRun, latestEndFirst, numberOfDay, type Run } from '@/lib/rules/totals/runs';
import type { TripSummary } from '@/lib/rules/trips/summary';

/** Is told of a run of dates in one place. */
export type OnRun = (country: string | null, from: number, to: number) => void;

/** Only a trip that is fixed, and whose dates are known, has days and nights. */
export const isDated = (trip: TripSummary): boolean => !trip.idea && !trip.rough;

/** A trip's nights from bed to bed, as if no trip overlapped it. Nights without a place are left out. */
export function eachBed(trip: TripSummary, onBed: OnRun): void {
  let { country, firstNight: from } = trip;
  let placed = trip.where !== '';
  if (trip.stops) {
    for (const stop of trip.stops) {
      if (!stop.overnight) continue;
      const to = numberOfDay(stop.date);
      if (placed && from < to) onBed(country, from, to);
      country = stop.country;
      from = to;
      placed = true;
    }
  }
  const end = trip.firstNight + trip.nights;
  if (placed && from < end) onBed(country, from, end);
}

/** A trip's bed for some nights. Where two claim a night, the lower `rank` gets it. */
type Claim = Run & { country: string | null; rank: number };

function claimsOf(journal: TripSummary[]): Claim[] {
  const claims: Claim[] = [];
  let rank = 0;
  const claim: OnRun = (country, from, to) => claims.push({ from, to, country, rank });
  journal.forEach((trip, index) => {
    // Of two trips as short, the journal has the later one first.
    rank = trip.nights * journal.length + index;
    if (isDated(trip)) eachBed(trip, claim);
  });
  return claims.sort(latestEndFirst);
}

/** Keeps claims in order, with the strongest last. */
function insertByRank(open: Claim[], claim: Claim): void {
  let low = 0;
  for (let high = open.length; low < high;) {
    const middle = (low + high) >> 1;
    if (open[middle].rank > claim.rank) low = middle + 1;
    else high = middle;
  }
  open.splice(low, 0, claim);
}

/** Goes back through time, and gives each night to the strongest claim that covers it. */
function settle(claims: Claim[]): Map<string, Run[]> {
  const byCountry = new Map<string, Run[]>();
  const open: Claim[] = [];
  let reached = Infinity;
  const goBackTo = (limit: number): void => {
    while (open.length > 0 && reached > limit) {
      const { from, country } = open[open.length - 1];
      const first = Math.max(from, limit);
      if (first === from) open.pop();
      if (first >= reached) continue;
      if (country) {
        const runs = byCountry.get(country);
        if (runs) addRun(runs, first, reached);
        else byCountry.set(country, [{ from: first, to: reached }]);
      }
      reached = first;
    }
    reached = limit;
  };
  for (const claim of claims) {
    goBackTo(claim.to);
    insertByRank(open, claim);
  }
  goBackTo(-Infinity);
  return byCountry;
}

/** A search key under a country's filter asks again about the same journal. */
const settled = new WeakMap<TripSummary[], Map<string, Run[]>>();

/** Each country's nights, past and planned, latest first. The shortest trip that has a place for a night gets it. */
export function nightsByCountry(journal: TripSummary[]): Map<string, Run[]> {
  const nights = settled.get(journal) ?? settle(claimsOf(journal));
  settled.set(journal, nights);
  return nights;
}
