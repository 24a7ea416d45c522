import { LIMITS } from '@/constants/limits';
import { BETWEEN_TRIPS, FILE_TAIL, fileHead } from '@/lib/formats/backup/write';

const encoder = new TextEncoder();

/** Adds up a backup file line by line, and refuses one that grows too large to be restored. */
export class Tally {
  bytes = fileHead('2000-01-01T00:00:00.000Z').length + FILE_TAIL.length;

  add(line: string): Uint8Array {
    const encoded = encoder.encode(line);
    this.bytes += encoded.length + BETWEEN_TRIPS.length;
    if (this.bytes > LIMITS.backupBytes)
      throw new Error('A backup can be at most 64 MiB, and this journal would be larger');
    return encoded;
  }
}
