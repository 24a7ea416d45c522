import isEqual from 'fast-deep-equal';
import { pruneFolder } from '@/lib/backup/backUp';
import { copies } from '@/lib/backup/folders';
import { replaceJournal } from '@/lib/backup/replaceJournal';
import { inTurn } from '@/lib/backup/service';
import { type Snapshot, takeSnapshot } from '@/lib/backup/snapshot';
import { useBackupStatus } from '@/lib/backup/status';
import { recordFailure } from '@/lib/device/failures';
import { inSlices } from '@/lib/device/yieldToScreen';
import { Tally } from '@/lib/formats/backup/tally';
import { tripLine } from '@/lib/formats/backup/write';
import { addTrips } from '@/lib/journal/addTrips';
import { journalDatabase, reloadAfterRestore } from '@/lib/journal/store';
import type { Progress, Steps } from '@/lib/rules/queue';
import { agreeOn, FIELD_NAMES } from '@/lib/rules/trips/merge';
import type { WholeTrip } from '@/lib/rules/trips/schema';

/** A backup's trips beside the present journal. `lost` and `changed` are the titles that they have now. */
export type Comparison = {
  trips: WholeTrip[];
  present: Snapshot;
  lost: string[];
  changed: string[];
  missing: WholeTrip[];
  /** The ids of trips that are the same on both sides, down to their times of change. */
  identical: Set<string>;
};

type Fate = 'lost' | 'changed' | 'same' | 'identical';

function fateOf(mine: WholeTrip, theirs: WholeTrip | undefined): Fate {
  if (!theirs) return 'lost';
  if (isEqual(mine, theirs)) return 'identical';
  return FIELD_NAMES.every((name) => agreeOn(name, mine, theirs)) && isEqual(mine.days, theirs.days)
    ? 'same'
    : 'changed';
}

export async function compareWithJournal(trips: WholeTrip[], onProgress?: Progress): Promise<Comparison> {
  const incoming = new Map(trips.map((trip) => [trip.id, trip]));
  const { noted, ...present } = await takeSnapshot(journalDatabase(), onProgress, (mine) => ({
    id: mine.id,
    title: mine.title,
    fate: fateOf(mine, incoming.get(mine.id)),
  }));
  if (present.unreadable > 0)
    throw new Error('Part of the present journal cannot be read. Use "Recover journal" first');
  const those = (fate: Fate, part: 'id' | 'title'): string[] =>
    noted.flatMap((trip) => (trip.fate === fate ? trip[part] : []));
  const here = new Set(noted.map(({ id }) => id));
  return {
    trips,
    present,
    lost: those('lost', 'title'),
    changed: those('changed', 'title'),
    identical: new Set(those('identical', 'id')),
    missing: trips.filter((trip) => !here.has(trip.id)),
  };
}

/** A journal that arrives on an empty device has probably just outlived a phone. */
function offerBackup({ present }: Comparison): void {
  if (present.trips === 0) useBackupStatus.setState({ offered: true });
}

export function restoreTrips(comparison: Comparison, onProgress?: Progress): Promise<void> {
  return inTurn(async () => {
    await replaceJournal(journalDatabase(), copies, comparison, onProgress);
    await reloadAfterRestore();
    offerBackup(comparison);
    await pruneFolder(journalDatabase(), copies, []).catch(
      recordFailure('Restored, but old copies could not be removed'),
    );
  });
}

function* tallyTrips(tally: Tally, trips: WholeTrip[]): Steps<void> {
  for (const [index, trip] of trips.entries()) {
    tally.add(tripLine(trip));
    yield index / trips.length;
  }
}

/** Adds trips to the `present` journal, unless it could then no longer be backed up. */
export async function addWithinLimit(present: Snapshot, trips: WholeTrip[], onProgress?: Progress): Promise<void> {
  await inSlices(tallyTrips(new Tally(present.bytes), trips));
  await addTrips(trips, onProgress);
}

export async function addMissingTrips(comparison: Comparison, onProgress?: Progress): Promise<void> {
  await addWithinLimit(comparison.present, comparison.missing, onProgress);
  offerBackup(comparison);
}
