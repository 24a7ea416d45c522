import { journalDatabase, useJournal } from '@/lib/journal/store';
import { walkJournal } from '@/lib/journal/walkJournal';
import { phone } from '@/test/phone';
import { openWith, someTrips } from '@/test/trips';

async function titles(trips) {
  const all = [];
  for await (const { title } of trips) all.push(title);
  return all;
}

test('a walk leaves out a trip that Restore would refuse, and only then reports damage', async () => {
  const [first, second] = someTrips(2);
  await openWith([first, second]);
  const walk = async () => [await walkJournal(journalDatabase(), titles), useJournal.getState().damaged];
  expect(await walk()).toMatchObject([{ result: [first.title, second.title], unreadable: 0 }, false]);
  phone.database.run('UPDATE trips SET rating = 9 WHERE id = ?', [first.id]);
  expect(await walk()).toMatchObject([{ result: [second.title], unreadable: 1 }, true]);
});
