import { generateTrips } from '../../bench/generate.mjs';
import { expect } from '../fixtures.mjs';
import { chooseControl, disarmSaving, ignoreLinks } from './controls.mjs';
import { Dice } from './dice.mjs';

const DATES = [
  '2027-01-05',
  '2027-01-09',
  '1/7/2027',
  '2014-08-05',
  'Dec 24-28',
  '9999-12-31',
  '1000-01-01',
  '2001-02-30',
  '',
];
const TEXTS = [
  'Lisbon',
  'ka',
  '',
  '12.50',
  '47.5, 13.6',
  `<b>"é'🏖️\\`,
  '# Day 1\n- [ ] One\n  * **two**\n# Day 2\n|a|b|\n|-|-|\n|c|d|',
  'long '.repeat(2100),
];
const SIZES = [0, 1, 5, 31, 80];

/** Someone who taps and types blindly. It finds controls by their roles, so new ones join in by themselves. */
export class Poker {
  trail = [];

  constructor(app, seed, { saves }) {
    Object.assign(this, { app, page: app.page, seed, saves, dice: new Dice(seed) });
  }

  #offerFile = (chooser) => {
    const trips = generateTrips(this.size, this.seed + this.size, Date.UTC(2027, 0, 6));
    const rows = trips.map(({ title, startDate, budget }) => `\n${title},${startDate},${budget}`);
    const buffer = Buffer.from(
      this.importing ? `Trip,Date,Cost (EUR)${rows.join('')}` : JSON.stringify({ schemaVersion: 2, trips }),
    );
    // The walk may have left the page by now.
    chooser.setFiles({ name: 'journal.json', mimeType: 'application/json', buffer }).catch(() => {});
  };

  /** Returns what it did, for the trail. */
  async #step() {
    const { app, page, dice } = this;
    const [roll, manner] = [dice.roll(), dice.roll()];
    [this.size, this.importing] = [dice.one(SIZES), false];
    if (!page.url().startsWith(app.url)) return page.goto(app.url).then(() => 'return');
    if (roll < 0.015) return page.reload().then(() => 'reload');
    if (roll < 0.05)
      return page
        .evaluate(() => navigation.canGoBack && history.back())
        .then(() => page.waitForTimeout(300))
        .then(() => 'back');
    if (roll < 0.1 && this.saves && (await app.button('Settings', 'tab').isVisible())) {
      await app.openTab('Settings');
      await app.button('Restore from file').press('Enter');
      await app.tap('Replace');
      await page.getByRole('progressbar').waitFor({ state: 'hidden' });
      return `restore ${this.size}`;
    }
    if (!this.saves) await page.evaluate(disarmSaving);
    const control = await page.evaluate(chooseControl, dice.roll());
    if (!control) return page.waitForTimeout(200).then(() => 'wait');
    this.importing = control.name === 'Import trips';
    if (control.select) await page.keyboard.press('ArrowDown');
    else if (control.typed) await page.keyboard.insertText(dice.one(control.name.includes('date') ? DATES : TEXTS));
    else
      await page.mouse.click(control.x, control.y, {
        clickCount: manner < 0.25 ? 2 : 1,
        delay: manner < 0.1 ? 60 : 0,
      });
    return control.name.slice(0, 40);
  }

  /** Takes so many steps, none of which may meet an error screen or a dead end. */
  async poke(steps) {
    const { page, trail } = this;
    await page.addInitScript(ignoreLinks);
    await page.evaluate(ignoreLinks);
    page.on('filechooser', this.#offerFile);
    for (let count = 0; count < steps; count++) {
      trail.push(
        await this.#step().catch((cause) => Promise.reject(new Error(trail.slice(-25).join(' > '), { cause }))),
      );
      await page.waitForTimeout(40);
      const lately = trail.slice(-25);
      expect(
        await page.getByText(/^(Something went wrong|The journal (could not|is damaged))/).count(),
        lately.join(' > '),
      ).toBe(0);
      expect(
        lately.filter((name) => name === 'wait').length,
        `Stuck at ${page.url()} after ${trail.slice(-40, -25)}`,
      ).toBeLessThan(25);
    }
    page.off('filechooser', this.#offerFile);
  }
}
