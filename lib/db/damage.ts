import { fullReasonOf } from '@/lib/rules/text/reason';

/** Whether an error means that what is stored cannot be read, as opposed to storage that is busy or full. */
export function isDamage(error: unknown): boolean {
  return (
    error instanceof SyntaxError ||
    /malformed|not a database|unsupported file format|no such (table|column)/i.test(fullReasonOf(error))
  );
}

/** What a read gives, or null if damage stopped it. */
export function unlessDamaged<T>(read: Promise<T>): Promise<T | null> {
  return read.catch((error) => (isDamage(error) ? null : Promise.reject(error)));
}
