import { backUp, databaseWith, memoryFolder, someTrips } from '@/test/trips';

const LONG_DAYS = `WITH RECURSIVE days (n) AS (SELECT 1 UNION SELECT n + 1 FROM days LIMIT 1200),
  text (long) AS (SELECT printf('%.*c', 10000, '語'))
  INSERT INTO trip_days SELECT id, date(2450000 + n), long, long, '[]' FROM trips, days, text`;

test('a backup that would pass 64 MiB fails and prunes nothing', async () => {
  const { raw, database } = await databaseWith(someTrips(1));
  const folder = memoryFolder();
  for (let count = 0; count < 5; count++) await backUp(database, folder);
  const before = new Map(folder.files);
  raw.run(LONG_DAYS);
  await expect(backUp(database, folder)).rejects.toThrow('at most 64 MiB');
  expect(folder.files).toEqual(before);
});
