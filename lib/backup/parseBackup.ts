import { timestamp } from '@/lib/device/clock';
import { inSlices } from '@/lib/device/yieldToScreen';
import { readEnvelope, readTrips } from '@/lib/formats/backup/read';
import type { Progress } from '@/lib/rules/queue';
import type { WholeTrip } from '@/lib/rules/trips/schema';

/** Reads a backup file's text into trips, or throws the reason that it is refused. */
export async function parseBackup(text: string, onProgress?: Progress): Promise<WholeTrip[]> {
  return inSlices(readTrips(readEnvelope(text, timestamp())), onProgress);
}
