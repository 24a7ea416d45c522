import { CACHE_TABLES, CACHE_VERSION, cacheDays, cacheTrips } from '@/lib/db/cacheRows';
import { selectJson, type Sql, transaction } from '@/lib/db/sql';
import { readTripPage } from '@/lib/db/tripRows';
import type { Progress } from '@/lib/rules/queue';

const PAGE = 100;

/**
 * Makes the summaries and search words again if other rules made them. Each page is a transaction that also records
 * how far the work has come, so an app that is ended meanwhile goes on from there.
 */
export async function rebuildCache(sql: Sql, onProgress?: Progress): Promise<void> {
  const [version, rebuiltTo, end] = await selectJson<[number, number | null, number]>(
    sql,
    'SELECT json_array(version, rebuilt_to, (SELECT max(rowid) FROM trips)) FROM cache_state',
  );
  let after = rebuiltTo;
  if (version !== CACHE_VERSION) {
    const empty = CACHE_TABLES.map((table) => `DELETE FROM ${table};`).join('');
    await transaction(sql, () =>
      sql.execAsync(`${empty} UPDATE cache_state SET version = ${CACHE_VERSION}, rebuilt_to = 0`),
    );
    after = 0;
  }
  while (after !== null) {
    if (after > 0) onProgress?.(after / end);
    const { trips, last } = await readTripPage(sql, after, PAGE);
    after = trips.length < PAGE ? null : last;
    await transaction(sql, async () => {
      await cacheTrips(sql, trips);
      await cacheDays(sql, trips);
      await sql.runAsync('UPDATE cache_state SET rebuilt_to = ?', [after]);
    });
  }
}
