import { selectJson, type Sql } from '@/lib/db/sql';

/** What backup knows of this install. It is in the database so that it changes in the same transaction as the trips. */
export type BackupCounters = {
  installId: string;
  revision: number;
  /** What the last backup held, and its file's number. */
  backedUpRevision: number | null;
  backedUpSequence: number | null;
  /** Equal to `revision` for as long as the user has not written in a restored journal. */
  restoredRevision: number | null;
  /** The last file number at each restore. */
  restoreMarks: number[];
  trips: number;
};

export function readCounters(sql: Sql): Promise<BackupCounters> {
  return selectJson(
    sql,
    `SELECT json_object('installId', install_id, 'revision', revision, 'backedUpRevision', backed_up_revision,
      'backedUpSequence', backed_up_sequence, 'restoredRevision', restored_revision,
      'restoreMarks', json(restore_marks), 'trips', (SELECT count(*) FROM trips)) FROM backup_counters`,
  );
}

export function readRevision(sql: Sql): Promise<number> {
  return selectJson(sql, 'SELECT revision FROM backup_counters');
}

export function readCharactersWritten(sql: Sql): Promise<number> {
  return selectJson(sql, 'SELECT characters_written FROM backup_counters');
}

export async function recordChange(sql: Sql, written = 0): Promise<void> {
  await sql.runAsync(
    'UPDATE backup_counters SET revision = revision + 1, characters_written = characters_written + ?',
    [written],
  );
}

export function recordRestore(sql: Sql): Promise<void> {
  return sql.execAsync(
    `UPDATE backup_counters SET revision = revision + 1, restored_revision = revision + 1,
      restore_marks = json_insert(restore_marks, '$[#]', last_sequence)`,
  );
}

export async function recordBackup(sql: Sql, revision: number, sequence: number): Promise<void> {
  await sql.runAsync('UPDATE backup_counters SET backed_up_revision = ?, backed_up_sequence = ?', [revision, sequence]);
}
