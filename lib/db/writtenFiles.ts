import { selectJson, type Sql } from '@/lib/db/sql';

/** Whether a file holds a journal that the user wrote in, one that is as it was restored, or only part of one. */
export type FileOrigin = 'written' | 'restored' | 'partial';

/** What a file of this install holds, so that pruning never opens one. Equal journals have equal fingerprints. */
export type FileFacts = { fingerprint: string; origin: FileOrigin };

/** Gives a file its number. That is stored before the file is written, so no number is ever used twice. */
export async function numberFile(sql: Sql, { fingerprint, origin }: FileFacts): Promise<number> {
  await sql.execAsync('UPDATE backup_counters SET last_sequence = last_sequence + 1');
  await sql.runAsync('INSERT INTO written_files SELECT last_sequence, ?, ? FROM backup_counters', [
    fingerprint,
    origin,
  ]);
  return selectJson(sql, 'SELECT last_sequence FROM backup_counters');
}

export function readFileFacts(sql: Sql): Promise<Record<number, FileFacts | undefined>> {
  const facts = `json_object('fingerprint', fingerprint, 'origin', origin)`;
  return selectJson(sql, `SELECT json_group_object(CAST(sequence AS TEXT), ${facts}) FROM written_files`);
}

const AMONG = 'sequence IN (SELECT value FROM json_each(?1))';

/** Among one folder's files, the twin of a written journal counts as written, since it may take that file's place. */
export async function promoteTwins(sql: Sql, sequences: number[]): Promise<void> {
  const written = `SELECT fingerprint FROM written_files WHERE origin = 'written' AND ${AMONG}`;
  await sql.runAsync(
    `UPDATE written_files SET origin = 'written' WHERE origin = 'restored' AND ${AMONG} AND fingerprint IN (${written})`,
    [JSON.stringify(sequences)],
  );
}

export async function forgetFiles(sql: Sql, sequences: number[]): Promise<void> {
  await sql.runAsync(`DELETE FROM written_files WHERE ${AMONG}`, [JSON.stringify(sequences)]);
}
