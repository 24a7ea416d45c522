import { parse } from 'papaparse';
import { LIMITS } from '@/constants/limits';
import { refuseTooMany } from '@/lib/formats/incoming';
import { asTyped, withoutTime } from '@/lib/formats/spreadsheet/cells';
import { type Column, columnNamed } from '@/lib/formats/spreadsheet/columns';
import { readParts } from '@/lib/rules/dates/parseDay';
import { rangeEnds } from '@/lib/rules/dates/parseRange';
import type { Steps } from '@/lib/rules/queue';

/** `number` is the one that a spreadsheet shows. A `broken` row has a quotation mark that is never closed. */
export type Row = { number: number; cells: string[]; broken: boolean };

/** `columns` is a first guess, one for each header. A file with no header row has its columns numbered. */
export type Table = { headers: string[]; columns: Column[]; rows: Row[] };

/** How many rows are looked at for a guess. */
const SAMPLE = 50;

const ROWS_AT_ONCE = 500;

/** The rows that hold anything, up to `most`. */
function* rowsOf(text: string, delimiter: string, most = Infinity): Steps<Row[]> {
  const rows: Row[] = [];
  // People type a space after a separator, where it would hide the quotation mark that follows.
  let rest = text.replaceAll(new RegExp(`([${delimiter}]) +"(?!")`, 'g'), '$1"');
  for (let number = 0; rest && rows.length < most; yield 0) {
    let read = rest.length;
    parse<string[]>(rest, {
      delimiter,
      newline: '\n',
      fastMode: false,
      step({ data, errors, meta }, parser) {
        number++;
        const cells = data.map((cell) => asTyped(cell.trim()));
        if (cells.some(Boolean)) rows.push({ number, cells, broken: errors.length > 0 });
        if (rows.length < most && number % ROWS_AT_ONCE > 0) return;
        // Papa drops a byte-order mark at the start, and counts from after it.
        read = meta.cursor + Number(rest[0] === '\uFEFF');
        parser.abort();
      },
    });
    rest = rest.slice(read);
    refuseTooMany(rows.length - SAMPLE);
  }
  return rows;
}

function holdsDate(cell: string, locale: string): boolean {
  const text = withoutTime(cell);
  return (rangeEnds(text) ?? [text]).some((end) => {
    const { day, month, year } = readParts(end, locale, '2000-01-01') ?? {};
    return day && month && (year || /\p{L}/u.test(end));
  });
}

/** A date under one of these is not the trip's own. */
const OTHER_DATES = /creat|updat|modif|book|added|paid|birth/i;

function guessColumns(headers: string[], rows: Row[], locale: string): Column[] {
  const mostly = (at: number, passes: (cell: string) => boolean): boolean => {
    const filled = rows.map(({ cells }) => cells[at]).filter(Boolean);
    return filled.filter(passes).length * 2 > filled.length;
  };
  const isWords = (cell: string): boolean => /\p{L}{2}/u.test(cell) && !holdsDate(cell, locale);
  const columns: Column[] = [];
  for (const [at, header] of headers.entries()) {
    const named = columnNamed(header);
    // "From" and "To" can hold places, and "People" a count.
    const misnamed = named?.endsWith('Date')
      ? mostly(at, (cell) => !/\d/.test(cell) && isWords(cell))
      : named === 'companions' && mostly(at, (cell) => /^\d+$/.test(cell));
    columns.push(named && !misnamed && !columns.includes(named) ? named : 'extra');
  }
  const take = (column: Column, fits: (at: number) => boolean, spare: Column = 'extra'): void => {
    const at = columns.findIndex((other, index) => other === spare && fits(index));
    if (at >= 0 && !columns.includes(column)) columns[at] = column;
  };
  const isDated = (at: number): boolean =>
    !OTHER_DATES.test(headers[at]) && mostly(at, (cell) => holdsDate(cell, locale));
  take('startDate', isDated);
  take('endDate', isDated);
  // "Departure" after "Arrival" is the end of a stay.
  const [start, end] = [columns.indexOf('startDate'), columns.indexOf('endDate')];
  if (end >= 0 && end < start && /^(date )?(arriv|entry|in$)/i.test(headers[end]))
    [columns[end], columns[start]] = ['startDate', 'endDate'];
  if (!columns.some((column) => ['label', 'city', 'region', 'country'].includes(column)))
    for (const spare of ['extra', 'description', 'notes'] as const) take('title', (at) => mostly(at, isWords), spare);
  return columns;
}

/** Finds a file's separator, its header among any title rows, and what each column holds. */
export function* readTable(file: string, locale: string): Steps<Table> {
  const text = file.replace(/\r\n?/g, '\n');
  const datesIn = ({ cells }: Row): number => cells.filter((cell) => holdsDate(cell, locale)).length;
  const namesIn = ({ cells }: Row): number => cells.filter(columnNamed).length;
  const tried: { delimiter: string; score: number }[] = [];
  for (const delimiter of [',', ';', '\t', '|']) {
    let score = 0;
    for (const row of yield* rowsOf(text.slice(0, 100_000), delimiter, SAMPLE)) {
      if (row.cells.length > 1) score += 1 + 10 * (datesIn(row) + namesIn(row));
      yield 0;
    }
    tried.push({ delimiter, score });
  }

  const all = yield* rowsOf(text, tried.sort((a, b) => b.score - a.score)[0].delimiter);
  const top = all.slice(0, SAMPLE);
  const filledIn = ({ cells }: Row): number => cells.filter(Boolean).length;
  const firstDated = top.findIndex(datesIn);
  const named = top.findIndex(
    (row, at) =>
      namesIn(row) >= 2 && !datesIn(row) && top.slice(0, at).every((above) => filledIn(above) < filledIn(row)),
  );
  const headerAt =
    named >= 0
      ? named
      : top.findLastIndex((row, at) => at < firstDated && filledIn(row) > 1 && !/\d/.test(row.cells.join('')));
  const header = all[headerAt]?.cells ?? [];
  const from = header.length > 0 ? headerAt + 1 : top.findIndex((row) => filledIn(row) > 1 || datesIn(row));
  const rows = from < 0 ? [] : all.slice(from).filter(({ cells }) => cells.some((cell, at) => cell !== header[at]));
  if (rows.length === 0)
    throw new Error('No trips were found. A spreadsheet needs a row for each trip, with its dates');
  refuseTooMany(rows.length);

  const width = rows.reduce(
    (most, { cells }) => Math.max(most, cells.findLastIndex(Boolean) + 1),
    header.findLastIndex(Boolean) + 1,
  );
  if (width > LIMITS.importColumns) throw new Error(`A spreadsheet can have at most ${LIMITS.importColumns} columns`);
  const headers = Array.from(
    { length: Math.min(width, header.length || width) },
    (_, at) => header[at] || `Column ${at + 1}`,
  );
  yield 0;
  return { headers, columns: guessColumns(headers, rows.slice(0, SAMPLE), locale), rows };
}
