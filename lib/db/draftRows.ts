import { selectJson, type Sql } from '@/lib/db/sql';
import { type Draft, draftBody, type DraftKey } from '@/lib/formats/draft';

export type DraftRow = DraftKey & { body: string };

/** The body comes as text, unread, so that a damaged one cannot fail the query. Version 1 had no dates. */
export const DRAFT_ROW = `json_object('kind', kind, 'tripId', trip_id, 'date', coalesce(date, ''), 'body', CAST(body AS TEXT))`;

export function readDraftRows(sql: Sql): Promise<DraftRow[]> {
  return selectJson(sql, `SELECT json_group_array(${DRAFT_ROW} ORDER BY rowid) FROM drafts`);
}

export async function writeDraftRow(sql: Sql, { kind, tripId, date = '', body }: DraftRow): Promise<void> {
  await sql.runAsync('INSERT OR REPLACE INTO drafts VALUES (?, ?, ?, ?)', [kind, tripId, date, body]);
}

export function writeDraft(sql: Sql, draft: Draft): Promise<void> {
  return writeDraftRow(sql, { ...draft, body: draftBody(draft) });
}

export async function eraseDraft(sql: Sql, { kind, tripId, date = '' }: DraftKey): Promise<void> {
  await sql.runAsync('DELETE FROM drafts WHERE (kind, trip_id, date) = (?, ?, ?)', [kind, tripId, date]);
}
