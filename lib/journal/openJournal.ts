import { readCharactersWritten } from '@/lib/db/backupCounters';
import { loadDrafts } from '@/lib/journal/drafts';
import { connectJournal, journalDatabase, showOpenFailure, useJournal } from '@/lib/journal/store';
import { readListTop, showListFrom } from '@/lib/journal/tripList';

/** Resolves once the first screen can be shown. A failure is not thrown: the store holds it, for a screen to explain. */
export function openJournal(): Promise<void> {
  connectJournal();
  return journalDatabase()
    .read(async (sql) => {
      const [top, charactersWritten] = await Promise.all([
        readListTop(sql),
        readCharactersWritten(sql),
        loadDrafts(sql),
      ]);
      useJournal.setState({ preparing: null, charactersWritten });
      showListFrom(top);
    })
    .catch(showOpenFailure);
}
