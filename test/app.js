// Drives the real screens, through the router, by the names that a screen reader would use.
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { useState } from 'react';
import { AppState } from 'react-native';
import { withdrawUndoOffers } from '@/components/shell/undoOffers';
import { queryClient } from '@/lib/journal/queryClient';
import { startApp } from '@/lib/startup';
import { rows } from './fakes/sqlite';
import { phone } from './phone';
import { onIPhone } from './platform';
import { backupText, storeTrips } from './trips';

/** Noon on Wednesday 6 January 2027 in the phone's first zone. */
const NOON = '2027-01-06T20:00:00Z';

const appStateListeners = new Set();
let stop;

export const wait = (ms = 20) => act(() => jest.advanceTimersByTimeAsync(ms));

/** Lets a chain of renders, queries and short timers run out. */
async function settle() {
  for (let round = 0; round < 4; round++) await wait(5);
}

/** Ends the app as the system would: with no warning, and nothing pending runs. */
export function endApp() {
  if (!stop) return;
  if (phone.database) phone.database.session = null;
  screen.unmount();
  stop();
  // What was only in memory goes with the process.
  queryClient.clear();
  withdrawUndoOffers();
  stop = undefined;
}

export async function launch({ trips, firstLaunch, now } = {}) {
  endApp();
  if (now) jest.setSystemTime(new Date(now));
  if (trips) await storeTrips(trips);
  if (!firstLaunch) phone.preferences.set('onboardingDone', 'true');
  // renderRouter replaces the timers, so the app starts inside it, just before its first render.
  const Started = ({ children }) => useState(() => (stop = startApp())) && children;
  renderRouter('./app', { wrapper: Started });
  await settle();
}

export async function appState(state) {
  act(() => appStateListeners.forEach((listener) => listener(state)));
  await settle();
}

/** Testing Library does not know Android's switch by its role. */
export const button = (name, role = 'button') =>
  role === 'switch' ? screen.getByLabelText(name) : screen.getByRole(role, { name });

export const isOn = (element) => element.props.value ?? element.props.on;

export async function press(element) {
  if (/Switch$/.test(element.type)) fireEvent(element, 'valueChange', !isOn(element));
  else fireEvent.press(element);
  await settle();
}

/** A finger on an element, at a point of the screen. */
export async function touch(element, pageX, pageY) {
  fireEvent.press(element, { nativeEvent: { pageX, pageY } });
  await settle();
}

export const tap = (name, role) => press(button(name, role));
export const openTab = (name) => tap(name, 'tab');
export const openTrip = (title) => tap(new RegExp(title));

export async function fill(fields) {
  for (const [label, text] of Object.entries(fields)) {
    fireEvent.changeText(screen.getByLabelText(label), text);
    await settle();
  }
}

export const valueOf = (label) => screen.getByLabelText(label).props.value;

export async function addTrip(fields) {
  await tap('Add trip');
  await fill(fields);
  await tap('Save');
}

export async function deleteOpenTrip() {
  await tap('More actions');
  await tap('Delete', 'menuitem');
  await tap('Delete');
}

/** As the system's picker does, this keeps the time of day of its value, in its own zone or else the phone's. */
export async function pickDay(day) {
  const { value, timeZoneName } = onIPhone ? screen.UNSAFE_getByProps({ display: 'inline' }).props : phone.dateDialog;
  const shown = new Date(value).toLocaleDateString('sv', { timeZone: timeZoneName ?? phone.zone });
  const timestamp = Number(value) + Date.parse(day) - Date.parse(shown);
  if (onIPhone) fireEvent(screen.getByTestId('day-picker'), 'change', { nativeEvent: { timestamp } });
  else await act(async () => phone.dateDialog.choose(timestamp));
  await settle();
  return shown;
}

export async function pickCurrency(code) {
  if (onIPhone) await tap('Currency');
  fireEvent(screen.getByTestId('currency-picker'), 'valueChange', code);
  await settle();
}

/** Chooses photos by their positions in the library, through the system's picker or the app's grid. */
export async function addPhotos(positions) {
  phone.photoPicks = positions.map((position) => [...phone.photos.keys()][position]);
  await tap('Add photos');
  if (onIPhone) return;
  for (const position of positions) await tap(`Library photo ${position + 1}`, 'checkbox');
  await tap(/^Add \d+ photo/);
}

/** Opens Restore from the present screen. A new Android install has to be shown its folder. */
export async function openRestore() {
  await tap('Restore');
  if (screen.queryByText('Choose the folder for your backups')) await tap(/^Choose folder/);
}

export async function restoreFile(trips, answer = 'Replace') {
  phone.pickedDocument = { text: backupText(trips) };
  await openTab('Settings');
  await tap('Restore from file');
  if (answer) await tap(answer);
}

/** Nothing is laid out under Jest, so the map is told its size. */
export function sizeMap() {
  fireEvent(screen.getByTestId('plain-map'), 'layout', { nativeEvent: { layout: { width: 358, height: 500 } } });
}

export const textOf = (node) => (typeof node === 'string' ? node : node.children.map(textOf).join(''));

/** The Trips list from top to bottom: each heading, and each row's title. A virtualized list mounts in any order. */
export function listed() {
  const top = (node) => node.props.style?.top ?? top(node.parent);
  const isTitle = (node) => node.type === 'Text' && node.props.testID === 'row-title';
  const headings = screen.queryAllByRole('heading', {
    name: /^(Ongoing|Upcoming|Memories|Also mentioned in|Mentioned in|\d{4} ·.*)$/,
  });
  const titles = screen.queryAllByTestId('trip-row').map((row) => row.findAll(isTitle)[0]);
  return [...headings, ...titles].sort((a, b) => top(a) - top(b)).map(textOf);
}

export const stored = (query) => rows(phone.database, query);

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(NOON) });
  AppState.addEventListener.mockImplementation((_, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

afterEach(async () => {
  if (stop) await appState('background');
  endApp();
  jest.clearAllTimers();
});
