import { insertRows, selectJson, type Sql } from '@/lib/db/sql';
import type { PhotoLink } from '@/lib/rules/photos/links';

export async function markLink(sql: Sql, tripId: string, assetId: string, missing: boolean): Promise<void> {
  const statement = 'UPDATE photo_links SET missing = ?1 WHERE trip_id = ?2 AND asset_id = ?3 AND missing != ?1';
  await sql.runAsync(statement, [Number(missing), tripId, assetId]);
}

/** The photos that have resolved on this install: all of them, or those that a trip links. A restore leaves them. */
export function readSeen(sql: Sql, tripId?: string): Promise<string[]> {
  const all = 'SELECT json_group_array(asset_id) FROM seen_photos';
  return tripId
    ? selectJson(sql, `${all} JOIN photo_links USING (asset_id) WHERE trip_id = ?`, tripId)
    : selectJson(sql, all);
}

export function markSeen(sql: Sql, assetIds: string[]): Promise<void> {
  return insertRows(
    sql,
    'seen_photos',
    'asset_id',
    assetIds.map((assetId) => [assetId]),
    'ON CONFLICT DO NOTHING',
  );
}

/** Gives a link its photo's details, and its identifier on this device. */
export async function updateLink(
  sql: Sql,
  tripId: string,
  was: string,
  { assetId, takenAt, width, height }: Omit<PhotoLink, 'sortIndex'>,
): Promise<void> {
  await sql.runAsync(
    'UPDATE OR IGNORE photo_links SET asset_id = ?, taken_at = ?, width = ?, height = ? WHERE trip_id = ? AND asset_id = ?',
    [assetId, takenAt ?? null, width ?? null, height ?? null, tripId, was],
  );
}
