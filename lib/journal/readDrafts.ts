import { eraseDraft, readDraftRows, writeDraft } from '@/lib/db/draftRows';
import { type Sql, transaction } from '@/lib/db/sql';
import { recordFailure } from '@/lib/device/failures';
import { newId } from '@/lib/device/newId';
import { type Draft, readDraft, textOfDraft } from '@/lib/formats/draft';

/** The stored drafts. The text of one that cannot be read becomes a note of no trip, which nothing else overwrites. */
export async function readDrafts(sql: Sql): Promise<Draft[]> {
  const drafts: Draft[] = [];
  for (const row of await readDraftRows(sql)) {
    const read = readDraft(row.body);
    const draft = read ?? {
      kind: 'note',
      tripId: newId(),
      title: 'Recovered draft',
      base: '',
      text: textOfDraft(row.body),
    };
    drafts.push(draft);
    if (read) continue;
    await transaction(sql, () => writeDraft(sql, draft).then(() => eraseDraft(sql, row))).catch(
      recordFailure('A recovered draft could not be stored'),
    );
  }
  return drafts;
}
