// One trip, driven through the journal's actions with no screens. Its days are named by their numbers.
import { findDraft, keepDraft, useDrafts } from '@/lib/journal/drafts';
import { versionsQuery } from '@/lib/journal/queries';
import { saveTrip } from '@/lib/journal/saveTrip';
import { openWriting, saveWriting } from '@/lib/journal/writing';
import { shiftDays } from '@/lib/rules/dates/day';
import { rows } from './fakes/sqlite';
import { phone } from './phone';
import { allTrips, aTrip, loadTrip, openWith } from './trips';

export const tripId = 'trip';
export const day = (number) => shiftDays('2027-03-01', number - 1);
export const notes = { tripId, kind: 'note' };
export const plan = (number) => ({ tripId, kind: 'plan', date: day(number) });
export const diary = (number) => ({ tripId, kind: 'diary', date: day(number) });

/** Opens a journal with a trip of five days. `days` are given by their numbers. */
export function openTrip({ days = {}, ...fields } = {}, others = []) {
  const written = Object.entries(days).map(([number, texts]) => ({ date: day(Number(number)), ...texts }));
  return openWith([
    aTrip({ id: tripId, title: 'Rome', startDate: day(1), endDate: day(5), ...fields, days: written }),
    ...others,
  ]);
}

export const write = async (target, text, to) =>
  saveWriting(target, { ...(await openWriting(target)), text, to: to && day(to) });

export async function edit(changed, options) {
  const base = await loadTrip(tripId);
  return saveTrip({ id: tripId, base, fields: { ...base, ...changed }, ...options });
}

export const postpone = (by, moveDays = true) => edit({ startDate: day(1 + by), endDate: day(5 + by) }, { moveDays });

export async function draft(target, text, to) {
  keepDraft({ ...target, title: 'Rome', base: (await openWriting(target)).base, text, to: to && day(to) });
  return findDraft(target);
}

export const textOf = async (target) => (await openWriting(target)).base;
export const versionsOf = async (target) => (await versionsQuery(target).queryFn()).map(({ text }) => text);
export const theTrip = async () => (await allTrips()).find(({ id }) => id === tripId);
export const stored = (query) => rows(phone.database, query);
export const drafts = () => useDrafts.getState().drafts;
export const revision = () => stored('SELECT revision FROM backup_counters')[0].revision;
