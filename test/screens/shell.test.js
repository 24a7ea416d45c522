import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Modal } from 'react-native';
import { button, deleteOpenTrip, launch, listed, openTab, openTrip, press, stored, tap, touch, wait } from '@/test/app';
import { aTrip } from '@/test/trips';

const trips = [aTrip({ title: 'Rome', notes: '- [ ] One\n- [ ] Two' }), aTrip({ title: 'Oslo' })];
const notes = () => stored('SELECT notes FROM trips')[0].notes;

test('a second tap misses what has appeared under the finger, and every other tap counts', async () => {
  await launch({ trips });
  await touch(button(/Rome/), 100, 300);
  await touch(button('One', 'checkbox'), 104, 306);
  expect(notes()).toBe('- [ ] One\n- [ ] Two');
  await touch(button('Two', 'checkbox'), 100, 350);
  await tap('One', 'checkbox');
  expect(notes()).toBe('- [x] One\n- [x] Two');
  await wait(500);
  await touch(button('One', 'checkbox'), 100, 320);
  await touch(button('Two', 'checkbox'), 100, 330);
  expect(notes()).toBe('- [ ] One\n- [ ] Two');
});

test('a dialog follows a menu with no native modal, and goes with its screen', async () => {
  await launch({ trips });
  await openTrip('Rome');
  await tap('More actions');
  await tap('Delete', 'menuitem');
  expect([screen.getByText('Delete this trip?'), screen.UNSAFE_queryAllByType(Modal)]).toEqual([expect.anything(), []]);
  act(() => router.back());
  await wait();
  expect([screen.queryByText('Delete this trip?'), listed().length]).toEqual([null, 4]);
});

test('each Undo names its subject, and outlasts a later Undo and a later toast', async () => {
  await launch({ trips });
  for (const title of ['Rome', 'Oslo']) {
    await openTrip(title);
    await deleteOpenTrip();
  }
  await openTab('Settings');
  await tap('Backup', 'switch');
  await tap('Back up now');
  expect(screen.getByText('Nothing to back up yet')).toBeOnTheScreen();
  await press(screen.getByHintText('Trip deleted: Rome'));
  expect([stored('SELECT title FROM trips'), screen.getByText('Oslo')]).toEqual([
    [{ title: 'Rome' }],
    expect.anything(),
  ]);
});
