import { selectJson, type Sql } from '@/lib/db/database';
import type { TripForm } from '@/lib/rules/trips/form';
import type { Trip } from '@/lib/rules/trips/schema';

/** Unsaved work in the Editor. `base` is the trip as it was when the work began, or null for a new trip. */
export type FormDraft = { kind: 'form'; tripId: string; base: Trip | null; form: TripForm };
/** Unsaved text in Detail's "Add note" box. */
export type NoteDraft = { kind: 'note'; tripId: string; title: string; text: string };
export type Draft = FormDraft | NoteDraft;
export type DraftKey = Pick<Draft, 'kind' | 'tripId'>;

export function readDrafts(sql: Sql): Promise<Draft[]> {
  return selectJson(sql, 'SELECT json_group_array(json(body) ORDER BY rowid) FROM drafts');
}

export async function writeDraft(sql: Sql, draft: Draft): Promise<void> {
  await sql.runAsync('INSERT OR REPLACE INTO drafts VALUES (?, ?, ?)', [
    draft.kind,
    draft.tripId,
    JSON.stringify(draft),
  ]);
}

export async function eraseDraft(sql: Sql, { kind, tripId }: DraftKey): Promise<void> {
  await sql.runAsync('DELETE FROM drafts WHERE kind = ? AND trip_id = ?', [kind, tripId]);
}
