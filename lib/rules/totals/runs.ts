// Counting works on runs of dates and never date by date, since one trip can be thousands of years long.
import { type Day, DAY_MS, dayNumber, shiftDays } from '@/lib/rules/dates/day';
import { remembered } from '@/lib/rules/remembered';

/** Dates in a row, as days since 1970: `from` is the first, and `to` is the one after the last. */
export type Run = { from: number; to: number };

export const numberOfDay = remembered(dayNumber);
export const dayOfNumber = (number: number): Day => shiftDays('1970-01-01', number);

export const latestEndFirst = (a: Run, b: Run): number => b.to - a.to;

/** Adds a run to some that are apart and latest first. It must end no later than any that was added before it. */
export function addRun(runs: Run[], from: number, to: number): void {
  if (from >= to) return;
  const last = runs[runs.length - 1];
  if (last && to >= last.from) last.from = Math.min(last.from, from);
  else runs.push({ from, to });
}

/** The dates that two lists share. The runs of each are apart and latest first. */
export function sharedRuns(some: Run[], others: Run[]): Run[] {
  const shared: Run[] = [];
  for (let one = 0, other = 0; one < some.length && other < others.length;) {
    addRun(shared, Math.max(some[one].from, others[other].from), Math.min(some[one].to, others[other].to));
    if (some[one].from > others[other].from) one++;
    else other++;
  }
  return shared;
}

/** How many dates of some runs, which are apart, lie within another. */
export function lengthWithin(runs: Run[], within: Run): number {
  return runs.reduce(
    (sum, { from, to }) => sum + Math.max(0, Math.min(to, within.to) - Math.max(from, within.from)),
    0,
  );
}

const newYear = (year: number): number => Date.UTC(year, 0, 1) / DAY_MS;

/** The same for each year, from runs that are latest first. */
export function lengthByYear(runs: Run[], within: Run): Map<number, number> {
  const byYear = new Map<number, number>();
  let year = new Date(within.to * DAY_MS).getUTCFullYear();
  let yearStart = newYear(year);
  for (const run of runs) {
    const first = Math.max(run.from, within.from);
    for (let to = Math.min(run.to, within.to); to > first;) {
      while (to <= yearStart) yearStart = newYear(--year);
      const from = Math.max(first, yearStart);
      byYear.set(year, (byYear.get(year) ?? 0) + to - from);
      to = from;
    }
  }
  return byYear;
}
