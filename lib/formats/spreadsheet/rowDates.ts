import { withoutTime } from '@/lib/formats/spreadsheet/cells';
import type { Day } from '@/lib/rules/dates/day';
import { readParts } from '@/lib/rules/dates/parseDay';
import { rangeEnds, spanFromParts } from '@/lib/rules/dates/parseRange';
import type { Part } from '@/lib/rules/dates/vocabulary';
import type { Span } from '@/lib/rules/trips/status';
import type { Reading } from '@/types/reading';

export const DATE_ORDERS = {
  'Day first': ['day', 'month', 'year'],
  'Month first': ['month', 'day', 'year'],
  'Year first': ['year', 'month', 'day'],
} satisfies Record<string, Part[]>;

export type DateOrder = keyof typeof DATE_ORDERS;

export type DateCells = { start: string; end: string; year: string };

/** A row's dates. A year that one lacks comes from the other or from the Year cell, and is never guessed. */
export function rowDates(cells: DateCells, order: DateOrder, locale: string, today: Day): Reading<Span> {
  const [start, end] = [cells.start, cells.end].map(withoutTime);
  if (!start) return { error: 'It has no start date' };
  const typed = end ? [start, end] : (rangeEnds(start) ?? [start, start]);
  const [first, last] = typed.map((text) =>
    rangeEnds(text) ? null : readParts(text, locale, today, DATE_ORDERS[order]),
  );
  const isRange = !end && typed[0] !== start;
  if (!first || !last || !(isRange ? (first.month ?? last.month) : first.month && last.month)) {
    return { error: `"${typed[first?.month ? 1 : 0].slice(0, 40)}" is not a date` };
  }
  return spanFromParts(
    first,
    last,
    DATE_ORDERS[order],
    /^\d{4}$/.test(cells.year) ? () => Number(cells.year) : undefined,
  );
}
