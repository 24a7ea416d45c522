import { ask, explainFailure, withProgress } from '@/components/kit/dialogs';
import { HistoryIcon, ShareIcon } from '@/components/kit/icons';
import { openRestore } from '@/components/shell/navigate';
import { notify, notifyFailure } from '@/components/shell/notify';
import { backUpNow, turnBackupOn } from '@/lib/backup/service';
import type { Progress } from '@/lib/rules/queue';
import { counted } from '@/lib/rules/text/plain';

export async function switchBackupOn(): Promise<void> {
  if (!(await turnBackupOn()).othersFound) return;
  const answer = await ask({
    icon: HistoryIcon,
    title: 'There are backups here already',
    message: 'You can bring one back before you go on. New backups never remove them.',
    choices: [{ label: 'Restore first', kind: 'primary' }, { label: 'Not now' }],
  });
  if (answer === 'Restore first') openRestore();
}

export async function backUpByHand(): Promise<void> {
  const outcome = await backUpNow();
  if (outcome === 'blank') notify('Nothing to back up yet');
  else if (outcome !== undefined) notify(`Backed up ${counted(outcome, 'trip')}`);
}

/** Runs an export, which returns how many trips it had to leave out. Tells whether a file was handed over. */
export async function runExport(work: (report: Progress) => Promise<number>): Promise<boolean> {
  const unreadable = await withProgress(ShareIcon, 'Preparing your export', work).catch(
    notifyFailure('Nothing was exported'),
  );
  if (unreadable) await explainFailure('The export is incomplete')(`${counted(unreadable, 'trip')} could not be read.`);
  return unreadable !== undefined;
}
