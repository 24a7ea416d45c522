import { timestamp, useClock } from '@/lib/device/clock';
import { type FileType, shareFile } from '@/lib/device/files/transfer';
import { useRegion } from '@/lib/device/region';
import { inSlices } from '@/lib/device/yieldToScreen';
import { writeCalendar } from '@/lib/formats/calendar/write';
import { writePage } from '@/lib/formats/readable/page';
import { writePlainText } from '@/lib/formats/readable/plainText';
import { writeSpreadsheet } from '@/lib/formats/spreadsheet/write';
import { requireTrip, withDays } from '@/lib/journal/requireTrip';
import { journalDatabase } from '@/lib/journal/store';
import { walkJournal } from '@/lib/journal/walkJournal';
import { isWritten } from '@/lib/rules/days/days';
import type { Progress } from '@/lib/rules/queue';
import type { WholeTrip } from '@/lib/rules/trips/schema';
import { soonestFirst } from '@/lib/rules/trips/summary';

type Form = FileType & { write: (trips: WholeTrip[], locale: string) => string[] | Promise<string[]> };

/** By the ending of their files. */
const FORMS = {
  html: { mimeType: 'text/html', UTI: 'public.html', write: (trips, locale) => inSlices(writePage(trips, locale)) },
  csv: {
    mimeType: 'text/csv',
    UTI: 'public.comma-separated-values-text',
    write: (trips, locale) => writeSpreadsheet(trips, locale),
  },
  ics: { mimeType: 'text/calendar', UTI: 'com.apple.ical.ics', write: (trips) => writeCalendar(trips, timestamp()) },
  txt: { mimeType: 'text/plain', UTI: 'public.plain-text', write: ([trip], locale) => writePlainText(trip, locale) },
} satisfies Record<string, Form>;

export type ExportForm = keyof typeof FORMS;

async function handOver(name: string, form: ExportForm, trips: WholeTrip[]): Promise<void> {
  const { write, ...type }: Form = FORMS[form];
  const safeName = [...name.replace(/[^\p{L}\p{M}\p{N}-]+/gu, ' ').trim()].slice(0, 50).join('') || 'Trip';
  await shareFile(`${safeName}.${form}`, await write(trips, useRegion.getState().locale), type);
}

async function inOrder(trips: AsyncIterable<WholeTrip>): Promise<WholeTrip[]> {
  const all: WholeTrip[] = [];
  for await (const trip of trips) all.push(trip);
  return all.sort(soonestFirst);
}

/** Returns how many trips could not be read and were left out. */
export async function exportJournalAs(form: ExportForm, onProgress: Progress): Promise<number> {
  const { result, unreadable } = await walkJournal(journalDatabase(), inOrder, onProgress);
  await handOver(`Trip journal ${useClock.getState().today}`, form, result);
  return unreadable;
}

export async function exportTripAs(
  form: ExportForm,
  id: string,
  include: { diary: boolean; budget: boolean },
): Promise<void> {
  const trip = await journalDatabase().read(async (sql) => withDays(sql, await requireTrip(sql, id)));
  const days = include.diary ? trip.days : trip.days.map((day) => ({ ...day, diary: '' })).filter(isWritten);
  await handOver(trip.title, form, [
    { ...trip, days, ...(!include.budget && { budget: null, spent: null, currency: null }) },
  ]);
}
