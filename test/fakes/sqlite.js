// expo-sqlite's async API over sql.js, which is real SQLite.
import initSqlJs from 'sql.js';
import { phone } from '../phone';

const engine = initSqlJs();

export async function newDatabase(bytes) {
  return new (await engine).Database(bytes);
}

export function rows(database, source, params = []) {
  const statement = database.prepare(source, params);
  try {
    const found = [];
    while (statement.step()) found.push(statement.getAsObject());
    return found;
  } finally {
    statement.free();
  }
}

/** A new connection to a database. Whatever an earlier one left uncommitted is gone, as after the app is ended. */
export function connectTo(database, before = () => {}) {
  const session = (database.session = {});
  try {
    database.run('ROLLBACK');
  } catch {
    // No transaction was open.
  }
  const call = (work) => async (source, params) => {
    await before(source);
    // An ended app never hears back.
    if (database.session !== session) return new Promise(() => {});
    return work(source, params);
  };
  return {
    execAsync: call((source) => void database.exec(source)),
    runAsync: call((source, params) => void rows(database, source, params)),
    getFirstAsync: call((source, params) => rows(database, source, params)[0] ?? null),
  };
}

export async function openDatabaseAsync() {
  phone.database ??= await newDatabase();
  return connectTo(phone.database, (source) => phone.onSql?.(source));
}
