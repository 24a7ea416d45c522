import * as fc from 'fast-check';
import { shiftDays } from '@/lib/rules/dates/day';
import { applyFilter, scopeOf } from '@/lib/rules/search/filter';
import { groupTrips } from '@/lib/rules/search/sections';
import { countTrips } from '@/lib/rules/totals/count';
import { LAST_12_MONTHS, spanOfPeriod, yearsOf } from '@/lib/rules/totals/periods';
import { dayOfNumber } from '@/lib/rules/totals/runs';
import { latestFirst, summarize } from '@/lib/rules/trips/summary';
import { aPlace, aTrip } from '@/test/trips';

const TODAY = '2026-12-01';
const journalOf = (trips) => trips.map(summarize).sort(latestFirst);
const placeIn = (country) => aPlace('Town', { country });
const trip = (startDate, endDate, country, fields) =>
  aTrip({ startDate, endDate, place: country ? placeIn(country) : null, ...fields });
const stop = (date, country, overnight = true) => ({ date, stops: [{ place: placeIn(country), overnight }] });
const figures = (trips, today = TODAY) =>
  Object.fromEntries(
    countTrips(journalOf(trips), today)
      .byCountry()
      .map(({ country, days, nights }) => [country, [days, nights]]),
  );

const roadTrip = trip('2026-06-05', '2026-06-16', 'Austria', {
  days: [stop('2026-06-07', 'Slovenia'), stop('2026-06-10', 'Italy', false), stop('2026-06-12', 'Croatia')],
});

test('a night counts in the year that it began, and once', () => {
  const eve = countTrips(journalOf([trip('2025-12-30', '2026-01-02')]), TODAY);
  expect(Object.fromEntries(eve.nightsByYear)).toEqual({ 2025: 2, 2026: 1 });
  const nested = journalOf([trip('2026-05-01', '2026-05-11'), trip('2026-05-04', '2026-05-06')]);
  expect(countTrips(nested, TODAY).nights).toBe(10);
});

test('a road trip counts from bed to bed, as far as it has come', () => {
  expect(figures([roadTrip])).toEqual({ Austria: [3, 2], Slovenia: [6, 5], Italy: [1, 0], Croatia: [5, 4] });
  expect(figures([roadTrip], '2026-06-07')).toEqual({ Austria: [3, 2], Slovenia: [1, 0] });
});

test('the shorter of two trips gets the nights that they share', () => {
  const trips = [trip('2026-05-01', '2026-05-11', 'Spain'), trip('2026-05-04', '2026-05-06', 'Morocco')];
  expect(figures(trips)).toEqual({ Spain: [10, 8], Morocco: [3, 2] });
});

test("an upcoming trip adds nothing to its year's label, and its country is not yet visited", () => {
  const trips = [
    trip('2026-01-01', '2026-01-31', 'Spain'),
    trip('2026-03-01', '2026-03-08', 'Spain'),
    trip('2026-12-10', '2026-12-15', 'Peru'),
  ];
  const { groups, count } = groupTrips(journalOf(trips), TODAY, [{ words: [] }]);
  expect(groups.at(-1).year).toEqual({ number: 2026, trips: 2, nights: 37, mixed: false });
  expect([count.nights, count.plannedNights, count.countries()]).toEqual([37, 5, 1]);
  expect(figures(trips)).toEqual({ Spain: [39, 37] });
});

test('an idea counts nowhere, and a rough trip is a visit without days', () => {
  const rough = trip('2019-01-01', '2019-12-31', 'Peru', { rough: true });
  const idea = trip('2020-01-01', '2020-01-05', 'Chile', { idea: true, budget: 5, currency: 'EUR' });
  const count = countTrips(journalOf([rough, idea]), TODAY);
  expect([count.trips.length, count.nights, count.budgets()]).toEqual([1, 0, []]);
  expect(count.byCountry()).toMatchObject([{ country: 'Peru', days: 0, nights: 0, lastRough: { id: rough.id } }]);
});

test('the longest trip that there can be is counted', () => {
  const nights = (Date.parse(TODAY) - Date.parse('1000-01-01')) / 864e5;
  expect(figures([trip('1000-01-01', '9999-12-31', 'Peru')])).toEqual({ Peru: [nights + 1, nights] });
});

describe('beside a plain day-by-day model', () => {
  const DATES = Array.from({ length: 70 }, (_, offset) => shiftDays('2025-12-10', offset));
  const COUNTRIES = ['Peru', 'Chile', 'Bolivia'];
  const place = fc.constantFrom(...COUNTRIES, null).map(placeIn);
  const rarely = fc.nat(7).map((number) => number === 7);
  const anyTrip = fc
    .record({
      from: fc.nat(35),
      nights: fc.oneof(fc.nat(3), fc.nat(30)),
      place: fc.option(place, { freq: 4 }),
      stops: fc.uniqueArray(fc.record({ at: fc.nat(12), place, overnight: fc.boolean() }), {
        selector: ({ at }) => at,
        maxLength: 4,
      }),
      idea: rarely,
      rough: rarely,
      cents: fc.nat(99_999),
    })
    .map(({ from, nights, stops, cents, ...fields }) =>
      aTrip({
        ...fields,
        startDate: DATES[from + 1],
        endDate: DATES[from + 1 + nights],
        budget: cents / 100,
        currency: 'EUR',
        days: stops.sort((a, b) => a.at - b.at).map(({ at, ...one }) => ({ date: DATES[from + at], stops: [one] })),
      }),
    );
  const world = [
    fc.array(anyTrip, { maxLength: 8, size: 'max' }),
    fc.constantFrom(...DATES),
    fc.constantFrom('All time', '2025', '2026', LAST_12_MONTHS),
  ];

  const length = (one) => DATES.indexOf(one.endDate) - DATES.indexOf(one.startDate);
  const stopsOf = (one) =>
    one.days
      .filter(({ date }) => date >= one.startDate && date <= one.endDate)
      .map(({ date, stops }) => ({ date, ...stops[0] }));
  const sleepsAway = (one, date) => one.startDate <= date && date < one.endDate;
  const bedOf = (one, date) =>
    sleepsAway(one, date) && (stopsOf(one).findLast((s) => s.overnight && s.date <= date)?.place ?? one.place);
  const strongestFirst = (a, b) =>
    length(a) - length(b) || b.startDate.localeCompare(a.startDate) || b.id.localeCompare(a.id);
  const nightIn = (trips, date) => trips.map((one) => bedOf(one, date)).find(Boolean)?.country;
  const touched = (trips, date) => [
    nightIn(trips, DATES[DATES.indexOf(date) - 1] ?? ''),
    nightIn(trips, date),
    ...trips.flatMap(stopsOf).map((s) => s.date === date && s.place.country),
    ...trips.map((one) => one.startDate === date && one.endDate === date && one.place?.country),
  ];

  test('every figure agrees, and no night counts twice', () => {
    const agrees = (all, today, name) => {
      const period = spanOfPeriod(name, today);
      const dates = DATES.filter((date) => !period || (date >= period.startDate && date <= period.endDate));
      const [nights, days] = [dates.filter((date) => date < today), dates.filter((date) => date <= today)];
      const real = all.filter((one) => !one.idea);
      const dated = real.filter((one) => !one.rough).sort(strongestFirst);
      const away = (date) => dated.some((one) => sleepsAway(one, date));
      const visited = (one, country) =>
        one.rough
          ? days.some((date) => date >= one.startDate && date <= one.endDate) &&
            [one, ...stopsOf(one)].some(({ place }) => place?.country === country)
          : days.some((date) => touched([one], date).includes(country));
      const count = countTrips(journalOf(all), today, { period });
      const rows = count.byCountry();

      expect(count.nights).toBe(nights.filter(away).length);
      expect(count.plannedNights).toBe(dates.filter(away).length - count.nights);
      expect(count.nightsByYear.get(2025) ?? 0).toBe(nights.filter((date) => date < '2026' && away(date)).length);
      expect(count.countries()).toBe(rows.length);
      const begunIn = real.filter((one) => dates.includes(one.startDate));
      expect(count.budgets()[0]?.[1] ?? 0).toBeCloseTo(begunIn.reduce((sum, one) => sum + one.budget, 0));
      for (const country of COUNTRIES) {
        const row = rows.find((one) => one.country === country) ?? { days: 0, nights: 0, trips: [] };
        const there = days.filter((date) => touched(dated, date).includes(country));
        const visits = real.filter((one) => visited(one, country));
        expect([row.days, row.nights, row.trips.map(({ id }) => id).sort()]).toEqual([
          there.length,
          nights.filter((date) => nightIn(dated, date) === country).length,
          visits.map(({ id }) => id).sort(),
        ]);
        if (there.length > 0 && !visits.some((one) => one.rough)) expect(dayOfNumber(row.lastVisit)).toBe(there.at(-1));
      }
      const nowhere = nights.filter((date) => away(date) && !nightIn(dated, date)).length;
      expect(rows.reduce((sum, row) => sum + row.nights, nowhere)).toBe(count.nights);
    };
    fc.assert(fc.property(...world, agrees), { numRuns: 400 });
  });

  test("a filter's nights are those of Countries and of the year's label", () => {
    const agrees = (all, today, name, country) => {
      const journal = journalOf(all);
      const filter = { year: Number(name) || undefined, country };
      const scope = scopeOf(journal, filter);
      const { groups, count } = groupTrips(applyFilter(journal, filter), today, [{ words: [] }], [], scope);
      const whole = countTrips(journal, today, { period: scope.period });
      const row = country ? whole.byCountry().find((one) => one.country === country) : whole;
      expect(count.nights).toBe(row?.nights ?? 0);
      const label = groups.find(({ year }) => year && year.number === filter.year);
      expect(label?.year.nights ?? count.nights).toBe(count.nights);
    };
    fc.assert(fc.property(...world, fc.constantFrom(undefined, ...COUNTRIES), agrees));
  });
});

test('the years on offer are those that a trip touches', () => {
  const spans = [
    ['2024-05-01', '2024-05-02'],
    ['2019-12-30', '2021-01-01'],
    ['2020-05-01', '2020-05-02'],
    ['2017-05-01', '2019-05-02'],
    ['2010-05-01', '2010-05-01'],
  ];
  expect(yearsOf(journalOf(spans.map((span) => trip(...span))))).toEqual([2024, 2021, 2020, 2019, 2018, 2017, 2010]);
});
