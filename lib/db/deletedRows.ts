import { LIMITS } from '@/constants/limits';
import { selectJson, type Sql } from '@/lib/db/sql';
import type { Day } from '@/lib/rules/dates/day';

/** `id` is the deletion's own, since a restore can bring a trip back to be deleted again. */
export type DeletedTrip = { id: string; title: string; deletedOn: Day };

/** The trip is held as a backup file and its drafts as their bodies, so that each keeps its format's version. */
export type DeletedCopy = DeletedTrip & { file: string; drafts: string[] };

const LISTED = `'id', id, 'title', title, 'deletedOn', deleted_on`;

export const DELETED_COPY = `json_object(${LISTED}, 'file', file, 'drafts', json(drafts))`;

export function listDeleted(sql: Sql): Promise<DeletedTrip[]> {
  return selectJson(sql, `SELECT json_group_array(json_object(${LISTED}) ORDER BY rowid DESC) FROM deleted_trips`);
}

export function readDeleted(sql: Sql, id: string): Promise<DeletedCopy | null> {
  return selectJson(sql, `SELECT ${DELETED_COPY} FROM deleted_trips WHERE id = ?`, id);
}

export async function insertDeleted(sql: Sql, { id, title, deletedOn, drafts, file }: DeletedCopy): Promise<void> {
  await sql.runAsync(`INSERT OR REPLACE INTO deleted_trips VALUES (?, ?, ?, '[]', ?, ?)`, [
    id,
    title,
    deletedOn,
    JSON.stringify(drafts),
    file,
  ]);
}

export async function eraseDeleted(sql: Sql, id: string): Promise<void> {
  await sql.runAsync('DELETE FROM deleted_trips WHERE id = ?', [id]);
}

/**
 * Counts today as a day on which the app was opened, and erases the copies that have waited long enough. A copy goes only
 * once the app has also been opened on several days, so that a wrong clock cannot empty the list. Returns their ids.
 */
export async function ageDeleted(sql: Sql, today: Day): Promise<string[]> {
  await sql.runAsync(
    `UPDATE deleted_trips SET opened_on = json_insert(opened_on, '$[#]', ?1)
    WHERE json_array_length(opened_on) < ?2 AND NOT instr(deleted_on || opened_on, ?1)`,
    [today, LIMITS.deletedOpenings],
  );
  const ids = await selectJson<string[]>(
    sql,
    `SELECT json_group_array(id) FROM deleted_trips
    WHERE julianday(?) - julianday(deleted_on) > ? AND json_array_length(opened_on) >= ?`,
    today,
    LIMITS.deletedDays,
    LIMITS.deletedOpenings,
  );
  for (const id of ids) await eraseDeleted(sql, id);
  return ids;
}
