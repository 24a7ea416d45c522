// Earlier versions of notes, plans and diaries. Their owner is their trip, or its entry in Recently deleted.
import { LIMITS } from '@/constants/limits';
import { type Cell, GIVEN, insertRows, selectJson, type Sql } from '@/lib/db/sql';
import type { Day } from '@/lib/rules/dates/day';
import type { DayPart, TextTarget } from '@/lib/rules/days/days';

/** `keptAt` is when the text was replaced or discarded. */
export type TextVersion = { id: number; keptAt: string; text: string };

/** The day that a version is filed under. */
export type Filing = { id: number; kind: DayPart; date: Day };

const COLUMNS = 'owner_id, kind, date, kept_at, text';
const OF_TEXT = '(owner_id, kind, date) = (?, ?, ?)';
const EXPIRED = `julianday(?) - julianday(kept_at) > ${LIMITS.versionDays}`;

const keyOf = ({ tripId, kind, date = '' }: TextTarget): string[] => [tripId, kind, date];

/** Newest first. */
export function readVersions(sql: Sql, target: TextTarget, now: string): Promise<TextVersion[]> {
  const version = `json_object('id', id, 'keptAt', kept_at, 'text', text)`;
  const query = `SELECT json_group_array(${version} ORDER BY id DESC) FROM text_versions WHERE ${OF_TEXT} AND NOT ${EXPIRED}`;
  return selectJson(sql, query, ...keyOf(target), now);
}

/** A text that is kept already becomes the newest. */
export async function insertVersion(sql: Sql, target: TextTarget, text: string, now: string): Promise<void> {
  await sql.runAsync(`DELETE FROM text_versions WHERE ${OF_TEXT} AND text = ?`, [...keyOf(target), text]);
  await insertRows(sql, 'text_versions', COLUMNS, [[...keyOf(target), now, text]]);
}

/** Leaves each of a trip's texts with as many versions as it may keep, the newest. */
export async function trimVersions(sql: Sql, tripId: string): Promise<void> {
  await sql.runAsync(
    `DELETE FROM text_versions WHERE id IN (SELECT id FROM (
      SELECT id, row_number() OVER (PARTITION BY kind, date ORDER BY id DESC) AS age FROM text_versions WHERE owner_id = ?
    ) WHERE age > ?)`,
    [tripId, LIMITS.versions],
  );
}

export function readFilings(sql: Sql, tripId: string): Promise<Filing[]> {
  const filing = `json_object('id', id, 'kind', kind, 'date', date)`;
  return selectJson(
    sql,
    `SELECT json_group_array(${filing}) FROM text_versions WHERE owner_id = ? AND date > ''`,
    tripId,
  );
}

export async function refileVersions(sql: Sql, filings: Filing[]): Promise<void> {
  await sql.runAsync(
    `UPDATE text_versions SET date = value ->> 'date' FROM json_each(?) WHERE text_versions.id = value ->> 'id'`,
    [JSON.stringify(filings)],
  );
}

export async function handVersionsOver(sql: Sql, fromOwner: string, toOwner: string): Promise<void> {
  await sql.runAsync('UPDATE text_versions SET owner_id = ? WHERE owner_id = ?', [toOwner, fromOwner]);
}

export async function eraseVersionsOfText(sql: Sql, target: TextTarget): Promise<void> {
  await sql.runAsync(`DELETE FROM text_versions WHERE ${OF_TEXT}`, keyOf(target));
}

export async function eraseVersionsOfOwners(sql: Sql, ownerIds: string[]): Promise<void> {
  await sql.runAsync(`DELETE FROM text_versions WHERE owner_id IN ${GIVEN}`, [JSON.stringify(ownerIds)]);
}

export async function eraseExpiredVersions(sql: Sql, now: string): Promise<void> {
  await sql.runAsync(`DELETE FROM text_versions WHERE ${EXPIRED}`, [now]);
}

/** A whole version, in the form that `insertVersionRows` takes. */
export const VERSION_ROW = `json_array(id, ${COLUMNS})`;

export function insertVersionRows(sql: Sql, rows: Cell[][]): Promise<void> {
  return insertRows(sql, 'text_versions', `id, ${COLUMNS}`, rows, 'ON CONFLICT DO NOTHING');
}
