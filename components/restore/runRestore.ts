import { router } from 'expo-router';
import { CircleAlert, HistoryIcon } from '@/components/icons';
import { notify } from '@/components/shell/notify';
import type { Dialogs } from '@/components/shell/useDialog';
import { parseBackup } from '@/lib/backup/format';
import { countStoredTrips, restoreTrips } from '@/lib/backup/restore';
import { counted, reasonOf } from '@/lib/rules/text/plain';

/** The whole restore, from any source: read, check, ask, replace. */
export async function runRestore(read: () => Promise<string>, dialogs: Dialogs): Promise<void> {
  try {
    const onReading = dialogs.wait(HistoryIcon, 'Reading the backup');
    const trips = await parseBackup(await read(), onReading);
    const present = await countStoredTrips();
    const wayBack = present > 0 ? ' Your present journal is kept under "Before restore".' : '';
    const answer = await dialogs.ask({
      icon: HistoryIcon,
      title: 'Replace all trips on this device?',
      message: `This device has ${counted(present, 'trip')}. The backup has ${counted(trips.length, 'trip')}.${wayBack}`,
      choices: [{ label: 'Replace', kind: 'danger' }, { label: 'Cancel' }],
    });
    if (answer !== 'Replace') return;
    await restoreTrips(trips, dialogs.wait(HistoryIcon, 'Restoring'));
    notify(`Restored ${counted(trips.length, 'trip')}`);
  } catch (error) {
    await dialogs.ask({
      icon: CircleAlert,
      title: 'Nothing was changed',
      message: reasonOf(error),
      choices: [{ label: 'OK' }],
    });
    return;
  }
  await dialogs.close();
  if (router.canDismiss()) router.dismissAll();
  router.navigate('/');
}
