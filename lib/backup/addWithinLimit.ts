import { inSlices } from '@/lib/device/yieldToScreen';
import { Tally } from '@/lib/formats/backup/tally';
import { tripLine } from '@/lib/formats/backup/write';
import { addTrips } from '@/lib/journal/addTrips';
import type { Undo } from '@/lib/journal/commit';
import { journalDatabase } from '@/lib/journal/store';
import { walkJournal } from '@/lib/journal/walkJournal';
import type { Progress, Steps } from '@/lib/rules/queue';
import type { WholeTrip } from '@/lib/rules/trips/schema';

async function tallyJournal(trips: AsyncIterable<WholeTrip>): Promise<Tally> {
  const tally = new Tally();
  for await (const trip of trips) tally.add(tripLine(trip));
  return tally;
}

function* tallyMore(tally: Tally, trips: WholeTrip[]): Steps<void> {
  for (const [index, trip] of trips.entries()) {
    tally.add(tripLine(trip));
    yield index / trips.length;
  }
}

/** Adds trips to the journal, unless it could then no longer be backed up. */
export async function addWithinLimit(trips: WholeTrip[], onProgress?: Progress): Promise<Undo> {
  const { result } = await walkJournal(journalDatabase(), tallyJournal, (part) => onProgress?.(part / 3));
  await inSlices(tallyMore(result, trips));
  return addTrips(trips, (part) => onProgress?.((1 + 2 * part) / 3));
}
