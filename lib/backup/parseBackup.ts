import { timestamp } from '@/lib/device/clock';
import { yieldToScreen } from '@/lib/device/yieldToScreen';
import { createTripReader, readEnvelope } from '@/lib/formats/backup/read';
import { Tally } from '@/lib/formats/backup/tally';
import { tripLine } from '@/lib/formats/backup/write';
import { inBatches, type Progress } from '@/lib/rules/queue';
import type { WholeTrip } from '@/lib/rules/trips/schema';

const BATCH = 500;

/** Reads a backup file's text into trips, or throws the reason that it is refused. */
export async function parseBackup(text: string, onProgress?: Progress): Promise<WholeTrip[]> {
  const envelope = readEnvelope(text, timestamp());
  const read = createTripReader(envelope);
  // A file that leaves keys out grows when it is written again, and has to fit then too.
  const tally = new Tally();
  const trips: WholeTrip[] = [];
  for (const [batch, start] of inBatches(envelope.trips, BATCH)) {
    if (start > 0) await yieldToScreen();
    onProgress?.(start / envelope.trips.length);
    for (const trip of batch.map(read)) {
      tally.add(tripLine(trip));
      trips.push(trip);
    }
  }
  return trips;
}
