import { selectJson, type Sql } from '@/lib/db/sql';

/** What backup knows of this install. It is in the database so that it changes in the same transaction as the trips. */
export type BackupCounters = {
  installId: string;
  revision: number;
  /** Null until this install's first backup to the present folder. */
  backedUpRevision: number | null;
  /** The last file number at each restore. */
  restoreMarks: number[];
  trips: number;
};

export function readCounters(sql: Sql): Promise<BackupCounters> {
  return selectJson(
    sql,
    `SELECT json_object('installId', install_id, 'revision', revision, 'backedUpRevision', backed_up_revision,
      'restoreMarks', json(restore_marks), 'trips', (SELECT count(*) FROM trips)) FROM backup_counters`,
  );
}

export function readRevision(sql: Sql): Promise<number> {
  return selectJson(sql, 'SELECT revision FROM backup_counters');
}

export function recordChange(sql: Sql): Promise<void> {
  return sql.execAsync('UPDATE backup_counters SET revision = revision + 1');
}

export function recordRestore(sql: Sql): Promise<void> {
  return sql.execAsync(
    `UPDATE backup_counters SET revision = revision + 1, restore_marks = json_insert(restore_marks, '$[#]', last_sequence)`,
  );
}

export async function recordBackup(sql: Sql, revision: number | null): Promise<void> {
  await sql.runAsync('UPDATE backup_counters SET backed_up_revision = ?', [revision]);
}

/** The next file number. It is stored before the file is written, so no number is ever used twice. */
export async function takeSequence(sql: Sql): Promise<number> {
  await sql.execAsync('UPDATE backup_counters SET last_sequence = last_sequence + 1');
  return selectJson(sql, 'SELECT last_sequence FROM backup_counters');
}
