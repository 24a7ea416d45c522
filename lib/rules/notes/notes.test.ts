import * as fc from 'fast-check';
import { textBlocks } from '@/lib/rules/notes/blocks';
import { checklistProgress, toggleCheck, untickAll } from '@/lib/rules/notes/boxes';
import { continueList, markLines } from '@/lib/rules/notes/editing';
import { markdown } from '@/lib/rules/notes/markdown';
import { firstLine, plainWords } from '@/lib/rules/notes/plainWords';
import { spansOf } from '@/lib/rules/notes/spans';

const words = (text) =>
  text
    .split(/(\n)/)
    .flatMap(spansOf)
    .map((span) => span.text)
    .join('');
const shown = (text) =>
  textBlocks(text)
    .map((block) =>
      block.rows ? block.rows.flat().map(words).join('|') : [block.marker, words(block.text)].filter(Boolean).join(' '),
    )
    .join('\n');

test.each([
  ['- [ ] a', '- [x] a'],
  ['* [x] a', '* [ ] a'],
  ['+ [ ] a', '+ [x] a'],
  ['1. [ ] a', '1. [x] a'],
  ['      - [X] a', '      - [ ] a'],
  ['- [] a', '- [x] a'],
  ['-[ ]a', '-[x]a'],
  ['[ ] a', '[x] a'],
  ['> - [ ] a', '> - [x] a'],
  ['☐ a', '☑ a'],
  ['☑ a', '☐ a'],
])('"%s" is a box, and a tick makes it "%s"', (line, ticked) => {
  const around = (middle) => `Pack\r\n\u00a0\r${middle}\nEnd`;
  expect(textBlocks(around(line))).toMatchObject([
    { text: 'Pack' },
    { kind: 'box', line: 2, text: 'a' },
    { text: 'End' },
  ]);
  expect(toggleCheck(around(line), 2)).toBe(around(ticked));
});

test.each([
  ['See https://example.org/a_(b).', 'https://example.org/a_(b)', 'https://example.org/a_(b)'],
  ['www.example.org', 'www.example.org', 'http://www.example.org'],
  ['desk@example.org,', 'desk@example.org', 'mailto:desk@example.org'],
  ['Call +351 21 555 0142.', '+351 21 555 0142', 'tel:+351215550142'],
  ['+44 (0)20 7946 0958 10:30', '+44 (0)20 7946 0958', 'tel:+442079460958'],
  ['[map](https://example.org)', 'map', 'https://example.org'],
  ['![view](https://example.org/v.png)', 'view', 'https://example.org/v.png'],
])('"%s" holds one link', (line, text, href) => {
  expect(spansOf(line).filter((span) => span.href)).toMatchObject([{ text, href }]);
});

test.each([
  '2*3*4',
  '<b>bold</b>',
  'file_name_here',
  'a\n\n    indented',
  '3. a\n7. b\n9. c',
  '\\* &amp; `x` ~~y~~',
  '[a]: b',
  'Title\n===\n\nNext\n---',
  '>5 km',
  '#',
  '5* hotel\n4* hotel',
  '+5 degrees',
  '[a](javascript:alert(1))',
  'file:///etc/hosts',
  '[a](tripjournal://edit)',
])('%j shows as typed, with no link', (text) => {
  expect([shown(text), spansOf(text).filter((span) => span.href)]).toEqual([text, []]);
});

test('headings, emphasis, nested lists, quotes and ragged tables are understood', () => {
  expect(textBlocks('## Go\n- a\n  1) b\n\n> c\n\n|x|y|\n|-|-|\n|1|2|3|\nafter')).toMatchObject([
    { kind: 'heading', level: 2, text: 'Go' },
    { kind: 'item', indent: 0, marker: '•', text: 'a' },
    { kind: 'item', indent: 1, marker: '1)', text: 'b' },
    { kind: 'text', quoted: true, text: 'c' },
    {
      kind: 'table',
      rows: [
        ['x', 'y'],
        ['1', '2', '3'],
      ],
    },
    { kind: 'text', text: 'after' },
  ]);
  expect(spansOf('**a _b_**')).toMatchObject([
    { text: 'a ', bold: true, italic: false },
    { text: 'b', bold: true, italic: true },
  ]);
});

const marks = [
  '\n',
  '\n',
  '\r\n',
  ' ',
  '    ',
  '\t',
  '\u00a0',
  '# ',
  '- ',
  '3. ',
  '> ',
  '>'.repeat(30),
  '[ ] ',
  '[x]',
  '☐',
  '*',
  '**',
  '_',
  '|',
  '\n|-|-|\n',
  '[',
  ']',
  '(',
  ')',
  '!',
  '\\',
  '<',
  '`',
];
const anyText = fc
  .array(fc.option(fc.constantFrom(...marks), { freq: 3 }), { maxLength: 40, size: 'max' })
  .map((parts) => parts.map((part, index) => part ?? `w${index}w`).join(''));

test('every word of any text is shown, once', () => {
  fc.assert(
    fc.property(anyText, (text) => void expect(shown(text).match(/w\d+w/g)).toEqual(text.match(/w\d+w/g))),
    { numRuns: 3000 },
  );
});

test('a tick flips its own box and changes only its mark', () => {
  const boxes = (text) => textBlocks(text).filter((block) => block.kind === 'box');
  fc.assert(
    fc.property(anyText, (text) => {
      for (const { line } of boxes(text)) {
        const ticked = toggleCheck(text, line);
        expect(boxes(ticked)).toEqual(
          boxes(text).map((box) => (box.line === line ? { ...box, done: !box.done } : box)),
        );
        const at = [...ticked].findIndex((letter, index) => letter !== text[index]);
        expect(ticked.slice(at + 1)).toBe(text.slice(text[at] === ']' ? at : at + 1));
      }
      expect(checklistProgress(untickAll(text))).toEqual({ ...checklistProgress(text), done: 0 });
    }),
    { numRuns: 2000 },
  );
});

/** "‹" and "›" mark a selection, and "‸" the caret. */
function edited(marked) {
  const both = marked.replace('‸', '‹›');
  return { text: both.replace(/[‹›]/g, ''), selection: { start: both.indexOf('‹'), end: both.indexOf('›') - 1 } };
}

test.each([
  ['‸', 'box', '- [ ] ‸'],
  ['a\n- b‸c', 'heading', 'a\n# b‸c'],
  ['a‹a\n\n  * b\n›c', 'box', '‹- [ ] aa\n\n  - [ ] b›\nc'],
  ['‹- a\n1. b›', 'list', '‹a\nb›'],
])('%j marked as %s is %j', (before, kind, after) => {
  expect(markLines(edited(before), kind)).toEqual(edited(after));
});

test.each([
  ['- a‸', '- a\n- ‸'],
  ['  * [x] a‸\nb', '  * [x] a\n  * [ ] ‸\nb'],
  ['9) a‸b', '9) a\n10) ‸b'],
  ['- a\n- [ ] ‸', '- a\n‸'],
  ['- a\n‸', null],
  ['# a‸', null],
])('Enter at %j gives %j', (before, after) => {
  const { text, selection } = edited(before);
  expect(continueList(text, before.replace('‸', '\n'), selection.end + 1)).toEqual(after && edited(after));
});

test.each([
  ['\n## **Nara** at [8](https://example.org)\nmore', 'Nara at 8'],
  ['- [x] 2*3*4', '2*3*4'],
  ['| 07:40 | Pier |\n|-|-|', '07:40 · Pier'],
  ['| 07:40 | Pier |', '| 07:40 | Pier |'],
  ['- [ ]\n1. **Tram _28_**', '1. Tram 28'],
  [`${'\n'.repeat(2000)}Late`, 'Late'],
])('the first line of %j is "%s"', (text, line) => {
  expect(firstLine(text)).toBe(line);
});

test('search reads any text as the screen shows it', () => {
  const letters = (text) => text.replace(/[\s|·•]/g, '');
  fc.assert(
    fc.property(anyText, (text) => void expect(letters(plainWords(text, 'labels only'))).toBe(letters(shown(text)))),
    { numRuns: 3000 },
  );
});

test.each([
  ['[the **map**](https://example.org/Belém_(tower))', 'the map https://example.org/Belém_(tower)'],
  ['![view](https://example.org/v.png)', 'view https://example.org/v.png'],
  ['www.example.org, <https://example.org> +351 21 555 0142', 'www.example.org, https://example.org +351 21 555 0142'],
])('search reads the links of %j as "%s"', (text, read) => {
  expect(plainWords(text)).toBe(read);
});

test('plain text is not parsed, and a first line parses only the head of its text', () => {
  const parsers = [jest.spyOn(markdown.block, 'parse'), jest.spyOn(markdown, 'parseInline')];
  const plain = 'Up at 7, then 2 trams.\n\nA well-earned lunch (cod).';
  expect([plainWords(plain), firstLine(plain)]).toEqual([plain, 'Up at 7, then 2 trams.']);
  for (const parser of parsers) expect(parser).not.toHaveBeenCalled();
  expect(firstLine('- **Tram**\n'.repeat(900))).toBe('Tram');
  expect(parsers.flatMap((parser) => parser.mock.calls.map(([text]) => text)).join('').length).toBeLessThan(1100);
  for (const parser of parsers) parser.mockRestore();
});
