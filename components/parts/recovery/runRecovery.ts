import { create } from 'zustand';
import { explainFailure, withProgress } from '@/components/kit/dialogs';
import { ShieldCheck } from '@/components/kit/icons';
import { openRestore, showTrips } from '@/components/shell/navigate';
import { type Recovered, recoverJournal } from '@/lib/backup/recover';
import { yieldToScreen } from '@/lib/device/yieldToScreen';

export const DAMAGE_TITLE = 'The journal is damaged';
export const DAMAGE_HINT =
  'Recovery carries every trip that can still be read into a new journal, and keeps the damaged file.';

/** What the last recovery saved, for as long as Restore shows it. */
export const useRecovered = create<{ recovered?: Recovered }>(() => ({}));

export async function runRecovery(): Promise<void> {
  try {
    useRecovered.setState({ recovered: await withProgress(ShieldCheck, 'Recovering your journal', recoverJournal) });
  } catch (error) {
    return explainFailure('The journal was not recovered')(error);
  }
  // After damage at launch, the screens have yet to be mounted.
  await yieldToScreen();
  showTrips();
  openRestore();
}
