import { readTrip } from '@/lib/db/tripRows';
import { changeTrip, requireTrip, storeTrip } from '@/lib/journal/change';
import { journalDatabase } from '@/lib/journal/store';
import type { Trip } from '@/lib/rules/trips/schema';

export async function rateTrip(id: string, rating: number): Promise<void> {
  await changeTrip(id, async (sql) => storeTrip(sql, { ...(await requireTrip(sql, id)), rating }));
}

export function loadTrip(id: string): Promise<Trip | null> {
  return journalDatabase().read((sql) => readTrip(sql, id));
}
