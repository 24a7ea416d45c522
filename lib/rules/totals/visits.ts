import { eachBed, nightsByCountry, type OnRun } from '@/lib/rules/totals/beds';
import { addRun, latestEndFirst, lengthWithin, numberOfDay, type Run } from '@/lib/rules/totals/runs';
import { countriesOf, type TripSummary } from '@/lib/rules/trips/summary';

export type CountryCount = {
  country: string;
  days: number;
  nights: number;
  /** Latest first. */
  trips: TripSummary[];
  /** In days since 1970. */
  lastVisit: number;
  /** The rough trip that was the last visit, whose date is then known no better than the trip's. */
  lastRough?: TripSummary;
};

/** The days that touch a country without a night in it: those of stops, and a one-day trip's own. */
function eachCall(trip: TripSummary, onDay: OnRun): void {
  if (trip.nights === 0) onDay(trip.country, trip.firstNight, trip.firstNight + 1);
  if (trip.stops) for (const { country, date } of trip.stops) onDay(country, numberOfDay(date), numberOfDay(date) + 1);
}

/** For trips that touch some days, tells of each time that a trip's own route is in a country, and until when. */
export function eachVisit(
  trips: TripSummary[],
  days: Run,
  onVisit: (country: string, trip: TripSummary, last: number) => void,
): void {
  let trip: TripSummary;
  const onDays: OnRun = (country, from, to) => {
    const end = Math.min(to, days.to);
    if (country && end > Math.max(from, days.from)) onVisit(country, trip, end - 1);
  };
  const onNights: OnRun = (country, from, to) => onDays(country, from, to + 1);
  trips.forEach((next) => {
    trip = next;
    if (trip.rough) {
      // Of its dates, only the first is sure to be no later than the visit.
      const first = Math.max(trip.firstNight, days.from);
      for (const country of countriesOf(trip)) onDays(country, first, first + 1);
    } else {
      eachBed(trip, onNights);
      eachCall(trip, onDays);
    }
  });
}

/** The days of a country: those on either side of its nights, and its calls. */
function daysOf(nights: Run[], calls: Run[] | undefined): Run[] {
  const runs = nights.map(({ from, to }) => ({ from, to: to + 1 }));
  if (!calls) return runs;
  const days: Run[] = [];
  runs
    .concat(calls)
    .sort(latestEndFirst)
    .forEach(({ from, to }) => addRun(days, from, to));
  return days;
}

function callsByCountry(trips: TripSummary[]): Map<string | null, Run[]> {
  const calls = new Map<string | null, Run[]>();
  const add: OnRun = (country, from, to) =>
    calls.get(country)?.push({ from, to }) ?? calls.set(country, [{ from, to }]);
  trips.forEach((trip) => trip.rough || eachCall(trip, add));
  return calls;
}

const mostDaysFirst = (a: CountryCount, b: CountryCount): number =>
  b.days - a.days || b.trips.length - a.trips.length || (a.country < b.country ? -1 : 1);

/** Each country that some trips of a journal visited, with its share of the days and nights that count. */
export function countByCountry(
  trips: TripSummary[],
  journal: TripSummary[],
  counted: { days: Run; nights: Run },
): CountryCount[] {
  const counts = new Map<string, CountryCount>();
  eachVisit(trips, counted.days, (country, trip, last) => {
    let count = counts.get(country);
    if (!count) counts.set(country, (count = { country, days: 0, nights: 0, trips: [trip], lastVisit: last }));
    if (count.trips[count.trips.length - 1] !== trip) count.trips.push(trip);
    if (last >= count.lastVisit) {
      count.lastVisit = last;
      count.lastRough = trip.rough && trip;
    }
  });
  const [beds, calls] = [nightsByCountry(journal), callsByCountry(trips)];
  counts.forEach((count) => {
    const nights = beds.get(count.country) ?? [];
    const days = daysOf(nights, calls.get(count.country));
    count.nights = lengthWithin(nights, counted.nights);
    count.days = lengthWithin(days, counted.days);
    // A shorter trip elsewhere may have taken the last days of the route.
    const latest = count.days > 0 && !count.lastRough && days.find(({ from }) => from < counted.days.to);
    if (latest) count.lastVisit = Math.min(latest.to, counted.days.to) - 1;
  });
  return [...counts.values()].sort(mostDaysFirst);
}
