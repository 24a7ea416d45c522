import { HistoryIcon } from '@/components/icons';
import { ask, explainFailure, withProgress } from '@/components/shell/dialogs';
import { showTrips } from '@/components/shell/navigate';
import { notify } from '@/components/shell/notify';
import { parseBackup } from '@/lib/backup/parseBackup';
import { countStoredTrips, restoreTrips } from '@/lib/backup/restore';
import { counted } from '@/lib/rules/text/plain';

async function restore(read: () => Promise<string>): Promise<void> {
  const [trips, present] = await withProgress(HistoryIcon, 'Reading the backup', async (report) =>
    Promise.all([parseBackup(await read(), report), countStoredTrips()]),
  );
  const wayBack = present > 0 ? ' Your present journal is kept under "Before restore".' : '';
  const answer = await ask({
    icon: HistoryIcon,
    title: 'Replace all trips on this device?',
    message: `This device has ${counted(present, 'trip')}. The backup has ${counted(trips.length, 'trip')}.${wayBack}`,
    choices: [{ label: 'Replace', kind: 'danger' }, { label: 'Cancel' }],
  });
  if (answer !== 'Replace') return;
  await withProgress(HistoryIcon, 'Restoring', (report) => restoreTrips(trips, report));
  notify(`Restored ${counted(trips.length, 'trip')}`);
  showTrips();
}

/** The whole restore, from any source: read, check, ask, replace. */
export function runRestore(read: () => Promise<string>): Promise<void> {
  return restore(read).catch(explainFailure('Nothing was changed'));
}
