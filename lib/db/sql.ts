export type Cell = string | number | null;

export type Sql = {
  execAsync(source: string): Promise<void>;
  runAsync(source: string, params: Cell[]): Promise<unknown>;
  getFirstAsync<T>(source: string, params?: Cell[]): Promise<T | null>;
  closeAsync(): Promise<void>;
};

export type Work<T> = (sql: Sql) => Promise<T>;

export async function transaction<T>(sql: Sql, work: Work<T>): Promise<T> {
  await sql.execAsync('BEGIN IMMEDIATE');
  try {
    const result = await work(sql);
    await sql.execAsync('COMMIT');
    return result;
  } catch (error) {
    // After a full disk SQLite has rolled back already and refuses this. The first error is the one that explains.
    await sql.execAsync('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

/** Runs a query whose one value is JSON. A single text crosses the bridge far faster than rows do. */
export async function selectJson<T>(sql: Sql, query: string, ...params: Cell[]): Promise<T> {
  const row = await sql.getFirstAsync<{ json: string | null }>(`SELECT (${query}) AS json`, params);
  return JSON.parse(row?.json ?? 'null');
}

/** Inserts any number of rows with one statement. They travel as one bound JSON text, never as SQL. */
export async function insertRows(
  sql: Sql,
  table: string,
  columns: string,
  rows: (Cell | undefined)[][],
  onConflict = '',
): Promise<void> {
  if (rows.length === 0) return;
  const cells = columns.split(', ').map((_, index) => `value ->> ${index}`);
  const statement = `INSERT INTO ${table} (${columns}) SELECT ${cells} FROM json_each(?) WHERE true ${onConflict}`;
  await sql.runAsync(statement, [JSON.stringify(rows)]);
}

/** The values of a bound JSON array, to follow IN. */
export const GIVEN = '(SELECT value FROM json_each(?))';

/** The clause that makes an insert rewrite these columns of a row that is there already. */
export function orUpdate(columns: string): string {
  return `ON CONFLICT DO UPDATE SET ${columns.replace(/\w+/g, '$& = excluded.$&')}`;
}
