import { Blob } from 'node:buffer';
import * as fc from 'fast-check';
import { refreshClock } from '@/lib/device/clock';
import { readText } from '@/lib/device/files/readText';
import { plansFrom } from '@/lib/formats/calendar/plans';
import { writeCalendar } from '@/lib/formats/calendar/write';
import { writeSpreadsheet } from '@/lib/formats/spreadsheet/write';
import { checkedFields } from '@/lib/rules/trips/schema';
import { readImport, readSpreadsheetWith } from '@/lib/transfer/importTrips';
import cases from '@/test/cases/imports.json';
import { phone } from '@/test/phone';
import { aTrip } from '@/test/trips';

const read = (text) => readImport((most) => readText(new Blob([text]), most));
const fieldsIn = ({ trips }) => trips.filter((trip) => !trip.leftOut).map((trip) => trip.fields);
const calendar = (...events) =>
  [
    'BEGIN:VCALENDAR',
    ...events.map((event) => `BEGIN:VEVENT\n${event.replaceAll(' | ', '\n')}\nEND:VEVENT`),
    'END:VCALENDAR',
  ].join('\n');

beforeEach(refreshClock);

test.each(cases)('$case', async ({ text, trips = [], problemRows = [], asks }) => {
  const reading = await read(text);
  const plans = [
    ...plansFrom(
      reading.events ?? [],
      reading.trips.filter((trip) => !trip.leftOut),
    ),
  ];
  expect(
    plans.map(([{ fields }, days]) => ({ ...fields.place, ...fields, address: fields.place?.label, days })),
  ).toMatchObject(
    trips.map(({ notesHold = [], plansHold = {}, ...fields }) => ({
      ...fields,
      notes: expect.stringMatching(notesHold.join('.*')),
      days: Object.entries(plansHold).map(([date, parts]) => ({ date, plan: expect.stringMatching(parts.join('.*')) })),
    })),
  );
  expect(reading.problems.map(({ where }) => where)).toEqual(problemRows.map((row) => `Row ${row}`));
  expect(Boolean(reading.questions?.order.choices)).toBe(asks === 'date order');
});

test.each([
  ['Trip,When,Year\nRome,Dec 30 - Jan 2,2019', { startDate: '2019-12-30', endDate: '2020-01-02' }],
  ['Trip,From,To\nRome,Dec 30,2020-01-02 00:00:00', { startDate: '2019-12-30', endDate: '2020-01-02' }],
  [
    'Place,Arrival,Departure\n"Split, Croatia",2020-05-01,2020-05-03',
    { endDate: '2020-05-03', place: { country: 'Croatia' } },
  ],
  ['Start,End,Notes\n25.05.2023,10.08.2023,Summer', { title: 'Summer', notes: '' }],
  ['Date,From,To\n2020-05-01,Oslo,Bergen', { title: 'Oslo', notes: 'To: Bergen' }],
  ['Trip, Date, Cost (CHF), Stars\nBern, 2020-05-01, "1,200", ★★★', { budget: 1200, currency: 'CHF', rating: 3 }],
  ['Trip,Date,Booked\nRome,2020-05-01,2020-01-01', { endDate: '2020-05-01', notes: 'Booked: 2020-01-01' }],
])('%j is read', async (text, fields) => {
  expect(fieldsIn(await read(text))).toMatchObject([fields]);
});

test.each([
  ['Trip,Date\nRome,May 1', 'Add the year'],
  ['Trip,Date\nRome,43952', '"43952" is not a date'],
  [`Trip,Date\n${'x'.repeat(81)},2020-05-01`, 'Title: Use at most 80 characters'],
  ['Trip,Date,Cost\nRome,2020-05-01,€1,200', 'more cells than the header'],
  ['Trip,Date,Cost,Currency\nRome,2020-05-01,€5,USD', 'both USD and EUR'],
  ['Trip,Date,Notes\nRome,2020-05-01,"open\nOslo,2020-06-01,', 'quotation mark is not closed'],
])('%j has a problem: %s', async (text, cause) => {
  expect(await read(text)).toMatchObject({
    trips: [],
    problems: [{ where: 'Row 2', cause: expect.stringContaining(cause) }],
  });
});

test('a long file loses no row, and its rows keep their numbers', async () => {
  const rows = Array.from({ length: 1500 }, (_, at) => `\uFEFF${at}a,"2020-05-01\n"`);
  const { trips, problems } = await read(['Trip,Date', ...rows, '', 'Oslo,soon'].join('\r\n'));
  expect(trips.map(({ fields }) => fields.title)).toEqual(rows.map((_, at) => `${at}a`));
  expect(problems).toMatchObject([{ where: 'Row 1503' }]);
});

test('what a file leaves open is asked, with an example', async () => {
  const { table, questions, ready } = await read('Trip;Date;Cost\nRome;03/04/2020;$1.250');
  expect([ready, questions.order.choices.map(({ label }) => label), questions.separators.example]).toEqual([
    false,
    ['Day first: Apr 3, 2020', 'Month first: Mar 4, 2020'],
    '1.250',
  ]);
  const answers = { order: 'Day first', separators: questions.separators.choices[0].value };
  expect(await readSpreadsheetWith(table, answers)).toMatchObject({ ready: false, questions: { currency: '$1.250' } });
  expect(fieldsIn(await readSpreadsheetWith(table, { ...answers, currency: 'CLP' }))).toMatchObject([
    { startDate: '2020-04-03', budget: 1250, currency: 'CLP' },
  ]);
});

test("a feed's stay and flight join its trip, in a named zone", async () => {
  const reading = await read(
    calendar(
      'SUMMARY:Hotel | DTSTART:20270910T220000Z | DURATION:P2D',
      'SUMMARY:Flight | DTSTART:20270911T013000Z',
      'SUMMARY:Away | DTSTART:20270910 | DTEND:20270914 | LOCATION:No destination specified',
      'SUMMARY:Off | DTSTART;VALUE=DATE:20271001 | STATUS:CANCELLED',
    ),
  );
  expect([fieldsIn(reading), reading.cancelled]).toMatchObject([[{ title: 'Away', place: null }], 1]);
  expect([...plansFrom(reading.events, reading.trips.slice(0, 1)).values()]).toEqual([
    [
      {
        date: '2027-09-10',
        diary: '',
        stops: [],
        plan: '- 15:00 (America/Los_Angeles) Hotel · 3 days\n- 18:30 (America/Los_Angeles) Flight',
      },
    ],
  ]);
});

test.each([
  ['in Latin-1', Buffer.from('Trip,Date\nRügen,2020-05-01', 'latin1'), 'CSV UTF-8'],
  ['in UTF-16', Buffer.from('Trip,Date', 'utf16le'), 'CSV UTF-8'],
  ['of 20,001 rows', `Trip,Date${'\nRome,2020-05-01'.repeat(20_001)}`, 'at most 20,000 trips'],
  ['of 32 MiB and a byte', Buffer.alloc(2 ** 25 + 1), 'at most 32 MiB'],
])('a file %s is refused', async (_, bytes, cause) => {
  await expect(read(bytes)).rejects.toThrow(cause);
});

const HOSTILE = [...'=+-@\'",;:\\|\t\n <é🏖', '\\n', 'END:VEVENT', 'Title', '2020-05-01', 'France'];
const hostile = fc
  .string({ unit: fc.constantFrom(...HOSTILE), minLength: 1, maxLength: 7 })
  .map((text) => text.trim())
  .filter(Boolean);

test.each([
  ['spreadsheet', writeSpreadsheet, []],
  ['calendar', (trips) => writeCalendar(trips, '2027-01-06T00:00:00Z'), ['notes', 'budget', 'currency']],
])('hostile trips go out as a %s and come back equal in another region', async (_, write, leftOut) => {
  const degrees = fc.integer({ min: -9e7, max: 9e7 }).map((millionths) => millionths / 1e6);
  const trip = fc.record({
    title: hostile,
    description: hostile.map((text) => text.repeat(9)),
    notes: hostile,
    endDate: fc.constantFrom('2020-05-01', '2020-05-04', '9999-12-31'),
    budget: fc.nat().map((cents) => cents / 100),
    currency: fc.constantFrom('EUR', 'DEM'),
    place: fc.option(
      fc.record({
        label: hostile,
        city: fc.option(hostile),
        lat: degrees,
        lon: degrees,
        source: fc.constant('geocoded'),
      }),
    ),
  });
  const region = fc.constantFrom('en-US', 'de-DE', 'ja-JP');
  await fc.assert(
    fc.asyncProperty(fc.array(trip, { minLength: 1, maxLength: 4 }), region, region, async (given, from, to) => {
      const trips = given.map((fields) => checkedFields.parse(aTrip(fields)));
      phone.locale = to;
      refreshClock();
      const kept = (fields) => JSON.stringify(Object.entries(fields).filter(([name]) => !leftOut.includes(name)));
      const back = fieldsIn(await read(write(trips.map(aTrip), from).join('')));
      expect(back.map(kept).sort()).toEqual(trips.map(kept).sort());
    }),
    { numRuns: 300 },
  );
});

test('any bytes give trips or a clear error', async () => {
  const noise = fc.oneof(
    fc.uint8Array({ maxLength: 4 }),
    fc.constantFrom(...HOSTILE, '99', '\nDURATION:PTT\n', '\nGEO:1\n'),
  );
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...cases),
      fc.array(fc.tuple(fc.nat(), fc.nat(9), noise)),
      async ({ text }, edits) => {
        let bytes = Buffer.from(text);
        for (const [roll, cut, inserted] of edits) {
          const at = roll % (bytes.length + 1);
          bytes = Buffer.concat([bytes.subarray(0, at), Buffer.from(inserted), bytes.subarray(at + cut)]);
        }
        const outcome = await read(bytes).then(fieldsIn, (error) => error.message);
        if (typeof outcome === 'string') expect(outcome).toMatch(/^(This (is|calendar)|No trips were found)/);
        else expect(outcome.map((fields) => checkedFields.parse(fields))).toEqual(outcome);
      },
    ),
    { numRuns: 1000 },
  );
});
