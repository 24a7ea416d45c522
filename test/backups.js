// For tests of backup that need no screens. The folder is the fake iCloud Drive.
import { stopBackups } from '@/lib/backup/service';
import { useFailure } from '@/lib/device/failures';
import { loadPreferences } from '@/lib/device/preferences';
import { saveWriting } from '@/lib/journal/writing';
import { phone } from './phone';
import { openWith } from './trips';

/** Opens a new install with some trips and settings, and nothing left of an earlier one's backups in memory. */
export async function installWith(trips, preferences = {}) {
  stopBackups();
  useFailure.setState({ failure: null });
  await openWith(trips);
  for (const [key, value] of Object.entries(preferences)) phone.preferences.set(key, JSON.stringify(value));
  await loadPreferences();
}

export function onAFakeClock() {
  beforeEach(() => jest.useFakeTimers({ now: Date.UTC(2027, 0, 6, 20, 15), doNotFake: ['setImmediate', 'nextTick'] }));
  afterEach(() => {
    stopBackups();
    jest.restoreAllMocks();
    jest.useRealTimers();
  });
}

export const addToNotes = ({ id }, text) => saveWriting({ tripId: id, kind: 'note' }, { base: '', text });

/** Damages one trip, in a way that only reading it shows. */
export const spoil = ({ id }) => phone.database.run(`UPDATE trips SET companions = '[' WHERE id = ?`, [id]);

/** The failure that the user would see in a toast, which clears it. */
export function takeFailure() {
  const { failure } = useFailure.getState();
  useFailure.setState({ failure: null });
  return failure?.what ?? null;
}
