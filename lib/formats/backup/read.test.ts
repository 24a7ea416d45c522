import { readEnvelope, readTrips } from '@/lib/formats/backup/read';
import { aPlace, aTrip, backupText } from '@/test/trips';

function read(fields) {
  const steps = readTrips(readEnvelope(backupText([{ ...aTrip({ title: 'Rome' }), ...fields }]), ''));
  for (let step = steps.next(); ; step = steps.next()) if (step.done) return step.value[0];
}

const withStops = (stops) => ({ days: [{ date: '2020-05-01', stops }] });
const stop = (overnight) => ({ place: aPlace('Inn'), overnight });

test.each([
  [{ idea: 'yes' }, 'idea: Use true or false'],
  [{ rough: true }, 'rough: A rough trip runs from the first day of a month'],
  [{ rough: true, startDate: '2020-02-01', endDate: '2020-02-28' }, 'rough: A rough trip runs'],
  [{ rough: true, startDate: '2020-02-02', endDate: '2020-02-29' }, 'rough: A rough trip runs'],
  [{ spent: 5 }, 'currency: Pick a currency'],
  [{ spent: -5, currency: 'EUR' }, 'spent: '],
  [{ spent: 0.005, currency: 'EUR' }, 'spent: Use at most 2 decimal places'],
  [withStops(Array(21).fill(stop(false))), 'days.0.stops: A day holds at most 20 stops'],
  [withStops([stop(true), stop(true)]), 'days.0.stops: Only one stop of a day can be overnight'],
  [withStops([{ place: { label: ' ' } }]), 'days.0.stops.0.place.label: Enter an address'],
  [{ photos: [{ assetId: 'a', date: '2020-02-30' }] }, 'photos.0.date: Use a real YYYY-MM-DD date'],
  [{ photos: [{ assetId: 'a', name: 7 }] }, "photos.0.name: Give the file's name as text"],
  [{ photos: [{ assetId: 'a', name: 'x'.repeat(1025) }] }, 'photos.0.name: Use at most 1,024 characters'],
])('case %#: a trip that breaks a rule of format 3 is refused by name', (fields, cause) => {
  expect(() => read(fields)).toThrow(`Trip 1 ("Rome"), ${cause}`);
});

test('a key of format 3 that is null or empty counts as left out', () => {
  const { idea, rough, spent, photos, days } = read({
    ...{ idea: null, rough: null, spent: null },
    photos: [{ assetId: 'a', date: null, name: '' }],
    days: [
      { date: '2020-05-01', stops: null },
      { date: '2020-05-02', stops: [stop(null)] },
    ],
  });
  expect([idea, rough, spent, photos, days]).toEqual([
    ...[false, false, null],
    [{ assetId: 'a', sortIndex: 0 }],
    [{ date: '2020-05-02', plan: '', diary: '', stops: [stop(false)] }],
  ]);
});
