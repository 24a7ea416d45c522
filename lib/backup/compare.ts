import isEqual from 'fast-deep-equal';
import { journalDatabase } from '@/lib/journal/store';
import { walkJournal } from '@/lib/journal/walkJournal';
import type { Progress } from '@/lib/rules/queue';
import { holdTheSame } from '@/lib/rules/trips/merge';
import type { WholeTrip } from '@/lib/rules/trips/schema';

/** `lost` and `changed` are the titles that those trips have now. */
type Differences = {
  lost: string[];
  changed: string[];
  missing: WholeTrip[];
  /** The ids of trips that are the same on both sides, down to their times of change. A restore leaves those in place. */
  identical: Set<string>;
};

/** A backup's trips beside the journal as it is at one revision, when it has `present` trips. */
export type Comparison = Differences & { trips: WholeTrip[]; present: number; revision: number };

async function differences(journal: AsyncIterable<WholeTrip>, backup: WholeTrip[]): Promise<Differences> {
  const unmatched = new Map(backup.map((trip) => [trip.id, trip]));
  const [lost, changed, identical] = [[] as string[], [] as string[], new Set<string>()];
  for await (const mine of journal) {
    const theirs = unmatched.get(mine.id);
    unmatched.delete(mine.id);
    if (!theirs) lost.push(mine.title);
    else if (isEqual(mine, theirs)) identical.add(mine.id);
    else if (!holdTheSame(mine, theirs)) changed.push(mine.title);
  }
  return { lost, changed, identical, missing: [...unmatched.values()] };
}

export function refuseIfUnreadable({ unreadable }: { unreadable: number }): void {
  if (unreadable > 0) throw new Error('Part of the present journal cannot be read. Use "Recover journal" first');
}

export async function compareWithJournal(trips: WholeTrip[], onProgress?: Progress): Promise<Comparison> {
  const walked = await walkJournal(journalDatabase(), (journal) => differences(journal, trips), onProgress);
  refuseIfUnreadable(walked);
  return { ...walked.result, trips, present: walked.counters.trips, revision: walked.counters.revision };
}
