import { unparse } from 'papaparse';
import { stopInWords } from '@/lib/formats/readable/route';
import { asText } from '@/lib/formats/spreadsheet/cells';
import { type Column, COLUMN_LABELS } from '@/lib/formats/spreadsheet/columns';
import { formatAmount } from '@/lib/rules/money/amount';
import type { WholeTrip } from '@/lib/rules/trips/schema';

const COLUMNS = (Object.keys(COLUMN_LABELS) as Column[]).filter(
  (column) => !['year', 'extra', 'unused'].includes(column),
);

const stopsCell = ({ days }: WholeTrip): string =>
  days.flatMap(({ date, stops }) => stops.map((stop) => `${date} ${stopInWords(stop)}`)).join('\n');

/** A row a trip. Excel wants a byte-order mark, and semicolons where the region's decimal mark is a comma. */
export function writeSpreadsheet(trips: WholeTrip[], locale: string): string[] {
  const decimalComma = formatAmount(0.5, locale, true).includes(',');
  const cellOf = (value?: string | number | null): string =>
    typeof value === 'number' ? String(value).replace('.', decimalComma ? ',' : '.') : asText(value ?? '');
  const stopCells = trips.map(stopsCell);
  const hasStops = stopCells.some(Boolean);
  const rows = trips.map((trip, index) => {
    const values: Partial<Record<Column, string | number | null>> = {
      ...trip,
      ...trip.place,
      rating: trip.rating || null,
      companions: trip.companions.join(', '),
    };
    return [...COLUMNS.map((column) => values[column]), ...(hasStops ? [stopCells[index]] : [])].map(cellOf);
  });
  const header = [...COLUMNS.map((column) => COLUMN_LABELS[column]), ...(hasStops ? ['Stops'] : [])];
  // A spreadsheet that splits at another separator must not find a formula after one either.
  const options = { delimiter: decimalComma ? ';' : ',', quotes: (cell: string) => /[,;\t]/.test(cell) };
  return ['\ufeff', unparse([header, ...rows], options), '\r\n'];
}
