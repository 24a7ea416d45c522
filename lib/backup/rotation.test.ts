import { filesToPrune, ownFiles } from '@/lib/backup/rotation';
import { nameBackup } from '@/lib/formats/backup/names';

/**
 * Files in the order that they were written, numbered from 1. A letter is a journal: a capital if the user wrote in it,
 * small if it is as it was restored. "!" marks a partial file, and "?" one that has not uploaded.
 */
const filesOf = (history) =>
  history
    .split(' ')
    .map((file, index) => ({
      name: file,
      sequence: index + 1,
      fingerprint: file[0].toLowerCase(),
      origin: file.includes('!') ? 'partial' : /[A-Z]/.test(file) ? 'written' : 'restored',
      upload: file.includes('?') ? 'waiting' : 'done',
    }))
    .reverse();

const pruned = (history, restoresAfter) =>
  filesToPrune(filesOf(history), restoresAfter)
    .map((file) => file.sequence)
    .sort((a, b) => a - b);

test('an install owns only the files that bear its id, in the order that it wrote them', () => {
  const [mine, theirs] = ['3fa85f64b2c1', '000000000000'];
  const named = (year, installId, sequence) =>
    nameBackup(`${year}-01-06T20:15:00Z`, 1, installId && { installId, sequence });
  const names = [
    named(2030, mine, 9),
    named(2020, mine, 10),
    named(2027, mine, 2),
    named(2027, theirs, 11),
    named(2027),
    'a.json',
  ];
  expect(
    ownFiles(
      names.map((name) => ({ name, upload: 'done' })),
      mine,
    ),
  ).toEqual([
    { name: names[1], upload: 'done', sequence: 10 },
    { name: names[0], upload: 'done', sequence: 9 },
    { name: names[2], upload: 'done', sequence: 2 },
  ]);
});

test('an empty folder has nothing to prune', () => expect(filesToPrune([], [3])).toEqual([]));

test.each([
  ['five files all stay, even twins', 'A A A A A', []],
  ['the oldest journals go once there are five newer', 'A B C D E F G', [1, 2]],
  ['the older of two twins goes before any other journal', 'A B C D C E', [3]],
  ['of several twins the oldest goes', 'A B B B C D', [2]],
  ['a twin goes before a restored journal', 'a B C C D E', [3]],
  ['the oldest restored journal goes before any written one', 'A b C d E F', [2]],
  ['a partial file goes before any written one', 'A B C! D E F', [3]],
  ['a restored journal pushes out no written one', 'A B C D E f?', []],
  ['the newest file stays though it holds nothing newly written', 'A B C D E F g?', [1]],
  ['a partial file pushes out only older partial ones', 'A B C D! E F G H! I!', [4, 8]],
  ['the newest uploaded file stays while newer ones wait', 'A B C? D? E? F? G?', [1]],
  ['a partial file does not count as the newest uploaded one', 'A B! C? D? E? F? G?', [2]],
])('%s', (_, history, gone) => expect(pruned(history, [])).toEqual(gone));

test.each([
  ['the journal that a restore replaced stays beside five newer ones', 'A B C D E F G H', [2], [1, 3]],
  ['a restore before the first backup keeps nothing', 'A B C D E F', [0], [1]],
  ['a later restore still keeps the journal that it replaced', 'A B C D E F G', [0, 1], [2]],
  ['a restored journal that is replaced unedited does not displace the written one', 'A b C D E F G', [1, 2], [2]],
  ['an uploaded file stands in for a replaced one that still waits', 'A B C? D E F G H', [3], [1]],
  ['a replaced journal stays though its twin stands in for another', 'A B A C? D E F G H', [1, 4], [2]],
  ['a journal that two restores replaced is kept once', 'A B A C D E F G', [1, 2, 3], [1]],
  ['a stand-in goes when its twin is the replaced journal', 'A A? B C D E F', [2], [1]],
  ['only the five last replaced journals stay beside the rotation', 'A B C D E F G H I J K', [1, 2, 3, 4, 5, 6], [1]],
  ['a sixth replaced journal goes before a written one', 'A B C D E F G H I J K', [2, 3, 4, 5, 6, 7], [2]],
])('%s', (_, history, restoresAfter, gone) => expect(pruned(history, restoresAfter)).toEqual(gone));
