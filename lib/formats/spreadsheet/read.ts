import { checkIncoming, identityOf, type IncomingTrip, placeAt, type Problem } from '@/lib/formats/incoming';
import { currencyOf, isUnsureSign, orBlank, ratingIn, splitAmount } from '@/lib/formats/spreadsheet/cells';
import type { Column } from '@/lib/formats/spreadsheet/columns';
import { type Convention, findDateOrder, findSeparators } from '@/lib/formats/spreadsheet/conventions';
import { type DateCells, type DateOrder, rowDates } from '@/lib/formats/spreadsheet/rowDates';
import type { Row, Table } from '@/lib/formats/spreadsheet/table';
import type { Day } from '@/lib/rules/dates/day';
import { parseAmount } from '@/lib/rules/money/amount';
import { fullAddress } from '@/lib/rules/places/address';
import type { Steps } from '@/lib/rules/queue';
import { withCompanions } from '@/lib/rules/trips/form';
import type { TripFields } from '@/lib/rules/trips/schema';

export type Answers = { order?: DateOrder; separators?: string; currency?: string };

/** What the file leaves open. `currency` is a budget of its that has no sure one. */
export type Questions = { order: Convention<DateOrder>; separators: Convention<string>; currency?: string };

/** `ready` is false while a question is open, and the trips that hang on it are then not listed. */
export type SpreadsheetReading = { trips: IncomingTrip[]; problems: Problem[]; questions: Questions; ready: boolean };

type Cell = (column: Column) => string;

const datesIn = (cell: Cell): DateCells => ({ start: cell('startDate'), end: cell('endDate'), year: cell('year') });

function placeIn(cell: Cell, columns: Column[]) {
  const part = (column: Column): string | null => cell(column) || null;
  const degrees = (column: Column): number | null =>
    orBlank(cell(column)) ? Number(cell(column).replace(',', '.').replace('−', '-')) : null;
  const parts = { street: part('street'), city: part('city'), region: part('region'), country: part('country') };
  const [lat, lon] = [degrees('lat'), degrees('lon')];
  const label =
    cell('label') ||
    fullAddress({ label: '', ...parts }) ||
    cell('countryCode') ||
    (lat === null ? '' : `${lat}, ${lon}`);
  if (!label) return null;
  return {
    ...parts,
    ...(columns.includes('country') ? { label } : placeAt(label)),
    countryCode: part('countryCode'),
    lat,
    lon,
    source: lat === null ? 'manual' : 'geocoded',
  };
}

/** The currencies that a row names, beside its amount and in its Currency cell, where a retired code counts too. */
function currenciesIn(cell: Cell): string[] {
  const own = orBlank(cell('currency'));
  const signs = [own, ...splitAmount(cell('budget')).signs].filter((sign) => sign && !isUnsureSign(sign));
  return [...new Set(signs.map((sign) => currencyOf(sign) ?? sign.toUpperCase()))];
}

/** Reads a table's rows into trips, by its columns and the answers given so far. */
export function* readSpreadsheet(
  { headers, columns, rows }: Table,
  answers: Answers,
  locale: string,
  today: Day,
): Steps<SpreadsheetReading> {
  const cellsOf =
    ({ cells }: Row): Cell =>
    (column) =>
      cells[columns.indexOf(column)] ?? '';
  const all = rows.map(cellsOf);
  const inHeader = headers[columns.indexOf('budget')]
    ?.split(/[\s()[\]]/)
    .slice(1)
    .map(currencyOf)
    .find(Boolean);
  const amounts = all.map((cell) => splitAmount(cell('budget')).digits);
  const questions: Questions = {
    order: yield* findDateOrder(all.map(datesIn), locale, today),
    separators: findSeparators(amounts, locale),
  };
  const order = questions.order.sure ?? answers.order;
  const separators = questions.separators.sure ?? answers.separators;
  if (!order || !separators) return { trips: [], problems: [], questions, ready: false };

  const readRow = (row: Row, index: number): TripFields | string | null => {
    const cell = all[index];
    if (row.broken) return 'A quotation mark is not closed, so the rows after it were read as part of this one';
    if (row.cells.slice(headers.length).some(Boolean)) return 'It has more cells than the header';
    const dates = rowDates(datesIn(cell), order, locale, today);
    if (dates.error !== undefined) return dates.error;
    const budget = parseAmount(amounts[index], separators);
    if (budget.error !== undefined) return `Budget: ${budget.error}`;
    const [named, second] = currenciesIn(cell);
    if (second) return `Budget: It is in both ${named} and ${second}`;
    const rating = ratingIn(cell('rating'));
    if (!(rating <= 5)) return 'Rating: Use a whole number from 0 to 5';
    if (budget.value !== null && !named && !inHeader) {
      questions.currency ??= cell('budget');
      if (!answers.currency) return null;
    }
    const place = placeIn(cell, columns);
    const extras = row.cells.map((text, at) => text && columns[at] === 'extra' && `${headers[at]}: ${text}`);
    return checkIncoming({
      ...dates.value,
      title: cell('title') || cell('city') || (place?.label ?? ''),
      description: cell('description'),
      notes: [cell('notes'), ...extras].filter(Boolean).join('\n'),
      rating,
      companions: withCompanions([], orBlank(cell('companions')).replaceAll(';', ',')),
      budget: budget.value,
      currency: named ?? (budget.value === null ? null : (inHeader ?? answers.currency)),
      place,
    });
  };

  const reading: SpreadsheetReading = { trips: [], problems: [], questions, ready: true };
  for (const [index, row] of rows.entries()) {
    yield index / rows.length;
    const fields = readRow(row, index);
    if (fields === null) reading.ready = false;
    else if (typeof fields === 'string') reading.problems.push({ where: `Row ${row.number}`, cause: fields });
    else reading.trips.push({ fields, identity: identityOf(fields) });
  }
  return reading;
}
