import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { parseBackup } from '@/lib/backup/parseBackup';
import { CACHE_TABLES, CACHE_VERSION } from '@/lib/db/cacheRows';
import { createDatabase } from '@/lib/db/database';
import { connectTo, rows } from '@/test/fakes/sqlite';
import { aTrip, databaseWith, someTrips } from '@/test/trips';

const cacheIn = (raw) => CACHE_TABLES.map((table) => rows(raw, `SELECT * FROM ${table} ORDER BY 1, 2, 3`));

test('a cache of another version is rebuilt, with progress, at whichever step the app is ended', async () => {
  const { raw } = await databaseWith(someTrips(250));
  const right = cacheIn(raw);
  let reports;
  for (let endAt = 0, finished = false; !finished; endAt++) {
    raw.run(
      `UPDATE trip_summaries SET summary = '{}'; UPDATE trip_words SET words = ''; UPDATE cache_state SET version = -1`,
    );
    reports = [];
    finished = await new Promise((resolve) => {
      let steps = 0;
      const connection = connectTo(raw, () => steps++ === endAt && new Promise(() => resolve(false)));
      createDatabase(Promise.resolve(connection), { onPreparing: (part) => reports.push(part) }).read(async () =>
        resolve(true),
      );
    });
    await createDatabase(Promise.resolve(connectTo(raw))).read(async () => {});
    expect(cacheIn(raw)).toEqual(right);
  }
  expect(reports).toEqual([0.4, 0.8]);
});

test('CACHE_VERSION has risen if what is cached has changed', async () => {
  const fixture = await parseBackup(readFileSync('test/fixtures/backup-v2.json', 'utf8'));
  const { raw } = await databaseWith([...fixture, aTrip({ id: 'odd', title: 'Oʻahu, Łódź & “Straße” – Đà Nẵng' })]);
  const digest = createHash('sha1')
    .update(JSON.stringify(cacheIn(raw)))
    .digest('hex');
  expect(`${CACHE_VERSION} ${digest}`).toBe('5 256d8d787d6a7ad1728b370721d3ac19133b7b33');
});
