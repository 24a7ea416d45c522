import * as fc from 'fast-check';
import { noonOf, shiftDays } from '@/lib/rules/dates/day';
import { formatSpan } from '@/lib/rules/dates/format';
import { blankForm, formOf } from '@/lib/rules/trips/form';
import { readDates } from '@/lib/rules/trips/formDates';
import { aTrip } from '@/test/trips';

const TODAY = '2027-01-06';
const read = (typed, locale = 'en-US', form = blankForm(TODAY)) => readDates({ ...form, ...typed }, locale, TODAY);

test.each([
  ['en-US', 'Jun 5', '2027-06-05'],
  ['en-US', '12/24', '2026-12-24'],
  ['en-US', '12-24', '2026-12-24'],
  ['en-US', 'Feb 29', '2028-02-29'],
  ['en-US', 'Dec 24-28', '2026-12-24 2026-12-28'],
  ['en-US', 'Dec 28 to Jan 3, 2015', '2014-12-28 2015-01-03'],
  ['en-US', '2014-08-05 - 2014-08-09', '2014-08-05 2014-08-09'],
  ['en-US', '5-Aug-14', '2014-08-05'],
  ['en-US', 'Aug 2014', 'Add the day'],
  ['en-US', 'Thurs, Aug 7, 2014', '2014-08-07'],
  ['de-DE', '3.-10.08.', '2027-08-03 2027-08-10'],
  ['de-DE', '15082014', '2014-08-15'],
  ['de-DE', '3. Mrz 2015', '2015-03-03'],
])('in %s, a start of "%s" gives %s', (locale, startDate, outcome) => {
  const { start, range } = read({ startDate }, locale);
  expect([start.value ?? start.error, range?.endDate].join(' ').trim()).toBe(outcome);
});

test("a saved trip takes the nearest year, and an end the start's or the next", () => {
  expect(read({ startDate: 'Mar 1' }, 'en-US', formOf(aTrip({ startDate: '2014-08-05' }), 'en-US')).start.value).toBe(
    '2014-03-01',
  );
  expect(read({ startDate: '2027-12-28', endDate: 'Jan 3' }).end.value).toBe('2028-01-03');
  expect(read({ startDate: '2027-06-10', endDate: 'Jun 5' }).end.value).toBe('2027-06-05');
});

test('any range, as any region prints it, reads back as itself or gets an error', () => {
  const locales =
    'en-US en-GB en-IN en-CA de-DE fr-FR es-ES it-IT pt-BR nl-NL sv-SE pl-PL ru-RU tr-TR hu-HU fi-FI cs-CZ ja-JP zh-CN ko-KR ar-EG he-IL hi-IN th-TH vi-VN';
  let understood = 0;
  fc.assert(
    fc.property(
      fc.constantFrom(...locales.split(' ')),
      fc.constantFrom(null, 'numeric', '2-digit', 'short', 'long'),
      fc.noBias(fc.integer({ min: -9000, max: 2000 })),
      fc.noBias(fc.oneof(fc.nat(20), fc.nat(500))),
      (locale, month, offset, nights) => {
        const days = [offset, offset + nights].map((shift) => shiftDays(TODAY, shift));
        const printer =
          month &&
          new Intl.DateTimeFormat(locale, {
            day: 'numeric',
            month,
            year: 'numeric',
            timeZone: 'UTC',
            calendar: 'gregory',
          });
        const printed = printer ? printer.formatRange(...days.map(noonOf)) : formatSpan(...days, locale);
        const { start, range } = read({ startDate: printed }, locale);
        // An end before its start gets the error under End date.
        if (start.error || range?.endDate < start.value) return;
        understood++;
        expect([printed, start.value, range?.endDate ?? start.value]).toEqual([printed, ...days]);
      },
    ),
    { numRuns: 3000 },
  );
  expect(understood).toBeGreaterThan(2700);
});
