// Repairs for what version 1 of the database, the backup file and drafts could hold and today's rules refuse.
import { momentRules } from '@/lib/rules/trips/schema';

/** A clock past the year 9999 left times that no file can hold. */
export function repairMoment(moment: string): string {
  return momentRules.safeParse(moment).data ?? '9999-12-31T00:00:00.000Z';
}
