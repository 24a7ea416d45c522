// Errands that bring trips from a file.
import { tripOf } from '../model.mjs';

const backupOf = (trips) =>
  JSON.stringify({ schemaVersion: 3, trips: trips.map((trip) => ({ id: trip.title.split(' ').at(-1), ...trip })) });

export async function addMissingTrips(walker) {
  const { app, dice, model } = walker;
  const trips = [dice.trip(), dice.trip(), dice.trip()];
  const add = () => trips.forEach((trip) => model.add(tripOf(trip)));
  await app.chooseBackup(backupOf(trips));
  if (model.trips.size > 0) {
    await walker.press('Add missing trips');
    return walker.offered('Added 3 trips', add);
  }
  // An empty journal is offered only Replace.
  await walker.press('Replace');
  await app.text('Restored 3 trips').waitFor();
  add();
}

export async function importSpreadsheet(walker) {
  const { app, dice, model } = walker;
  const row = () => ({ title: dice.title(), ...dice.span(), notes: dice.words() });
  const rows = [row(), row()];
  const cells = (trip) => Object.values(trip).map((cell) => `"${cell.replaceAll('"', '""')}"`);
  await app.openTab('Settings');
  await app.chooseFile('Import trips', ['Title,Start date,End date,Notes', ...rows.map(cells)].join('\n'));
  await walker.press('Import');
  return walker.offered('Imported 2 trips', () => rows.forEach((trip) => model.add(tripOf(trip))));
}

/** The app reads its own file, and the model returns to what it held when that file was made. */
export async function restoreAnExport(walker) {
  const { app, dice, model } = walker;
  const { path, trips } = dice.one(walker.exports.slice(-6));
  walker.note(`${trips.length} trips`);
  await walker.discardAllDrafts();
  await app.chooseBackup({ path });
  await walker.press('Replace');
  await walker.page.getByText(`Restored ${trips.length} trip`).waitFor();
  model.trips.clear();
  for (const trip of structuredClone(trips)) model.add(tripOf(trip));
}
