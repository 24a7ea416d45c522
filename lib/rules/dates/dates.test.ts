import * as fc from 'fast-check';
import { refreshClock, runClock, useClock } from '@/lib/device/clock';
import { daysBetween, isDay, shiftDays } from '@/lib/rules/dates/day';
import { formatDay, formatSpan } from '@/lib/rules/dates/format';
import { parseDay } from '@/lib/rules/dates/parseDay';
import { nightsOf, standingOn, statusOn } from '@/lib/rules/trips/status';
import cases from '@/test/cases/dates.json';
import { rollMonthsOver } from '@/test/fakes/hermes';
import { asReported } from '@/test/locales';
import { phone } from '@/test/phone';

const TODAY = '2027-01-06';
const anyDay = fc.integer({ min: -40000, max: 40000 }).map((days) => new Date(days * 864e5).toISOString().slice(0, 10));

afterEach(() => jest.useRealTimers());
rollMonthsOver();

test.each(cases)('in $zone at $now, $startDate to $endDate is $status', ({ zone, now, status, nights, ...span }) => {
  jest.useFakeTimers({ now: new Date(now) });
  phone.zone = zone;
  refreshClock();
  expect([statusOn(useClock.getState().today, span), nightsOf(span)]).toEqual([status, nights]);
});

test('the day turns exactly at midnight, also in a zone that is 45 minutes off the hour', () => {
  jest.useFakeTimers({ now: new Date('2027-06-12T18:10:17.300Z') });
  phone.zone = 'Asia/Kathmandu';
  const stop = runClock();
  jest.advanceTimersByTime(Date.parse('2027-06-12T18:15:00Z') - Date.now() - 1);
  expect(useClock.getState().today).toBe('2027-06-12');
  jest.advanceTimersByTime(1);
  expect(useClock.getState().today).toBe('2027-06-13');
  stop();
});

test('a zone name that Intl refuses leaves the clock running', () => {
  phone.zone = 'GMT+05:30:00';
  refreshClock();
  expect(isDay(useClock.getState().today)).toBe(true);
});

test('shifting a day and counting the days between agree with plain arithmetic', () => {
  fc.assert(
    fc.property(anyDay, fc.integer({ min: -5000, max: 5000 }), (day, days) => {
      const shifted = shiftDays(day, days);
      expect(Date.parse(shifted) - Date.parse(day)).toBe(days * 864e5);
      expect(daysBetween(day, shifted)).toBe(days);
    }),
  );
});

test('a trip is upcoming, then ongoing for its nights and one day, then a memory', () => {
  fc.assert(
    fc.property(anyDay, fc.nat(20), (startDate, nights) => {
      const span = { startDate, endDate: shiftDays(startDate, nights) };
      const seen = Array.from({ length: nights + 3 }, (_, index) => statusOn(shiftDays(startDate, index - 1), span));
      expect(seen).toEqual(['upcoming', ...Array(nights + 1).fill('ongoing'), 'memory']);
    }),
  );
});

test.each([
  ['2027-01-07', '2027-01-09', 'Tomorrow'],
  ['2027-01-18', '2027-01-19', 'In 12 days'],
  ['2027-01-04', '2027-01-24', 'Day 3 of 21'],
  ['2027-01-01', '2027-01-06', 'Last day'],
  ['2027-01-06', '2027-01-06', 'Today'],
  ['2027-01-01', '2027-01-05', 'Ended yesterday'],
  ['2026-01-01', '2026-01-07', '11 months ago'],
  ['2026-01-01', '2026-01-06', '1 year ago'],
])('%s to %s stands at "%s"', (startDate, endDate, standing) => {
  expect(standingOn(TODAY, { startDate, endDate })).toBe(standing);
});

test.each([
  ['en-US', '2001-07-14', '2001-07-14'],
  ['en-US', ' 2001/7/4 ', '2001-07-04'],
  ['en-US', '20010714', '2001-07-14'],
  ['en-US', '8/5/2014', '2014-08-05'],
  ['en-GB', '8/5/2014', '2014-05-08'],
  ['de-DE', '5.8.14', '2014-08-05'],
  ['de-DE', '5.8.98', '1998-08-05'],
  ['de-DE', '3. März 2027', '2027-03-03'],
  ['de-DE', '3 March 2027', '2027-03-03'],
  ['en-US', 'Tuesday, August 5th, 2014', '2014-08-05'],
  ['en-US', '5th of sept 2014', '2014-09-05'],
  ['fr-FR', '1er aout 2014', '2014-08-01'],
  ['es-ES', '5 de agosto de 2014', '2014-08-05'],
  ['ja-JP', '２０１４年８月５日', '2014-08-05'],
  ['de-DE', 'Dienstag, 5. August 2014', '2014-08-05'],
  ['ar-EG', '٥/٨/٢٠١٤', '2014-08-05'],
])('in %s, "%s" is %s', (locale, typed, day) => {
  expect(parseDay(typed, asReported(locale), TODAY)).toEqual({ value: day });
});

test.each([
  ['2001-02-30', 'February 2001 has no day 30'],
  ['2027-25-03', 'There is no month 25'],
  ['2100-02-29', 'February 2100 has no day 29'],
  ['13/5/2014', 'There is no month 13. The order here is month, day, year'],
  ['Aug 5', 'Add the year'],
  ['ju 5 2014', 'Type a date like'],
  ['May June 5 2014', 'Type a date like'],
  ['Mon May June 5 2014', 'Type a date like'],
  ['0214-08-05', 'Type a date like'],
  ['Jan Feb 5 2014', 'Type a date like'],
  ['soon', 'Type a date like'],
])('"%s" is refused: %s', (typed, error) => {
  expect(parseDay(typed, 'en-US', TODAY).error).toContain(error);
});

test('any date that the app prints can be typed back', () => {
  const locales =
    'en-US en-GB en-IN de-DE fr-FR es-ES it-IT pt-BR nl-NL sv-SE pl-PL ru-RU tr-TR hu-HU fi-FI cs-CZ ja-JP zh-CN ko-KR ar-EG he-IL hi-IN th-TH vi-VN';
  fc.assert(
    fc.property(
      anyDay,
      fc.constantFrom(...locales.split(' ')),
      fc.constantFrom('numeric', 'medium', 'full'),
      (day, locale, style) => {
        // Vietnamese numbers its weekdays, which no one types.
        fc.pre(locale !== 'vi-VN' || style !== 'full');
        expect([formatDay(day, locale, style), parseDay(formatDay(day, locale, style), locale, TODAY).value]).toEqual([
          expect.anything(),
          day,
        ]);
      },
    ),
    { numRuns: 2000 },
  );
});

test('whatever is typed gives a real day or an error', () => {
  const typed = fc
    .array(fc.constantFrom(...'0123456789-/. ', 'may', '2027', '٣'), { maxLength: 10 })
    .map((keys) => keys.join(''));
  fc.assert(
    fc.property(typed, (text) => {
      const { value, error } = parseDay(text, 'en-GB', TODAY);
      expect(error ? !/NaN|undefined/.test(error) : isDay(value)).toBe(true);
    }),
    { numRuns: 2000 },
  );
});

test.each([
  ['en-US', '2027-06-12', 'Jun 10 – Jun 12, 2027'],
  ['de-DE', '2027-06-12', '10. Juni – 12. Juni 2027'],
  ['ja-JP', '2027-06-12', '2027年6月10日 – 6月12日'],
  ['en-GB', '2028-01-02', '10 Jun 2027 – 2 Jan 2028'],
  ['en-GB', '2027-06-10', '10 Jun 2027'],
])('in %s, a trip until %s reads "%s"', (locale, end, text) => {
  expect(formatSpan('2027-06-10', end, locale)).toBe(text);
});
