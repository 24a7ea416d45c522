import { commit, type Undo } from '@/lib/journal/commit';
import { editTrip } from '@/lib/journal/editTrip';
import { requireTrip } from '@/lib/journal/requireTrip';

export function rateTrip(id: string, rating: number): Promise<Undo> {
  return commit(async (change) => editTrip(change, await requireTrip(change.sql, id), { fields: { rating } }));
}
