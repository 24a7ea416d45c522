// Two iPhones share one iCloud folder and live through random histories, driving the app from its start-up down. The
// model beside them is a list of promises: journals that a user would expect to be able to get back.
import { compareWithJournal } from '@/lib/backup/compare';
import { backups, copies } from '@/lib/backup/folders';
import { parseBackup } from '@/lib/backup/parseBackup';
import { recoverJournal } from '@/lib/backup/recover';
import { restoreTrips } from '@/lib/backup/restore';
import { backUpNow } from '@/lib/backup/service';
import { listSources } from '@/lib/backup/sources';
import { readTripPage } from '@/lib/db/tripRows';
import { deleteTrip } from '@/lib/journal/recentlyDeleted';
import { saveTrip } from '@/lib/journal/saveTrip';
import { journalDatabase } from '@/lib/journal/store';
import { saveWriting } from '@/lib/journal/writing';
import { BLANK_FIELDS } from '@/lib/rules/trips/blank';
import { startApp } from '@/lib/startup';
import { rows } from './fakes/sqlite';
import { phone, resetPhone, uninstall } from './phone';
import { aPlace, asInFile, backupText, linksTo } from './trips';

const ON_DEVICE = ['database', 'databases', 'preferences', 'files', 'directories'];

function check(holds, promise) {
  if (!holds) throw new Error(`Broken: ${promise}`);
}

/** Whole trips as one text, whatever the order of the trips or of their keys. */
const textOf = (trips) =>
  trips
    .map((trip) =>
      JSON.stringify(trip, (_, value) => (value?.constructor === Object ? Object.entries(value).sort() : value)),
    )
    .sort()
    .join();
const journalIn = ({ text }) => textOf(JSON.parse(text).trips);
const heldCopies = () => [...phone.files].filter(([uri]) => uri.includes('before-restore'));
const lastDistinct = (journals) => [...new Set(journals.toReversed())].slice(0, 5);

/** One database's life on a phone. `files` has each backup that it wrote, whether or not it is still there. */
const newInstall = (trips = []) => ({
  trips,
  edited: true,
  damaged: null,
  files: [],
  replaced: [],
  copied: [],
  restores: 0,
});

class World {
  installs = [];
  made = 0;
  unknown = { text: backupText([]), uploaded: true, downloaded: true };

  get journal() {
    return textOf(asInFile(this.install.trips.filter((trip) => trip !== this.install.damaged)));
  }

  begin(trips) {
    this.installs.push((this.install = newInstall(trips)));
  }

  async launch() {
    this.end();
    this.stop = startApp();
    await journalDatabase().read(async () => {});
    await jest.advanceTimersByTimeAsync(0);
  }

  end() {
    this.stop?.();
    jest.clearAllTimers();
    if (phone.database) phone.database.session = null;
    Object.assign(phone, { onSql: null, beforeWrite: null, writeError: null });
  }

  async setUpPhone() {
    this.end();
    uninstall();
    phone.preferences.set('backupEnabled', 'true');
    this.begin();
    await this.launch();
  }

  /** Runs work and, if it takes so many steps, ends the app there. Says whether it finished. */
  async survive(steps, work) {
    const ended = new Promise((resolve) => {
      phone.onSql = phone.beforeWrite = () => steps-- <= 0 && new Promise(() => resolve(false));
    });
    const finished = await Promise.race([work().then(() => true), ended]);
    this.end();
    return finished;
  }

  pause = () => jest.advanceTimersByTimeAsync(10_000);

  /** Files that are new since the last look are this install's, and hold its journal as it is. */
  noteFiles() {
    const { install } = this;
    for (const [name, file] of phone.iCloud.files) {
      if (file === this.unknown || file.name) continue;
      Object.assign(file, {
        name,
        journal: journalIn(file),
        edited: install.edited,
        partial: install.damaged !== null,
      });
      check(file.journal === this.journal, 'a backup holds the whole journal');
      check(file.journal !== '' || install.files.length > 0, 'a first backup is not empty');
      file.edited ||= install.files.some((other) => other.edited && other.present && other.journal === file.journal);
      install.files.push(file);
    }
    for (const { files } of this.installs) for (const file of files) file.present = phone.iCloud.files.has(file.name);
  }

  checkPromises() {
    this.noteFiles();
    check(phone.iCloud.files.has('notes.json'), 'an unknown file stays');
    for (const { files, replaced } of this.installs) {
      const isKept = (journal) => files.some((file) => file.journal === journal && (file.present || file.vanished));
      const whole = files.filter((file) => !file.partial);
      check(
        lastDistinct(whole.filter((file) => file.edited).map((file) => file.journal)).every(isKept),
        'the five last written journals stay',
      );
      check(replaced.slice(-2).every(isKept), 'a backup from before a restore stays');
      const uploaded = whole.findLast((file) => file.uploaded);
      check(!uploaded || uploaded.present || uploaded.vanished, 'the newest uploaded file stays');
    }
    const { files, copied } = this.install;
    const held = heldCopies().map(([, file]) => journalIn(file));
    check(
      lastDistinct(copied).every((journal) => held.includes(journal)),
      'a restore can be undone',
    );
    const present = files.filter((file) => file.present);
    // Beside the ten, the newest uploaded file and a partial one may stay, and so may those of a backup that was cut off.
    check(this.install.cutOff || present.length <= 7 + Math.min(5, 2 * this.install.restores), 'old files go');
    check(this.install.damaged || (present.at(-1)?.journal ?? '') === this.journal, 'a pending backup is written');
  }

  async add() {
    const [id, now] = [`trip-${this.made++}`, new Date().toISOString()];
    const fields = {
      ...BLANK_FIELDS,
      title: id,
      startDate: '2020-05-01',
      endDate: '2020-05-03',
      place: aPlace(id),
      photos: linksTo([id]),
    };
    await saveTrip({ id, fields, base: null });
    this.changeTo([...this.install.trips, { ...fields, id, createdAt: now, updatedAt: now, days: [] }]);
  }

  changeTo(trips) {
    Object.assign(this.install, { trips, edited: true });
  }

  async restore(number, steps) {
    const { install } = this;
    const folder = number % 4 === 0 && (await copies.list()).length > 0 ? copies : backups;
    const sources = await listSources(folder);
    const trips = await parseBackup(await folder.read(sources[number % sources.length].name));
    const comparison = await compareWithJournal(trips);
    const restores = () => rows(phone.database, 'SELECT restore_marks FROM backup_counters')[0].restore_marks;
    const [marks, before] = [restores(), this.journal];
    const copyBefore = heldCopies().at(-1)?.[0];
    const twinIsHeld = lastDistinct(install.copied).includes(before);
    await this.survive(steps, () => restoreTrips(comparison));
    await this.launch();
    const newest = heldCopies().at(-1);
    if (newest && newest[0] !== copyBefore && journalIn(newest[1]) === before && (install.edited || twinIsHeld))
      install.copied.push(before);
    if (restores() === marks) return;
    check(before === '' || journalIn(newest[1]) === before, 'a restore saves the present journal first');
    const last = install.files.findLast((file) => file.edited && file.present);
    if (last) install.replaced.push(last.journal);
    Object.assign(install, { trips, edited: false, restores: install.restores + 1 });
  }
}

const pickFrom = ({ install }, number) =>
  install.trips.filter((trip) => trip !== install.damaged).at(number % (install.trips.length || 1));

const EVENTS = {
  add: (world) => world.add(),
  async write(world, number) {
    const trip = pickFrom(world, number);
    if (!trip) return;
    const day = { date: '2020-05-02', plan: '', diary: `Night ${number}`, stops: [] };
    await saveWriting(
      { tripId: trip.id, kind: 'diary', date: day.date },
      { base: trip.days[0]?.diary ?? '', text: day.diary },
    );
    world.changeTo(
      world.install.trips.map((other) =>
        other === trip ? { ...trip, days: [day], updatedAt: new Date().toISOString() } : other,
      ),
    );
  },
  async delete(world, number) {
    const trip = pickFrom(world, number);
    if (!trip) return;
    await deleteTrip(trip.id);
    world.changeTo(world.install.trips.filter((other) => other !== trip));
  },
  async manual(world, number) {
    for (let taps = number % 5; taps >= 0; taps--) {
      await backUpNow();
      world.noteFiles();
    }
  },
  async kill(world, number) {
    await world.add();
    await world.survive(number % 30, backUpNow);
    world.install.cutOff = true;
    world.noteFiles();
    await world.launch();
  },
  async fail(world) {
    await world.add();
    phone.writeError = 'ENOSPC';
    await world.pause();
    phone.writeError = null;
    await jest.advanceTimersByTimeAsync(30_000);
  },
  restore: (world, number) => world.install.damaged || world.restore(number, Infinity),
  killedRestore: (world, number) => world.install.damaged || world.restore(number, number % 30),
  clock: (_, number) => jest.setSystemTime(Date.UTC(2027, 0, 6) + (number - 500) * 864e5),
  full: () => (phone.iCloud.full = !phone.iCloud.full),
  async vanish(world, number) {
    for (const file of world.install.files.filter(({ present }) => present).slice(-(number % 3))) {
      file.vanished = phone.iCloud.files.delete(file.name);
    }
    world.noteFiles();
    await world.launch();
  },
  damage(world, number) {
    world.install.damaged ??= pickFrom(world, number) ?? null;
    phone.database.run(`UPDATE trips SET companions = 'noise' WHERE id = ?`, [world.install.damaged?.id ?? '']);
  },
  async recover(world) {
    const { trips, damaged } = world.install;
    if (!damaged) return;
    await recoverJournal();
    world.begin(trips.filter((trip) => trip !== damaged));
  },
  reinstall: (world) => world.setUpPhone(),
  async otherPhone(world) {
    const { other } = world;
    world.end();
    world.other = { install: world.install, state: Object.fromEntries(ON_DEVICE.map((key) => [key, phone[key]])) };
    if (!other) return world.setUpPhone();
    Object.assign(phone, other.state);
    world.install = other.install;
    await world.launch();
  },
};

export const EVENT_KINDS = Object.keys(EVENTS);

export async function live(history) {
  resetPhone();
  jest.setSystemTime(Date.UTC(2027, 0, 6));
  const world = new World();
  const opened = new Set();
  Object.assign(phone.iCloud, { uploads: false, files: new Map([['notes.json', world.unknown]]) });
  try {
    await world.setUpPhone();
    for (const { kind, number } of history) {
      opened.add(phone.database);
      await EVENTS[kind](world, number);
      await world.pause();
      world.checkPromises();
      const { trips, damaged } = world.install;
      if (!damaged) {
        const stored = await journalDatabase().read((sql) => readTripPage(sql, 0, 100));
        check(textOf(stored.trips) === textOf(trips), 'the journal is what was saved');
      }
      if (!phone.iCloud.full && number % 3) for (const file of phone.iCloud.files.values()) file.uploaded = true;
    }
  } finally {
    world.end();
    for (const database of opened.add(phone.database)) database.close();
  }
}
