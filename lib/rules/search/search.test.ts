import { readFileSync } from 'node:fs';
import * as fc from 'fast-check';
import { readIdsMentioning } from '@/lib/db/cacheRows';
import { spansOf } from '@/lib/rules/notes/spans';
import { markSpans } from '@/lib/rules/search/marks';
import { findMentions } from '@/lib/rules/search/mention';
import { readingsOf } from '@/lib/rules/search/query';
import { groupTrips } from '@/lib/rules/search/sections';
import { queryWords } from '@/lib/rules/text/fold';
import { latestFirst, summarize } from '@/lib/rules/trips/summary';
import cases from '@/test/cases/search.json';
import { outsideData } from '@/test/outside';
import { aPlace, aTrip, databaseWith } from '@/test/trips';

const TODAY = '2027-01-06';
const finds = (trip, query) => groupTrips([summarize(trip)], TODAY, readingsOf(query, 'en-US')).shown.length > 0;

const everyday = Object.entries({
  'São Paulo': 'sao',
  Oʻahu: 'oahu',
  'L’Aquila': 'laquila',
  Lima: 'lima.',
  Tallinn: '"tallinn"',
  Malaga: 'málaga',
  Diyarbakır: 'diyarbakir',
  'Porto, Portugal': 'portugal,porto',
}).map(([stored, query]) => ({ stored, query, matches: true }));

test.each([...cases, ...everyday])('"$query" in "$stored": $matches', async ({ stored, query, matches }) => {
  expect(finds(aTrip({ title: stored }), query)).toBe(matches);
  expect(finds(aTrip({ title: '·', place: aPlace(stored) }), query)).toBe(matches);
  if (!query.trim()) return;
  const { database } = await databaseWith([aTrip({ title: '·', notes: stored })]);
  expect(await database.read((sql) => readIdsMentioning(sql, queryWords(query)))).toHaveLength(Number(matches));
});

test('words match in any order, across title and address, and all must match', () => {
  const trip = aTrip({ title: 'Coast weekend', place: aPlace('Hotel Mar', { city: 'Porto' }) });
  expect(['weekend porto coast', 'coast lisbon'].map((query) => finds(trip, query))).toEqual([true, false]);
});

test.each([
  ['UK', { place: aPlace('York', { countryCode: 'GB' }) }, true],
  ['united states', { place: aPlace('Austin, U.S.A.') }, true],
  ['april 2025', { startDate: '2025-03-30', endDate: '2025-04-01' }, true],
  ['december 2025', { startDate: '2024-12-30', endDate: '2025-01-01' }, false],
  ['rome apr 2025', { title: 'Oslo', startDate: '2025-04-01' }, false],
  ['April', { startDate: '2009-03-30', endDate: '2009-04-01' }, true],
  ['April', { startDate: '2008-05-01', endDate: '2009-03-31' }, false],
  ['january', { startDate: '2008-12-30', endDate: '2009-01-01' }, true],
  ['December', { startDate: '2008-12-30', endDate: '2009-01-01' }, true],
  ['April', { title: 'With April', startDate: '2009-06-01' }, true],
  ['mar', { title: 'Oslo', startDate: '2009-03-01' }, false],
  ['oslo march', { title: 'Oslo', startDate: '2009-03-01' }, true],
  ['4/2009', { startDate: '2009-04-30', endDate: '2009-05-02' }, true],
  ['04.2009', { startDate: '2009-04-30' }, true],
  ['4/2009', { startDate: '2010-04-30' }, false],
  ['2009-04', { startDate: '2009-03-30', endDate: '2009-05-02' }, true],
  ['2009-04', { startDate: '2009-05-01' }, false],
  ['13/2009', { startDate: '2009-12-01', endDate: '2010-02-01' }, false],
  ['DE', { title: 'Fair', place: aPlace('Bonn', { countryCode: 'DE' }) }, true],
  ['may 2025', { title: 'May 2025 offsite', startDate: '2025-06-01' }, true],
])('"%s" finds %j: %s', (query, fields, found) => {
  expect(finds(aTrip(fields), query)).toBe(found);
});

test.each([
  ['US', 'US', 'Museum'],
  ['usa', 'US', 'Jerusalem'],
  ['UK', 'GB', 'Phuket'],
  ['India', 'IN', 'Indiana'],
  ['us may', 'US', 'Museum'],
])('"%s" lists the trips in %s first, and then "%s"', (query, countryCode, title) => {
  const place = aPlace('Town', { countryCode });
  const journal = [
    aTrip({ title, startDate: '2027-05-01' }),
    aTrip({ title: 'Stop', days: [{ date: '2020-05-02', stops: [{ place, overnight: false }] }] }),
    aTrip({ title: 'Address', startDate: '2020-05-01', place }),
    aTrip({ title: 'Neither', startDate: '2019-05-01' }),
  ].map(summarize);
  const { groups } = groupTrips(journal, TODAY, readingsOf(query, 'en-US'));
  expect(groups.map((group) => [group.title, ...group.trips.map((trip) => trip.title)])).toEqual([
    ['Memories', 'Stop', 'Address'],
    ['Other matches', title],
  ]);
});

test.each(['#', '[x]', 'x', '**', '|', '>', ']('])('the mark "%s" is no match', async (query) => {
  const text = '# A\n- [x] **b**\n> [c](https://a.org)\n\n|d|\n|-|';
  const { database } = await databaseWith([
    aTrip({ notes: text, days: [{ date: '2020-05-01', plan: text, diary: '' }] }),
  ]);
  expect(await database.read((sql) => readIdsMentioning(sql, queryWords(query)))).toEqual([]);
});

test.each(['a*c', 'a?c', 'a[b]c', 'a[^x]c'])('%s finds only itself', async (query) => {
  const trips = ['abc', query].map((description) => aTrip({ description }));
  const { database } = await databaseWith(trips);
  expect(await database.read((sql) => readIdsMentioning(sql, queryWords(query)))).toEqual([trips[1].id]);
});

const cities = outsideData('cities-accents.csv');

(cities ? test : test.skip)('505 real place names, saved as addresses, are found in either case', async () => {
  const lines = readFileSync(cities, 'utf8').trim().split('\n').slice(1);
  const trips = lines.map((line) =>
    aTrip({ title: '·', place: aPlace(line.match(/^"(.*?)"|^[^,]*/).findLast(Boolean)) }),
  );
  const { raw } = await databaseWith(trips);
  const stored = raw.exec('SELECT summary FROM trip_summaries')[0].values.map(([summary]) => JSON.parse(summary));
  const missed = trips.filter(({ id, place: { label } }) =>
    [label, label.toUpperCase(), label.toLowerCase()].some(
      (query) => !groupTrips(stored, TODAY, readingsOf(query, 'en-US')).shown.some((trip) => trip.id === id),
    ),
  );
  expect([trips.length, missed]).toEqual([505, []]);
});

test('a mention shows the words as they were written, with their neighbours', () => {
  const trip = aTrip({
    title: 'Lisbon',
    companions: ['Zoë'],
    notes: '# Day one\n- [ ] Take the tram to Belém early, then lunch by the river',
  });
  expect(findMentions(trip, queryWords('lisbon belem zoe 2020'), [], 3)).toMatchObject({
    facts: [
      { label: 'With', before: '', match: 'Zoë', after: '' },
      { label: 'Year', before: '', match: '2020', after: '' },
    ],
    texts: [{ label: 'Notes', before: '…the tram to ', match: 'Belém', after: ' early, then lunch…' }],
    more: false,
  });
});

test('a mention deep in a sentence without spaces is still in view', () => {
  const [{ match }] = findMentions(
    aTrip({ notes: `${'あ'.repeat(300)}寿司${'い'.repeat(300)}` }),
    ['寿司'],
    [],
    3,
  ).texts;
  expect(match.indexOf('寿司')).toBeLessThan(20);
  expect(match).toContain('寿司');
});

test.each([
  ['To BELÉM, belem', 'belem', 'To ‹BELÉM›, ‹belem›'],
  ['Cafe\u0301 ﬁne Straße', 'cafe strasse', '‹Cafe\u0301› ﬁne ‹Straße›'],
  ['😀 Oʻahu', 'oahu', '😀 ‹Oʻahu›'],
  ['서울 여행'.normalize('NFD'), '여행', '서울 ‹여행›'.normalize('NFD')],
  ['**Be**lém tram', 'belem ra', '‹Be›‹lém› t‹ra›m'],
  ['See [the map](https://example.org/belem)', 'belem', 'See ‹the map›'],
])('in %j, "%s" is marked as %j', (line, query, shown) => {
  const parts = markSpans(spansOf(line), queryWords(query)).flatMap((span) => span.parts);
  expect(parts.map(({ text, marked }) => (marked ? `‹${text}›` : text)).join('')).toBe(shown);
});

test('sections and their order do not depend on the order that trips were added in', () => {
  const spans = [
    ['ongoing', '2027-01-01', '2027-01-06'],
    ['soon', '2027-01-07', '2027-03-01'],
    ['tie a', '2027-02-01', '2027-02-02'],
    ['tie b', '2027-02-01', '2027-02-02'],
    ['new year', '2026-12-30', '2027-01-02'],
    ['long', '2026-01-01', '2026-09-01'],
    ['short', '2026-08-01', '2026-08-02'],
  ];
  const trips = spans.map(([title, startDate, endDate]) => summarize(aTrip({ title, startDate, endDate })));
  fc.assert(
    fc.property(fc.shuffledSubarray(trips, { minLength: trips.length }), (shuffled) => {
      const { groups } = groupTrips([...shuffled].sort(latestFirst), TODAY, [{ words: [] }]);
      expect(
        groups.map(({ title, year, trips }) => [
          title,
          year?.number,
          year?.nights ?? 0,
          trips.map((trip) => trip.title),
        ]),
      ).toEqual([
        ['Ongoing', undefined, 0, ['ongoing']],
        ['Upcoming', undefined, 0, ['soon', 'tie a', 'tie b']],
        ['Memories', 2027, 5, ['new year']],
        [undefined, 2026, 245, ['long', 'short']],
      ]);
    }),
  );
});
