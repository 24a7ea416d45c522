import { FileUp } from '@/components/icons';
import { OptionRow } from '@/components/OptionRow';
import { runRestore } from '@/components/restore/runRestore';
import type { Dialogs } from '@/components/useDialog';
import { chooseFile } from '@/lib/device/files/transfer';
import { notifyFailure } from '@/lib/notify';

export function FromFileRow({ dialogs }: { dialogs: Dialogs }) {
  const choose = (): Promise<void | null> =>
    chooseFile().then((read) => read && runRestore(read, dialogs), notifyFailure('The file could not be opened'));
  return (
    <OptionRow
      byLabel
      icon={FileUp}
      label="Restore from file"
      hint="An export, or a backup from anywhere"
      onPress={choose}
    />
  );
}
