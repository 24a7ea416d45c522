import { refuseOversize } from '@/lib/formats/backup/sizeLimit';
import { BETWEEN_TRIPS, FILE_TAIL, fileHead } from '@/lib/formats/backup/write';

const encoder = new TextEncoder();

/** Adds up a backup file line by line, and refuses one that grows too large to be restored. */
export class Tally {
  bytes = fileHead('2000-01-01T00:00:00.000Z').length + FILE_TAIL.length;

  add(line: string): string {
    this.bytes += encoder.encode(line).length + BETWEEN_TRIPS.length;
    refuseOversize(this.bytes);
    return line;
  }
}
