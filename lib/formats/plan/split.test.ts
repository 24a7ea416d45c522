import * as fc from 'fast-check';
import { splitPlan } from '@/lib/formats/plan/split';
import * as dates from '@/lib/rules/dates/parseDay';
import cases from '@/test/cases/plans.json';

const options = { trip: { startDate: '2027-09-10', endDate: '2027-09-14' }, locale: 'en-US', today: '2027-01-06' };

test.each(cases)('$case', ({ trip: [startDate, endDate], locale = 'en-US', text, days, notes }) => {
  const plan = splitPlan(text, { ...options, trip: { startDate, endDate }, locale });
  expect(plan.days.map((day) => day.date)).toEqual(Object.keys(days));
  for (const day of plan.days) {
    for (const part of days[day.date]) expect(day.text).toContain(part);
    for (const part of notes) expect(day.text).not.toContain(part);
  }
  for (const part of notes) expect(plan.notes).toContain(part);
});

test.each([
  ['## Day 2: Ridge (Sat, Sep 11)', 'Ridge'],
  ['## 🥾 Day 2 — Sat 11 Sep · Ridge', '🥾 Ridge'],
  ['**Day 2: Ridge** at dawn', 'Ridge at dawn'],
  ['- **Sep 11 (Sat):** **Ridge** walk', '**Ridge** walk'],
  ['- [ ] Sep 11 – Day 2: Ridge', '- [ ] Ridge'],
  ['# Saturday - September 11th, 2027: Ridge', 'Ridge'],
  ['# Sep 11 10:30 ferry', '10:30 ferry'],
  ['# Sep 11, 15 km', '15 km'],
  ['# Sep 11 Sun Valley', 'Sun Valley'],
  ['# Day 2: 1/2 day tour', '1/2 day tour'],
  ['# 2027-09-11 Ridge', 'Ridge'],
  ['# 9/11/27 Ridge', 'Ridge'],
  ['1. Sep 11: Ridge', 'Ridge'],
  ['| 2 | **Sep 11** | Ridge | Hut |', 'Ridge · Hut'],
  ['# 11–13 Sep: Ridge', '# 11–13 Sep: Ridge'],
])('"%s" gives the second day "%s"', (line, text) => {
  expect(splitPlan(line, options)).toEqual({ days: [{ date: '2027-09-11', text }], notes: '' });
});

test('sorting notes moves only the entries within the trip', () => {
  const notes = 'Visa\n\n# Wed, Jan 6, 2027\nBooked\n\n# Sat, Sep 11, 2027\nRain\n\n# Sat, Sep 11, 2021\nLast time';
  expect(splitPlan(notes, { ...options, insideOnly: true })).toEqual({
    days: [{ date: '2027-09-11', text: 'Rain' }],
    notes: 'Visa\n\n# Wed, Jan 6, 2027\nBooked\n\n# Sat, Sep 11, 2021\nLast time',
  });
});

const pieces = [
  '\n',
  '\n',
  '\n## ',
  '\n- ',
  '\n| ',
  ' | ',
  '**',
  ' ',
  ': ',
  ' – ',
  '-',
  '(',
  ')',
  ',',
  '🚗',
  'Day 1',
  'Day 2',
  'Days 3-4',
  'Sep 11',
  '12 September',
  '9/13',
  'Sat',
  '\n---\n',
  '[x]',
];
const anyPlan = fc
  .array(fc.option(fc.constantFrom(...pieces), { freq: 4 }), { maxLength: 60, size: 'max' })
  .map((parts) => parts.map((part, index) => part ?? ` w${index}w `).join(''));

test('splitting loses no word and doubles none', () => {
  const wordsIn = (text) => (text.match(/w\d+w/g) ?? []).sort();
  fc.assert(
    fc.property(anyPlan, fc.boolean(), (text, insideOnly) => {
      const { days, notes } = splitPlan(text, { ...options, insideOnly });
      expect(wordsIn([notes, ...days.map((day) => day.text)].join('\n'))).toEqual(wordsIn(text));
    }),
    { numRuns: 1500 },
  );
});

test('the date reader is given work in proportion to the text, however its lines run', () => {
  const read = jest.spyOn(dates, 'parseDay');
  let most = 0;
  fc.assert(
    fc.property(anyPlan, fc.constantFrom('\n', ' '), (piece, lineEnd) => {
      const text = piece.replaceAll('\n', lineEnd).repeat(50);
      read.mockClear();
      splitPlan(text, options);
      most = Math.max(most, read.mock.calls.reduce((sum, [typed]) => sum + typed.length, 0) / (text.length || 1));
    }),
  );
  expect([most > 0, most < 8]).toEqual([true, true]);
  read.mockRestore();
});

test.each([
  ['Day 2\nFlight home', 1],
  ['\nDay 2: Flight home', 1],
  ['Mar 11\nFlight home', 1],
  ['Ideas\nDay 2: Flight home', 0],
])('%j holds %i day', (text, count) => {
  const trip = { startDate: '2027-03-10', endDate: '2027-03-14' };
  expect(splitPlan(text, { trip, locale: 'en-US', today: '2027-01-06' }).days).toEqual(
    Array(count).fill({ date: '2027-03-11', text: 'Flight home' }),
  );
});
