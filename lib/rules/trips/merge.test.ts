import { mergeEdit } from '@/lib/rules/trips/merge';
import { aTrip } from '@/test/trips';

const base = aTrip({
  startDate: '2020-05-01',
  endDate: '2020-05-09',
  currency: 'EUR',
  photos: [{ assetId: 'a', sortIndex: 7 }],
});

test.each([
  [{ title: 'Mine' }, { notes: 'Theirs' }, []],
  [{ title: 'Same' }, { title: 'Same' }, []],
  [{ title: 'Mine' }, { title: 'Theirs' }, ['title']],
  [{ photos: [] }, { photos: [{ assetId: 'a', sortIndex: 7, width: 5 }] }, []],
  [{ startDate: '2020-05-08' }, { endDate: '2020-05-02' }, ['startDate', 'endDate']],
  [{ budget: 5 }, { currency: null }, ['budget', 'currency']],
])('%j onto %j clashes in %j', (mine, theirs, clash) => {
  expect(mergeEdit({ base, fields: { ...base, ...mine } }, { ...base, ...theirs })).toEqual({
    merged: { ...base, ...theirs, ...mine },
    clash,
  });
});
