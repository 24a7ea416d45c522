import { focusManager, onlineManager, QueryObserver } from '@tanstack/react-query';
import { addTrips } from '@/lib/journal/addTrips';
import { discardDraft } from '@/lib/journal/draftChanges';
import { openJournal } from '@/lib/journal/openJournal';
import { daysQuery, deletedQuery, tripQuery, versionsQuery, writtenDatesQuery } from '@/lib/journal/queries';
import { KEYS, queryClient } from '@/lib/journal/queryClient';
import { rateTrip } from '@/lib/journal/rateTrip';
import { deleteForGood, deleteTrip } from '@/lib/journal/recentlyDeleted';
import { afterChange, journalDatabase, useJournal } from '@/lib/journal/store';
import { clearFilters, useTripSearch } from '@/lib/journal/tripSearch';
import { eraseVersions } from '@/lib/journal/versions';
import {
  day,
  diary,
  draft,
  drafts,
  edit,
  notes,
  openTrip,
  plan,
  revision,
  theTrip,
  tripId,
  write,
} from '@/test/journal';
import { phone } from '@/test/phone';
import { aTrip, replaceWith, someTrips } from '@/test/trips';

const stops = [];

/** Subscribes as a screen does, and returns how to see what that screen shows. */
async function onScreen(query) {
  const observer = new QueryObserver(queryClient, query);
  stops.push(observer.subscribe(() => {}));
  await queryClient.fetchQuery(query);
  return () => observer.getCurrentResult().data;
}

afterEach(() => {
  for (const stop of stops.splice(0)) stop();
  queryClient.clear();
  onlineManager.setOnline(true);
});

test('offline, all that is on screen of a trip shows a change by the time that it resolves', async () => {
  onlineManager.setOnline(false);
  await openTrip({ days: { 2: { diary: 'Rain' } } });
  const queries = [
    tripQuery(tripId),
    writtenDatesQuery(tripId),
    daysQuery(tripId, day(2), 1),
    daysQuery(tripId, day(3), 1),
    versionsQuery(diary(2)),
    versionsQuery(diary(3)),
  ];
  const shown = await Promise.all(queries.map(onScreen));
  const all = () => shown.map((see) => see());
  await rateTrip(tripId, 4);
  await write(diary(2), 'Sun', 3);
  expect(all()).toMatchObject([{ rating: 4 }, [day(3)], [{ diary: '' }], [{ diary: 'Sun' }], [], [{ text: 'Rain' }]]);
  await eraseVersions(diary(3));
  expect(all()[5]).toEqual([]);
  await discardDraft(await draft(diary(2), 'Hail'));
  expect(all()[4]).toMatchObject([{ text: 'Hail' }]);
});

test.each([
  ['a restore', async (trip) => replaceWith([trip])],
  ['a deletion and an import', async (trip) => deleteTrip(tripId).then(() => addTrips([trip, aTrip()]))],
])('days on screen are read again after %s', async (_, change) => {
  await openTrip({ days: { 2: { diary: 'Rain' } } });
  const days = await onScreen(daysQuery(tripId, day(2), 1));
  const trip = await theTrip();
  await change({ ...trip, days: [{ ...trip.days[0], diary: 'Sun' }] });
  expect(days()).toMatchObject([{ diary: 'Sun' }]);
});

test('and when another journal is opened', async () => {
  await openTrip();
  const trip = await onScreen(tripQuery(tripId));
  await openTrip({ title: 'Recovered' });
  await journalDatabase().read(async () => {});
  expect(trip().title).toBe('Recovered');
});

test('days that have left the screen are held until their trip changes', async () => {
  await openTrip();
  const query = daysQuery(tripId, day(2), 7);
  const days = await queryClient.fetchQuery(query);
  expect(days.map(({ date }) => daysQuery(tripId, date, 7).queryKey)).toEqual(Array(7).fill(query.queryKey));
  expect([days.map(({ date }) => date), queryClient.getQueryData(query.queryKey)]).toEqual([
    [-3, -2, -1, 0, 1, 2, 3].map(day),
    days,
  ]);
  await write(plan(2), 'Walk');
  expect(queryClient.getQueryData(query.queryKey)).toBeUndefined();
});

test('nothing is read again but for a change that concerns it', async () => {
  const other = aTrip();
  await openTrip({}, [other]);
  const [ofOther, search] = [jest.fn(async () => 1), jest.fn(async () => 1)];
  await onScreen({ queryKey: KEYS.trip(other.id), queryFn: ofOther });
  await onScreen({ queryKey: KEYS.search, queryFn: search });
  await eraseVersions(notes);
  focusManager.onFocus();
  expect(search).toHaveBeenCalledTimes(1);
  await rateTrip(tripId, 4);
  expect([ofOther, search].map((read) => read.mock.calls.length)).toEqual([1, 2]);
});

test('a read that fails is not tried again', async () => {
  const queryFn = jest.fn(() => Promise.reject(new Error('damaged')));
  expect((await new QueryObserver(queryClient, { queryKey: ['failing'], queryFn }).refetch()).failureCount).toBe(1);
});

test('Recently deleted follows a deletion and "Delete now"', async () => {
  await openTrip();
  const deleted = await onScreen(deletedQuery());
  await deleteTrip(tripId);
  const before = revision();
  expect(deleted()).toMatchObject([{ title: 'Rome' }]);
  await deleteForGood(deleted()[0].id);
  expect([deleted(), revision()]).toEqual([[], before]);
});

test('a failure at any step of a commit changes neither the file, the store nor the drafts', async () => {
  await openTrip({ days: { 1: { plan: 'Land' }, 2: { plan: 'Walk' } } });
  await draft(plan(2), 'Walk far');
  await rateTrip(tripId, 1);
  const state = async () => [await theTrip(), revision(), useJournal.getState(), drafts()];
  const before = await state();
  let failAt = 0;
  for (let failed = true; failed; failAt++) {
    let steps = 0;
    phone.onSql = (source) => source !== 'ROLLBACK' && steps++ === failAt && Promise.reject(new Error('injected'));
    failed = await write(plan(1), 'Fly', 2).then(
      () => false,
      () => true,
    );
    phone.onSql = null;
    if (failed) expect(await state()).toEqual(before);
  }
  expect([failAt > 15, revision()]).toEqual([true, before[1] + 1]);
});

test('each change to the trips is announced once, by its kind, and only an arrival clears the search', async () => {
  await openTrip();
  const heard = [];
  stops.push(afterChange((kind) => heard.push(kind)));
  const searchAfter = async (change) => {
    useTripSearch.setState({ query: 'rome', filter: { year: 2027 } });
    await change();
    return useTripSearch.getState().query;
  };
  const changes = [
    () => rateTrip(tripId, 1),
    () => eraseVersions(notes),
    () => deleteTrip(tripId),
    clearFilters,
    () => addTrips(someTrips(2)),
    () => replaceWith([]),
    openJournal,
  ];
  const queries = [];
  for (const change of changes) queries.push(await searchAfter(change));
  expect([heard, queries]).toEqual([
    ['edit', 'edit', 'arrival', 'restore'],
    ['rome', 'rome', 'rome', 'rome', '', '', ''],
  ]);
  await searchAfter(clearFilters);
  expect(useTripSearch.getState().filter).toEqual({});
});

test('what is written is counted, across a restart, and what is removed is not taken off', async () => {
  await openTrip({ updatedAt: new Date().toISOString() });
  await write(diary(1), 'x'.repeat(100));
  await write(diary(1), 'x');
  await edit({ notes: 'x'.repeat(30) });
  await addTrips(someTrips(2));
  expect(useJournal.getState().charactersWritten).toBe(630);
  await openJournal();
  expect(useJournal.getState().charactersWritten).toBe(630);
});

test("a day's text leaves the list as it is", async () => {
  await openTrip();
  const { trips } = useJournal.getState();
  await write(diary(1), 'Rain');
  expect([useJournal.getState().trips === trips, (await theTrip()).updatedAt > aTrip().updatedAt]).toEqual([
    true,
    true,
  ]);
});

test.each([
  ['newer', 'PRAGMA user_version = 99'],
  ['damaged', 'DROP TABLE trip_summaries'],
  ['otherTab', 'NoModificationAllowedError'],
  ['unreadable', 'disk I/O error'],
])('a journal that does not open is known as "%s"', async (kind, cause) => {
  await openTrip();
  if (/^(PRAGMA|DROP)/.test(cause)) phone.database.run(cause);
  else phone.onSql = () => Promise.reject(new Error(cause));
  await openJournal();
  expect(useJournal.getState()).toMatchObject({
    failure: { kind },
    loaded: 'none',
    trips: [],
    damaged: kind === 'damaged',
  });
});

test('a long journal shows its progress while it is made ready, and then its top', async () => {
  await openTrip({}, someTrips(250));
  phone.database.run('UPDATE cache_state SET version = 0');
  const shown = new Set();
  stops.push(useJournal.subscribe(({ preparing }) => shown.add(preparing)));
  await openJournal();
  expect([shown.size, useJournal.getState()]).toMatchObject([3, { preparing: null, failure: null }]);
});
