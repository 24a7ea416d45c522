/** What a file's name tells, so that listing and pruning never need to download or open one. */
export type BackupName = { name: string; exportedAt: string; trips: number; installId?: string; sequence: number };

const PATTERN = /^journal_(\d{4}-\d\d-\d\d)_(\d\d)(\d\d)(\d\d)Z_(\d+)-trips(?:_([0-9a-f]{12})-(\d+))?\.json$/;

/** An export has no `origin`, so it is never pruned if the user moves it into the backup folder. */
export function nameBackup(
  exportedAt: string,
  trips: number,
  origin?: { installId: string; sequence: number },
): string {
  const time = `${exportedAt.slice(0, 10)}_${exportedAt.slice(11, 19).replaceAll(':', '')}Z`;
  return `journal_${time}_${trips}-trips${origin ? `_${origin.installId}-${origin.sequence}` : ''}.json`;
}

export function readBackupName(name: string): BackupName | null {
  const match = PATTERN.exec(name);
  if (!match) return null;
  const [, day, hours, minutes, seconds, trips, installId, sequence] = match;
  const exportedAt = `${day}T${hours}:${minutes}:${seconds}Z`;
  if (Number.isNaN(Date.parse(exportedAt))) return null;
  return { name, exportedAt, trips: Number(trips), installId, sequence: Number(sequence ?? 0) };
}
