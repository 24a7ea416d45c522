import { readCounters } from '@/lib/db/backupCounters';
import type { BackupFolder } from '@/lib/device/backupFolder/types';
import { type BackupName, readBackupName } from '@/lib/formats/backup/names';
import { journalDatabase } from '@/lib/journal/store';

/** A file that can be restored. One that the app did not name has no `facts` until it is opened. */
export type RestoreSource = { name: string; facts: BackupName | null; own: boolean };

const timeOf = ({ facts }: RestoreSource): number => (facts ? Date.parse(facts.exportedAt) : -Infinity);
const numberOf = ({ facts }: RestoreSource): number => facts?.sequence ?? 0;

/** A folder's files, newest first. Each install's are in the order that it wrote them, whatever its clock did. */
export async function listSources(folder: BackupFolder): Promise<RestoreSource[]> {
  const { installId } = await journalDatabase().read(readCounters);
  const byTime = (await folder.list(true))
    .filter(({ name }) => name.toLowerCase().endsWith('.json'))
    .map(({ name }) => ({ name, facts: readBackupName(name) }))
    .map((source) => ({ ...source, own: source.facts?.installId === installId }))
    .sort((a, b) => timeOf(b) - timeOf(a) || 0);
  const byNumber = [...byTime].sort((a, b) => numberOf(b) - numberOf(a));
  return byTime.flatMap(({ facts }) =>
    byNumber.splice(
      byNumber.findIndex((other) => other.facts?.installId === facts?.installId),
      1,
    ),
  );
}
