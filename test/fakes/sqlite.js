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
  const call =
    (work) =>
    async (source = '', params) => {
      await before(source);
      // An ended app never hears back.
      if (database.session !== session) return new Promise(() => {});
      return work(source, params);
    };
  return {
    closeAsync: call(() => void (database.session = null)),
    execAsync: call((source) => void database.exec(source)),
    runAsync: call((source, params) => void rows(database, source, params)),
    getFirstAsync: call((source, params) => rows(database, source, params)[0] ?? null),
  };
}

export async function openDatabaseAsync(name) {
  if (phone.database) phone.databases.set(phone.database.name ?? 'journal.db', phone.database);
  phone.database = Object.assign(phone.databases.get(name) ?? (await newDatabase()), { name });
  const { execAsync, closeAsync, getFirstAsync } = connectTo(phone.database, (source) => phone.onSql?.(source));
  const prepareAsync = async (source) => ({
    async executeAsync(params) {
      const row = await getFirstAsync(source, params);
      return { getFirstAsync: async () => row, resetAsync: async () => {} };
    },
    finalizeAsync: async () => {},
  });
  return { execAsync, closeAsync, prepareAsync };
}

export async function deleteDatabaseAsync(name) {
  if (phone.databases.get(name)?.session) throw new Error(`Unable to delete database ${name} that is currently open`);
  if (!phone.databases.delete(name)) throw new Error(`Database ${name} not found`);
}

/** Overwrites the header of the phone's database with zeros, or the first page that holds some text. */
export async function damageDatabase(text) {
  const bytes = Buffer.from(phone.database.export());
  const start = text ? bytes.indexOf(text) & -4096 : 0;
  bytes.fill(0, start, start + (text ? 4096 : 100));
  phone.database = Object.assign(await newDatabase(bytes), { name: phone.database.name });
  return Buffer.from(bytes);
}
