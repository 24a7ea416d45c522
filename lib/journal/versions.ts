import type { Sql } from '@/lib/db/sql';
import {
  eraseVersionsOfText,
  type Filing,
  insertVersion,
  readFilings,
  refileVersions,
  trimVersions,
} from '@/lib/db/versionRows';
import { timestamp } from '@/lib/device/clock';
import { commit } from '@/lib/journal/commit';
import { DAY_PARTS, type TextTarget } from '@/lib/rules/days/days';
import { dateAfter, type DayMove } from '@/lib/rules/days/moves';
import { removesWords } from '@/lib/rules/text/differences';
import type { TripState } from '@/lib/rules/trips/revert';

/** Keeps a text as an earlier version, if the one that takes its place lacks some of it. */
export async function keepIfReplaced(sql: Sql, target: TextTarget, text: string, successor: string): Promise<void> {
  if (!removesWords(text, successor)) return;
  await insertVersion(sql, target, text, timestamp());
  await trimVersions(sql, target.tripId);
}

/** Keeps what an edit replaced, and takes the trip's versions along with a move. Returns where the moved ones had been. */
export async function keepReplacedTexts(
  sql: Sql,
  before: TripState,
  after: TripState,
  move?: DayMove,
): Promise<Filing[]> {
  const tripId = before.trip.id;
  const daysAfter = new Map(after.days.map((day) => [day.date, day]));
  await keepIfReplaced(sql, { tripId, kind: 'note' }, before.trip.notes, after.trip.notes);
  for (const { date, ...texts } of before.days) {
    for (const kind of DAY_PARTS) {
      const successor = daysAfter.get(dateAfter(move, date, kind))?.[kind] ?? '';
      await keepIfReplaced(sql, { tripId, kind, date }, texts[kind], successor);
    }
  }
  if (!move) return [];

  const moved = (filing: Filing): Filing => ({ ...filing, date: dateAfter(move, filing.date, filing.kind) });
  const filings = await readFilings(sql, tripId);
  await refileVersions(sql, filings.map(moved));
  await trimVersions(sql, tripId);
  return filings;
}

export async function eraseVersions(target: TextTarget): Promise<void> {
  await commit(({ sql, rows }) => {
    rows.set(target.tripId, undefined);
    return eraseVersionsOfText(sql, target);
  });
}
