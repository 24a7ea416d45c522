// What is decided once for a whole file: the order of its dates, and its decimal mark.
import { DATE_ORDERS, type DateCells, type DateOrder, rowDates } from '@/lib/formats/spreadsheet/rowDates';
import { type Day, isDay } from '@/lib/rules/dates/day';
import { formatSpan } from '@/lib/rules/dates/format';
import { orderOfParts } from '@/lib/rules/dates/vocabulary';
import { parseAmount } from '@/lib/rules/money/amount';
import type { Steps } from '@/lib/rules/queue';

/** Either the file leaves one reading, or the user is asked to choose among those that fit an `example` from it. */
export type Convention<T> = { sure?: T; example?: string; choices?: { value: T; label: string }[] };

/** An order is sure if it fits every row that another fits, and gives the same days where it fits no more. */
export function* findDateOrder(rows: DateCells[], locale: string, today: Day): Steps<Convention<DateOrder>> {
  const orders = (Object.keys(DATE_ORDERS) as DateOrder[]).slice(0, orderOfParts(locale)[0] === 'year' ? 3 : 2);
  const ruledOut = new Set<DateOrder>();
  const differing: { cells: DateCells; labels: Map<DateOrder, () => string> }[] = [];
  for (const [index, cells] of rows.entries()) {
    if (isDay(cells.start) && isDay(cells.end || cells.start)) continue;
    yield index / rows.length;
    const fitting = orders.flatMap((order) => {
      const span = rowDates(cells, order, locale, today).value;
      return span && span.startDate <= span.endDate ? [{ order, ...span }] : [];
    });
    if (fitting.length === 0) continue;
    for (const order of orders) if (!fitting.some((fit) => fit.order === order)) ruledOut.add(order);
    if (fitting.length === orders.length && new Set(fitting.map((fit) => fit.startDate + fit.endDate)).size === 1)
      continue;
    differing.push({
      cells,
      labels: new Map(fitting.map((fit) => [fit.order, () => formatSpan(fit.startDate, fit.endDate, locale)])),
    });
  }
  const left = orders.filter((order) => !ruledOut.has(order));
  if (left.length === 1 || differing.length === 0) return { sure: left[0] };
  const { cells, labels } = differing.find((row) => row.labels.size > 1) ?? differing[0];
  return {
    example: [cells.start, cells.end].filter(Boolean).join(' – '),
    choices: (left.length > 0 ? left : orders).map((value) => ({
      value,
      label: [value, labels.get(value)?.()].filter(Boolean).join(': '),
    })),
  };
}

/** A locale whose separators are the file's. Only an amount such as 1.250 can be read in two ways. */
export function findSeparators(amounts: string[], locale: string): Convention<string> {
  const [point, comma] = ['en-US', 'de-DE'];
  const usesPoint = amounts.some((amount) => /\.\d\d?$|,\d+,/.test(amount));
  const usesComma = amounts.some((amount) => /,\d\d?$|\.\d+\./.test(amount));
  if (usesPoint !== usesComma) return { sure: usesPoint ? point : comma };
  const example = amounts.find((amount) => /^[1-9]\d{0,2}[.,]\d{3}$/.test(amount) && parseAmount(amount, locale).error);
  if (!example) return { sure: locale };
  const [thousands, decimals] = example.includes(',') ? [point, comma] : [comma, point];
  return {
    example,
    choices: [
      { value: thousands, label: `Thousands: ${example.replace(/\D/, '')}` },
      { value: decimals, label: 'Three decimal places' },
    ],
  };
}
