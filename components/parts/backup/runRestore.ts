import { ask, explainFailure, withProgress } from '@/components/kit/dialogs';
import { HistoryIcon } from '@/components/kit/icons';
import { showTrips } from '@/components/shell/navigate';
import { notify } from '@/components/shell/notify';
import { offerUndo } from '@/components/shell/undoOffers';
import { compareWithJournal, type Comparison } from '@/lib/backup/compare';
import { parseBackup } from '@/lib/backup/parseBackup';
import { addMissingTrips, restoreTrips } from '@/lib/backup/restore';
import { NotText } from '@/lib/device/files/readText';
import { NotABackup } from '@/lib/formats/backup/read';
import { counted, someOf } from '@/lib/rules/text/plain';

function changes(label: string, titles: string[]): string {
  return titles.length > 0 ? `${label}: ${someOf(titles, 5)}` : '';
}

function describe({ trips, present, lost, changed, missing }: Comparison): string {
  const differences = [
    changes('Lost', lost),
    changes('Changed', changed),
    changes(
      'Added',
      missing.map((trip) => trip.title),
    ),
  ];
  const counts = `This device has ${counted(present, 'trip')}. The backup has ${counted(trips.length, 'trip')}.`;
  const wayBack = present > 0 && 'Your present journal is kept under "Before restore".';
  return [counts, differences.filter(Boolean).join('\n') || 'They are the same.', wayBack].filter(Boolean).join('\n\n');
}

async function restore(read: () => Promise<string>): Promise<void> {
  const comparison = await withProgress(HistoryIcon, 'Reading the backup', async (report) => {
    const trips = await parseBackup(await read(), (part) => report(part / 2));
    return compareWithJournal(trips, (part) => report((1 + part) / 2));
  });
  const { trips, present, missing } = comparison;
  const adding = present > 0 && missing.length > 0 ? ([{ label: 'Add missing trips', kind: 'tinted' }] as const) : [];
  const answer = await ask({
    icon: HistoryIcon,
    title: 'Replace all trips on this device?',
    message: describe(comparison),
    choices: [{ label: 'Replace', kind: 'danger' }, ...adding, { label: 'Cancel' }],
  });
  if (answer === 'Cancel') return;
  if (answer === 'Replace') {
    await withProgress(HistoryIcon, 'Restoring', (report) => restoreTrips(comparison, report));
    notify(`Restored ${counted(trips.length, 'trip')}`);
  } else {
    const undo = await withProgress(HistoryIcon, 'Restoring', (report) => addMissingTrips(comparison, report));
    const titles = missing.map((trip) => trip.title);
    offerUndo(`Added ${counted(missing.length, 'trip')}`, someOf(titles, 1), undo);
  }
  showTrips();
}

/** The whole restore, from any source: read, check, ask, replace. */
export function runRestore(read: () => Promise<string>): Promise<void> {
  return restore(read).catch((error) => {
    const notOurs = `This is not a journal backup. ${error instanceof NotText ? `${error.message}. ` : ''}For a spreadsheet or a calendar, use "Import trips".`;
    return explainFailure('Nothing was changed')(
      error instanceof NotABackup || error instanceof NotText ? notOurs : error,
    );
  });
}
