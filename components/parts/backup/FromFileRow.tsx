import { FileUp } from '@/components/kit/icons';
import { OptionRow } from '@/components/kit/OptionRow';
import { runRestore } from '@/components/parts/backup/runRestore';
import { notifyFailure } from '@/components/shell/notify';
import { chooseFile } from '@/lib/device/files/transfer';

export function FromFileRow() {
  const choose = (): Promise<void | null> =>
    chooseFile().then((read) => read && runRestore(read), notifyFailure('The file could not be opened'));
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
