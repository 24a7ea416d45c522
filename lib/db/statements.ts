import type { SQLiteDatabase, SQLiteStatement } from 'expo-sqlite';
import type { Cell, Sql } from '@/lib/db/sql';

/**
 * Prepares each statement once, and leaves them for closing to finalize. expo-sqlite's own helpers finalize after each
 * use, and in a browser that replaces any error, such as a damaged file or a full disk, with one that says nothing.
 */
export function withKeptStatements(database: SQLiteDatabase): Sql {
  const prepared = new Map<string, SQLiteStatement>();
  async function execute<T>(source: string, params: Cell[] = []) {
    const statement = prepared.get(source) ?? (await database.prepareAsync(source));
    prepared.set(source, statement);
    try {
      return await statement.executeAsync<T>(params);
    } catch (error) {
      // A statement that has failed reports the same error again when it is reset or finalized.
      prepared.delete(source);
      await statement.finalizeAsync().catch(() => undefined);
      throw error;
    }
  }
  return {
    execAsync: (source) => database.execAsync(source),
    closeAsync: () => database.closeAsync(),
    runAsync: execute,
    async getFirstAsync<T>(source: string, params?: Cell[]) {
      const result = await execute<T>(source, params);
      const row = await result.getFirstAsync();
      await result.resetAsync();
      return row;
    },
  };
}
