import { mentioningQuery, mentionsQuery } from '@/lib/journal/mentions';
import { queryClient } from '@/lib/journal/queryClient';
import { day, diary, openTrip, tripId, write } from '@/test/journal';
import { phone } from '@/test/phone';

afterEach(() => queryClient.clear());

const ask = (query) => queryClient.fetchQuery({ ...query, gcTime: Infinity });

test('a search finds the trips and the texts that hold its words, as they are after each change', async () => {
  await openTrip({ notes: 'Ferry at nine', days: { 1: { diary: 'Missed the ferry' } } });
  expect(await ask(mentioningQuery([['ferry'], ['bus'], []]))).toEqual([new Set([tripId]), new Set(), new Set()]);
  expect(await ask(mentionsQuery(tripId, ['ferry'], 2))).toMatchObject({
    texts: [{ label: 'Notes' }, { date: day(1) }],
    more: false,
  });
  await write(diary(2), 'Bus, then ferry');
  expect((await ask(mentioningQuery([['ferry'], ['bus'], []])))[1]).toEqual(new Set([tripId]));
  expect([
    (await ask(mentionsQuery(tripId, ['ferry'], 2))).more,
    await ask(mentionsQuery('gone', ['ferry'], 2)),
  ]).toEqual([true, null]);
});

test('a search that typing has overtaken reads nothing', async () => {
  await openTrip();
  phone.onSql = jest.fn();
  await mentioningQuery([['ferry']]).queryFn({ signal: AbortSignal.abort() });
  expect(phone.onSql).not.toHaveBeenCalled();
});
