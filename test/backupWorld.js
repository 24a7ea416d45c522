// Two devices share one folder and run the real backup and restore code through random histories. The model beside
// them is a list of promises: journals that a user would expect to be able to get back.
import { backUp, isBackupDue } from '@/lib/backup/backUp';
import { parseBackup } from '@/lib/backup/parseBackup';
import { pruneCopies, replaceJournal } from '@/lib/backup/replaceJournal';
import { readCounters, recordChange } from '@/lib/db/backupCounters';
import { createDatabase } from '@/lib/db/database';
import { insertTrips } from '@/lib/db/tripRows';
import { connectTo, newDatabase, rows } from './fakes/sqlite';
import { aTrip, memoryFolder } from './trips';

const idsIn = (text) =>
  JSON.parse(text)
    .trips.map((trip) => trip.id)
    .join();

function check(holds, promise) {
  if (!holds) throw new Error(`Broken: ${promise}`);
}

class Install {
  /** Every file that this install finished writing, in order, whether or not it is still there. */
  written = [];
  /** Files that a restore took out of the rotation. */
  pinned = [];
  journal = [];
  copies = memoryFolder();
  stepsLeft = Infinity;

  constructor(world, raw) {
    Object.assign(this, { world, raw });
  }

  launch() {
    this.stepsLeft = Infinity;
    this.database = createDatabase(Promise.resolve(connectTo(this.raw, () => this.step())));
    return this.database.read(readCounters);
  }

  /** Once the app is ended, nothing that it had begun goes on. */
  step() {
    if (this.stepsLeft-- > 0) return;
    this.ended();
    return new Promise(() => {});
  }

  /** Runs work that may be ended after some steps, and then launches again. */
  async survive(steps, work) {
    this.stepsLeft = steps;
    const ended = new Promise((resolve) => (this.ended = () => resolve(false)));
    const finished = await Promise.race([work().then(() => true), ended]);
    this.stepsLeft = Infinity;
    if (!finished) await this.launch();
    return finished;
  }

  /** What is uploaded is seen by all. The rest is only on the phone that wrote it. */
  visible = () => this.world.files.filter((file) => file.uploaded || file.owner === this);

  folder(torn) {
    const { world } = this;
    return {
      list: async () =>
        (await this.step()) ??
        this.visible().map(({ name, uploaded }) => ({ name, upload: uploaded ? 'done' : 'waiting' })),
      write: async (name, parts) => {
        await this.step();
        if (torn) throw new Error('torn');
        check(!world.files.some((file) => file.name === name), 'a name is used once');
        const file = { name, text: parts.join(''), owner: this, uploaded: false };
        check(this.written.length > 0 || idsIn(file.text) !== '', 'a first backup is not empty');
        world.files.push(file);
        this.written.push(file);
        await this.step();
      },
      prune: async (names) => {
        for (const name of names) {
          await this.step();
          check(world.files.find((file) => file.name === name).owner === this, 'only own files are pruned');
          world.files = world.files.filter((file) => file.name !== name);
        }
      },
    };
  }

  stored = () => rows(this.raw, 'SELECT id FROM trips ORDER BY rowid').map((row) => row.id);

  async backUpIfDue(torn) {
    if (!isBackupDue(await this.database.read(readCounters))) return;
    await backUp(this.database, this.folder(torn)).catch((error) => check(error.message === 'torn', error.message));
  }

  async edit() {
    const trip = aTrip();
    await this.database.write((sql) => insertTrips(sql, [trip]).then(() => recordChange(sql)));
    this.journal.push(trip.id);
  }

  async restore(file, steps) {
    const trips = await parseBackup(file.text);
    const [before, after] = [this.journal.join(), trips.map((trip) => trip.id).join()];
    const revision = () => rows(this.raw, 'SELECT revision FROM ledger')[0].revision;
    const was = revision();
    await this.survive(steps, () =>
      replaceJournal(this.database, this.copies, trips).then(() => pruneCopies(this.database, this.copies)),
    );
    const replaced = revision() !== was;
    this.journal = this.stored();
    check(this.journal.join() === (replaced ? after : before), 'a restore happens wholly or not at all');
    if (!replaced) return;
    check(
      before === '' || [...this.copies.files.values()].some((text) => idsIn(text) === before),
      'a restore can be undone',
    );
    this.pinned.push(
      this.written.at(-1),
      this.written.findLast((own) => own.uploaded && this.world.files.includes(own)),
    );
  }
}

function checkPromises(world) {
  for (const install of world.installs) {
    // What a removed install had not uploaded went with it.
    const kept = (file) => !file || world.files.includes(file) || (install.removed && !file.uploaded);
    check(install.written.slice(-5).every(kept), 'an install keeps its 5 newest');
    check(kept(install.written.findLast((file) => file.uploaded)), 'the newest uploaded file stays');
    // An older uploaded file may go once the newer one from before the same restore has uploaded.
    const newer = (index) =>
      index % 2 === 1 &&
      install.written
        .slice(
          install.written.indexOf(install.pinned[index]) + 1,
          install.written.indexOf(install.pinned[index - 1]) + 1,
        )
        .some((file) => file.uploaded);
    check(
      install.pinned.every((file, index) => kept(file) || newer(index)),
      'a backup from before a restore stays',
    );
  }
  check(
    world.files.some((file) => file.name === 'notes.json'),
    'an unknown file stays',
  );
}

export async function live(history) {
  const world = {
    files: [{ name: 'notes.json', text: '{"schemaVersion":1,"trips":[]}', uploaded: true }],
    installs: [],
    full: false,
  };
  const install = async () => {
    const made = new Install(world, await newDatabase());
    world.installs.push(made);
    await made.launch();
    return made;
  };
  const devices = [await install(), await install()];
  for (const { kind, second, number } of history) {
    const device = devices[Number(second)];
    if (kind === 'edit' || kind === 'torn' || kind === 'kill') {
      await device.edit();
      await device.survive(kind === 'kill' ? number % 20 : Infinity, () => device.backUpIfDue(kind === 'torn'));
    } else if (kind === 'restore' || kind === 'killed restore') {
      await device.restore(
        device.visible()[number % device.visible().length],
        kind === 'restore' ? Infinity : number % 24,
      );
    } else if (kind === 'clock') jest.setSystemTime(Date.UTC(2027, 0, 6) + (number - 500) * 864e5);
    else if (kind === 'full') world.full = !world.full;
    else if (kind === 'reinstall') {
      device.removed = true;
      world.files = world.files.filter((file) => file.uploaded || file.owner !== device);
      devices[Number(second)] = await install();
      await devices[Number(second)].backUpIfDue();
    }
    if (!world.full && number % 3) for (const file of world.files) file.uploaded = true;
    checkPromises(world);
  }
  for (const device of devices) {
    await device.launch();
    await device.backUpIfDue();
    const newest = device.written.at(-1);
    check(device.stored().join() === device.journal.join(), 'the journal is what was saved');
    check(
      (newest ? idsIn(newest.text) : '') === device.journal.join(),
      'a pending backup is written at the next launch',
    );
  }
  checkPromises(world);
  for (const { raw } of world.installs) raw.close();
}
