import * as fc from 'fast-check';
import {
  appendNote,
  checklistProgress,
  insertMarker,
  MARKERS,
  noteBlocks,
  toggleCheck,
  untickAll,
} from '@/lib/rules/notes/notes';

const piece = fc.oneof(
  fc.constantFrom('\n', '\r\n', '\n- [ ] ', '\n- [x] ', '\n# ', '- [ ] ', '\u2028- [x] ', '$&'),
  fc.string({ unit: 'grapheme', maxLength: 4 }),
);
const anyNotes = fc.array(piece, { maxLength: 30 }).map((pieces) => pieces.join(''));

test('ticking a box changes that box and no other character', () => {
  fc.assert(
    fc.property(anyNotes, (notes) => {
      for (const { line, done } of noteBlocks(notes).filter((block) => block.kind === 'check')) {
        const ticked = toggleCheck(notes, line);
        expect(notes.split('').filter((unit, at) => unit !== ticked[at])).toEqual([done ? 'x' : ' ']);
        expect(noteBlocks(ticked).find((block) => block.line === line).done).toBe(!done);
        expect(toggleCheck(ticked, line)).toBe(notes);
      }
    }),
  );
});

test('unticking all keeps every box', () => {
  fc.assert(
    fc.property(anyNotes, (notes) => {
      expect(checklistProgress(untickAll(notes))).toEqual({ done: 0, total: checklistProgress(notes).total });
    }),
  );
});

test('only a marker at the start of a line is one', () => {
  expect(noteBlocks('# Pack\r\n- [X] Hat\r\n#1 stop\r\n\r\nnot - [ ] this\r\n')).toEqual([
    { kind: 'heading', line: 0, text: 'Pack' },
    { kind: 'check', line: 1, text: 'Hat', done: true },
    { kind: 'text', line: 2, text: '#1 stop\n\nnot - [ ] this' },
  ]);
});

test("a day's notes share one heading", () => {
  const first = appendNote('Plan', 'Monday', 'Landed');
  expect(appendNote(first, 'Monday', 'Dinner')).toBe('Plan\n\n# Monday\nLanded\n\nDinner');
  expect(appendNote('', 'Monday', 'Landed')).toBe('# Monday\nLanded');
});

test.each([
  ['|', '- [ ] |'],
  ['a\nHa|t\nb', 'a\n- [ ] Ha|t\nb'],
  ['- [ ] Hat|', '- [ ] Hat\n- [ ] |'],
  ['- [ ] |', '|'],
  ['# Ha|t', '- [ ] Ha|t'],
])('the checkbox button turns %j into %j', (before, after) => {
  const { notes, caret } = insertMarker(before.replace('|', ''), before.indexOf('|'), MARKERS.check);
  expect(`${notes.slice(0, caret)}|${notes.slice(caret)}`).toBe(after);
});
