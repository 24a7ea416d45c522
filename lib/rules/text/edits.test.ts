import * as fc from 'fast-check';
import { removesWords, whereItDiffers } from '@/lib/rules/text/differences';
import { bothReworded, keepBoth } from '@/lib/rules/text/keepBoth';

const lines = (text) => text.replaceAll(' / ', '\n');

test.each([
  ['[ ] Hat / [ ] Map', '[ ] Hat / [x] Map', '[ ] Cap / [ ] Map', '[ ] Cap / [x] Map'],
  ['[ ] Hat / [ ] Map', '[x] Hat / [ ] Map', '[ ] Hat / [ ] Pen / [ ] Map', '[x] Hat / [ ] Pen / [ ] Map'],
  ['- [] Hat', '- [x] Hat', '- [] Hat / - [] Pen', '- [x] Hat / - [] Pen'],
  ['[ ] Hat', '[x] Hat', '[ ] Sun hat', '[x] Sun hat'],
  ['[ ] Hat', '[ ] Sun hat', '[x] Hat', '[x] Sun hat'],
  ['[ ] Hat', '[x] Hat', '[ ] Visa', '[ ] Visa'],
  ['[ ] Hat / a / b', '[x] Hat / a / b', 'a / b / [ ] Hat', 'a / b / [x] Hat'],
  ['[x] Hat / [ ] Map', '[ ] Hat / [ ] Map', '[x] Hat / [x] Map', '[ ] Hat / [x] Map'],
  ['a / b / c', 'a', 'a / b / c / d', 'a / d'],
  ['a / b / c / d', 'a', 'a / b / new / c / d', 'a / new'],
  ['a', 'theirs', 'mine', 'theirs / mine'],
  ['a', 'a / same / b', 'a / same', 'a / same / b'],
])('%j, saved as %j and drafted as %j, becomes %j', (...texts) => {
  const [base, saved, mine, joined] = texts.map(lines);
  expect(keepBoth(base, saved, mine)).toBe(joined);
});

test.each([
  ['Code 1 / Taxi', 'Code 2 / Taxi', 'Code 3 / Taxi', true],
  ['Code 1 / Taxi', 'Code 2 / Taxi', 'Code 2 / Taxi / Bus', false],
  ['Code 1 / Taxi', 'Code 2 / Taxi', 'Code 1 / Tram', false],
  ['Code 1 / Taxi', 'Taxi', 'Code 3 / Taxi', false],
])('in %j, saved as %j and drafted as %j, both reworded a line: %s', (base, saved, mine, both) => {
  expect(bothReworded(...[base, saved, mine].map(lines))).toBe(both);
});

const someLines = fc.array(fc.constantFrom(...'abcdefgh', ''));

test('joining two edits loses no line that either wrote', () => {
  fc.assert(
    fc.property(someLines, someLines, someLines, (old, saved, mine) => {
      const joined = keepBoth(...[old, saved, mine].map((text) => text.join('\n'))).split('\n');
      expect(joined).toEqual(expect.arrayContaining([...saved, ...mine].filter((line) => line && !old.includes(line))));
    }),
    { numRuns: 1000 },
  );
});

test('whatever is ticked on one side and added or removed on the other, each box is there once, with its tick', () => {
  const box = fc.record({
    ticked: fc.boolean(),
    draft: fc.constantFrom('keep', 'keep', 'remove', 'add after', 'reword'),
  });
  fc.assert(
    fc.property(fc.array(box, { minLength: 1 }), (boxes) => {
      const line = (at, done, more = '') => `- [${done ? 'x' : ' '}] box${at}z${more}`;
      const drafted = (withTicks) =>
        boxes.flatMap(({ ticked, draft }, at) => [
          ...(draft === 'remove' ? [] : [line(at, withTicks && ticked, draft === 'reword' ? ' again' : '')]),
          ...(draft === 'add after' ? [`- [ ] new${at}`] : []),
        ]);
      const [base, saved] = [false, true].map((withTicks) =>
        boxes.map(({ ticked }, at) => line(at, withTicks && ticked)),
      );
      expect(keepBoth(...[base, saved, drafted(false)].map((text) => text.join('\n')))).toBe(drafted(true).join('\n'));
    }),
    { numRuns: 500 },
  );
});

test.each([
  ['', 'Rain', false],
  ['Walk', 'Walking', false],
  ['京都に行く', '京都と奈良に行く', false],
  ['Rain at noon', 'Cold. Rain at high noon!', false],
  ['- [] Hat\n☐ Map', '- [x] Hat\n☑ Map', false],
  ['a  b\n\nc\n', 'a b\nc', false],
  ['Rain', '', true],
  ['Go', 'A Grand tour of Oslo', true],
  ['Gate 12', 'Gate 1', true],
  ['aa', 'a', true],
  ['Fine 🏖️', 'Fine', true],
  ['first second', 'second first', true],
])('going from %j to %j removes words: %s', (before, after, removes) => {
  expect(removesWords(before, after)).toBe(removes);
});

test('a long version is shown from just before it differs', () => {
  const opening = 'The same long morning. '.repeat(40);
  expect(whereItDiffers(`${opening}Then rain.`, `${opening}Then sun.`)).toBe(
    '…morning. The same long morning. Then rain.',
  );
  expect(whereItDiffers('Rain\n\nSun', 'Snow')).toBe('Rain\nSun');
});
