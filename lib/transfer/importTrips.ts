import { LIMITS } from '@/constants/limits';
import { addWithinLimit } from '@/lib/backup/addWithinLimit';
import { timestamp, useClock } from '@/lib/device/clock';
import { NotText } from '@/lib/device/files/readText';
import type { ReadFile } from '@/lib/device/files/transfer';
import { newId } from '@/lib/device/newId';
import { useRegion } from '@/lib/device/region';
import { inSlices } from '@/lib/device/yieldToScreen';
import { createTripReader } from '@/lib/formats/backup/read';
import { SCHEMA_VERSION } from '@/lib/formats/backup/write';
import { plansFrom } from '@/lib/formats/calendar/plans';
import { type CalendarReading, isCalendar, type PlanEvent, readCalendar } from '@/lib/formats/calendar/read';
import type { IncomingTrip } from '@/lib/formats/incoming';
import { type Answers, readSpreadsheet, type SpreadsheetReading } from '@/lib/formats/spreadsheet/read';
import { readTable, type Table } from '@/lib/formats/spreadsheet/table';
import type { Undo } from '@/lib/journal/commit';
import type { Progress, Steps } from '@/lib/rules/queue';
import type { TripDay, WholeTrip } from '@/lib/rules/trips/schema';

export type SpreadsheetImport = SpreadsheetReading & { kind: 'spreadsheet'; table: Table; answers: Answers };
export type ImportReading = SpreadsheetImport | (CalendarReading & { kind: 'calendar' });

const SAVE_AS_CSV = 'This is a workbook, or text that is not UTF-8. In your spreadsheet, save it as "CSV UTF-8".';

export async function readSpreadsheetWith(
  table: Table,
  answers: Answers,
  onProgress?: Progress,
): Promise<SpreadsheetImport> {
  const { today } = useClock.getState();
  const { locale } = useRegion.getState();
  return {
    kind: 'spreadsheet',
    table,
    answers,
    ...(await inSlices(readSpreadsheet(table, answers, locale, today), onProgress)),
  };
}

/** Reads a spreadsheet or a calendar, whichever the file's text is. Nothing is saved. */
export async function readImport(read: ReadFile, onProgress?: Progress): Promise<ImportReading> {
  const { zone } = useClock.getState();
  const { locale } = useRegion.getState();
  const text = await read(LIMITS.importBytes).catch((error) =>
    Promise.reject(error instanceof NotText ? new Error(SAVE_AS_CSV) : error),
  );
  if (text.includes('\0')) throw new Error(SAVE_AS_CSV);
  if (/^\s*\{\s*"/.test(text))
    throw new Error('This is not a spreadsheet or a calendar. For a backup, use "Restore from file".');
  if (isCalendar(text)) return { kind: 'calendar', ...(await inSlices(readCalendar(text, zone), onProgress)) };
  return readSpreadsheetWith(await inSlices(readTable(text, locale)), {}, onProgress);
}

function* newTrips(plans: Map<IncomingTrip, TripDay[]>): Steps<WholeTrip[]> {
  const read = createTripReader({ version: SCHEMA_VERSION, exportedAt: timestamp() });
  const trips: WholeTrip[] = [];
  for (const [{ fields }, days] of plans) {
    trips.push(read({ ...fields, id: newId(), days }));
    yield trips.length / plans.size;
  }
  return trips;
}

/** Saves trips in one transaction, with the `events` within them as their plans. */
export async function importTrips(chosen: IncomingTrip[], events: PlanEvent[], onProgress: Progress): Promise<Undo> {
  const trips = await inSlices(newTrips(plansFrom(events, chosen)), (part) => onProgress(part / 4));
  return addWithinLimit(trips, (part) => onProgress((1 + 3 * part) / 4));
}
