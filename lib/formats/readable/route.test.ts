import { Blob } from 'node:buffer';
import { readText } from '@/lib/device/files/readText';
import { writeCalendar } from '@/lib/formats/calendar/write';
import { writePage } from '@/lib/formats/readable/page';
import { writePlainText } from '@/lib/formats/readable/plainText';
import { writeSpreadsheet } from '@/lib/formats/spreadsheet/write';
import { readImport } from '@/lib/transfer/importTrips';
import { aRoadTrip } from '@/test/roadTrip';
import { aPlace, aTrip } from '@/test/trips';

const ROUTE = 'Salzburg · 2 nights (stops: Hallstatt) → Bled · 5 nights → Rovinj · 4 nights';

function pageOf(trip) {
  const steps = writePage([trip], 'en-US');
  for (let step = steps.next(); ; step = steps.next()) if (step.done) return step.value.join('');
}

const calendarOf = (trip) => writeCalendar([trip], '2027-01-06T00:00:00Z').join('');
const imported = async (text) => (await readImport((most) => readText(new Blob([text]), most))).trips[0].fields;

test("the page and the plain text give the route, and each day's stops", () => {
  const [page, text] = [pageOf(aRoadTrip()), writePlainText(aRoadTrip(), 'en-US').join('')];
  expect(page).toContain(`<dd>${ROUTE}</dd>`);
  expect(page).toMatch(/Jan 4.*<li>Bled, Slovenia \(overnight\)<\/li>/);
  expect(text).toContain(`Route: ${ROUTE}`);
  expect(text).toMatch(/Day 3 · .*\nStop: Bled, Slovenia \(overnight\)\nDays 3-5/);
});

test("a stop's name stays text in the page", () => {
  const days = [{ date: '2020-05-01', stops: [{ place: aPlace('<img src=x>'), overnight: true }] }];
  expect(pageOf(aTrip({ days })).match(/<img|&lt;img/g)).toEqual(['&lt;img', '&lt;img']);
});

test.each(['', 'By car\n'])(
  'a calendar shows the route after the description %j, and Import parts them',
  async (text) => {
    const file = calendarOf(aRoadTrip({ description: text }));
    expect(file.replaceAll('\r\n ', '')).toMatch(/^DESCRIPTION:.*Salzburg · 2 nights.*Rovinj · 4 nights\r$/m);
    expect((await imported(file)).description).toBe(text);
  },
);

test('a spreadsheet has a column of stops only if there are any, and Import keeps it as text', async () => {
  expect(writeSpreadsheet([aTrip()], 'en-US').join('')).not.toContain('Stops');
  expect((await imported(writeSpreadsheet([aRoadTrip()], 'en-US').join(''))).notes).toMatch(
    /2027-01-03 Hallstatt, Austria\s+2027-01-04 Bled, Slovenia \(overnight\)/,
  );
});
