/** The app in a page, driven by the names that a screen reader would use. */
export class Journal {
  constructor(page, url) {
    Object.assign(this, { page, url });
  }

  button = (name, role = 'button') => this.page.getByRole(role, { name, exact: true });
  tap = (name, role) => this.button(name, role).click();
  openTab = (name) => this.tap(name, 'tab');
  field = (label) => this.page.getByLabel(label, { exact: true });
  text = (text) => this.page.getByText(text, { exact: true }).filter({ visible: true });
  id = (testId) => this.page.getByTestId(testId);
  openTrip = (title) => this.id('trip-row').filter({ hasText: title }).first().click();

  /** A first launch, through onboarding. */
  async start() {
    await this.page.goto(this.url);
    await this.tap('Start');
    await this.text('No trips yet').waitFor();
    return this;
  }

  async fill(fields) {
    for (const [label, text] of Object.entries(fields)) await this.field(label).fill(text);
  }

  async save() {
    await this.tap('Save');
    await this.id('status-badge').waitFor();
  }

  async addTrip(fields) {
    await this.tap('Add trip');
    await this.fill(fields);
    await this.save();
    await this.tap('Back');
  }

  async deleteOpenTrip() {
    await this.tap('More actions');
    await this.tap('Delete', 'menuitem');
    await this.tap('Delete');
    await this.text('Trip deleted').waitFor();
  }

  async pickAddress(query) {
    await this.tap('Address');
    await this.fill({ 'Search address': query });
    await this.id('place-result').first().click();
  }

  /** Three taps and the typing. */
  async addStop(date, query, action = 'Add stop') {
    await this.id(`trip-day-${date}`).getByLabel('Day actions').click();
    await this.tap(action, 'menuitem');
    await this.fill({ 'Search address': query });
    await this.id('place-result').first().click();
    await this.field('Search address').waitFor({ state: 'detached' });
  }

  /** `file` is a path, or the text of a file. */
  async chooseBackup(file) {
    await this.openTab('Settings');
    await this.chooseFile('Restore from file', file);
  }

  async chooseFile(button, file) {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), this.tap(button)]);
    await chooser.setFiles(
      file.path ?? { name: 'journal.json', mimeType: 'application/json', buffer: Buffer.from(file) },
    );
  }

  async restore(file) {
    await this.chooseBackup(file);
    await this.tap('Replace');
    await this.page.getByText(/^Restored /).waitFor({ timeout: 120_000 });
    await this.button('Add trip').waitFor();
  }

  /** Restores trips, of which only the title and first day need be given. */
  load(trips, schemaVersion = 1) {
    const whole = trips.map((trip, index) => ({ id: `trip-${index}`, endDate: trip.startDate, ...trip }));
    return this.restore(JSON.stringify({ schemaVersion, trips: whole }));
  }

  async exportFile() {
    await this.openTab('Settings');
    return this.download('Export journal');
  }

  async download(button) {
    const [download] = await Promise.all([this.page.waitForEvent('download'), this.tap(button)]);
    return download.path();
  }

  /** The text of every heading and row of the Trips list, in order, scrolling to its end. */
  listed() {
    return this.id('trip-row')
      .first()
      .evaluate(async (row) => {
        let list = row;
        while (getComputedStyle(list).overflowY !== 'auto') list = list.parentElement;
        const seen = new Map();
        for (let top = 0; top < list.scrollHeight; top += 400) {
          list.scrollTop = top;
          await new Promise((resolve) => setTimeout(resolve, 80));
          const frame = list.getBoundingClientRect();
          for (const node of list.querySelectorAll('[data-testid=trip-row], [role=heading]')) {
            const box = node.getBoundingClientRect();
            const text = (node.dataset.testid === 'trip-row' ? node.lastChild : node).innerText.replace(/\s/g, ' ');
            if (box.bottom > frame.top && box.top < frame.bottom) seen.set(text, box.top + list.scrollTop);
          }
        }
        return [...seen].sort((a, b) => a[1] - b[1]).map(([text]) => text);
      });
  }

  /** The files of a folder in the origin's private file system, as name and text. */
  readFolder(name) {
    return this.page.evaluate(async (name) => {
      const files = {};
      const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle(name, { create: true });
      for await (const handle of folder.values()) files[handle.name] = await (await handle.getFile()).text();
      return files;
    }, name);
  }

  writeFolder(name, files) {
    return this.page.evaluate(
      async ([name, files]) => {
        const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle(name, { create: true });
        for (const [file, text] of Object.entries(files)) {
          const stream = await (await folder.getFileHandle(file, { create: true })).createWritable();
          await stream.write(text);
          await stream.close();
        }
      },
      [name, files],
    );
  }

  /** No script can work the system's file dialog, so it is replaced by one that picks real files, drawn here. */
  offerPhotos(count) {
    return this.page.evaluate(async (count) => {
      const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('library', { create: true });
      const handles = [];
      for (let index = 0; index < count; index++) {
        const canvas = new OffscreenCanvas(600, 400);
        const pen = canvas.getContext('2d');
        pen.fillStyle = `hsl(${200 + index * 70} 60% 70%)`;
        pen.fillRect(0, 0, 600, 400);
        pen.fillStyle = `hsl(${150 + index * 40} 35% 30%)`;
        pen.fill(new Path2D('M0 400L200 140L330 300L430 210L600 400Z'));
        const handle = await folder.getFileHandle(`${index}.png`, { create: true });
        await (await canvas.convertToBlob()).stream().pipeTo(await handle.createWritable());
        handles.push(handle);
      }
      window.showOpenFilePicker = async () => handles;
    }, count);
  }
}
