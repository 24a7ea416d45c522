import { expect } from '../fixtures.mjs';
import { Dice } from './dice.mjs';
import { daysFrom, Model } from './model.mjs';

/** Longer than any message or offer to undo stands, in milliseconds. */
const MESSAGES_GONE = 9000;

const FULL_DATE = new Intl.DateTimeFormat('en-US', {
  weekday: 'short',
  month: 'short',
  day: 'numeric',
  year: 'numeric',
  timeZone: 'UTC',
});

/** Someone on errands: finds the way about the screens, sometimes clumsily, and keeps the model and a trail. */
export class Walker {
  model = new Model();
  trail = [];
  /** Each export so far, as its `path` and the `trips` that the model then held. */
  exports = [];

  constructor(app, seed) {
    Object.assign(this, { app, page: app.page, dice: new Dice(seed) });
  }

  note(words) {
    this.trail.push(`${this.trail.pop()} > ${words}`);
  }

  /** Taps a control, or the button of that name, and now and then twice. */
  async press(control) {
    const named = typeof control === 'string';
    const twice = this.dice.chance(0.25);
    this.note(`${named ? control : 'tap'}${twice ? ' twice' : ''}`);
    await (named ? this.app.button(control) : control).click({ clickCount: twice ? 2 : 1 });
  }

  /** One of the things that `find` gives. While it gives none, the errand `provide` is run. */
  async choose(find, provide) {
    for (let tries = 0; find().length === 0; tries++) {
      expect(tries, 'Tries to provide what an errand needs').toBeLessThan(20);
      await provide(this);
      await this.goHome();
    }
    return this.dice.one(find());
  }

  /** Returns to the tabs, with no message left over a control. */
  async goHome() {
    const [back, tab] = [this.app.button('Back'), this.app.button('Trips', 'tab')];
    await back.or(tab).waitFor();
    if (await back.isVisible()) await back.click();
    await tab.waitFor();
    await this.page.clock.fastForward(MESSAGES_GONE);
  }

  async search(words) {
    await this.app.openTab('Trips');
    await this.app.field('Search trips').fill(words);
  }

  async openTrip({ fields: { title } }) {
    this.note(title);
    await this.search(title);
    await expect(this.app.id('trip-row')).toHaveCount(1);
    await this.app.openTrip(title);
  }

  /** Returns the part of the screen that shows a text. */
  async showText(trip, { part, date }) {
    await this.openTrip(trip);
    this.note([part, date].join(' ').trim());
    if (!date) return this.page;
    await this.app.openTab('Days');
    await this.app.tap(`Go to ${FULL_DATE.format(new Date(date))}`);
    return this.app.id(`trip-day-${date}`);
  }

  /** Opens the Writer, which has to show what the model holds. */
  async openWriter(trip, text) {
    const shown = await this.showText(trip, text);
    await shown.getByRole('button', { name: text.date ? `Write ${text.part}` : 'Add note' }).click();
    await expect(this.app.field('Text')).toHaveValue(text.date || !text.words ? text.words : `${text.words}\n`);
  }

  async chooseDay({ fields }, date) {
    await this.press('Change day');
    const name = new RegExp(`^Day ${daysFrom(fields.startDate, date) + 1} ·`);
    await this.press(this.page.getByRole('dialog').getByRole('button', { name }));
  }

  /** Leaves a form that has unsaved work, by Cancel or by the browser's Back, and answers its question. */
  async leave(answer) {
    if (this.dice.chance(0.5)) await this.press('Cancel');
    else {
      this.note('browser Back');
      await this.page.evaluate(() => history.back());
    }
    await this.press(answer);
    await this.app.button(answer).waitFor({ state: 'hidden' });
    if (answer !== 'Keep editing') await this.formClosed();
  }

  formClosed = () => this.app.button('Cancel').waitFor({ state: 'hidden' });

  /** Types into a form, and may be interrupted. A reload may come before the draft is stored, so `type` runs again. */
  async typeUnsteadily(type, { reloads = true } = {}) {
    await type();
    const roll = this.dice.roll();
    if (roll < 0.2) await this.leave('Keep editing');
    else if (roll < 0.35 && reloads) {
      this.note('reload');
      await this.page.reload();
      await type();
    }
  }

  /** Waits for a change to be told with its offer to undo, and makes it in the model. Returns how to take it back. */
  async offered(message, change) {
    const toast = this.page.getByRole('alert').filter({ hasText: message }).locator('..');
    const undo = toast.getByRole('button', { name: 'Undo' });
    await undo.waitFor();
    const before = this.model.copy();
    change();
    return async () => {
      this.note('Undo');
      await this.press(undo);
      await undo.waitFor({ state: 'hidden' });
      this.model.returnTo(before);
    };
  }

  /** Discards whatever drafts the app offers, also those that the model does not know. */
  async discardAllDrafts() {
    await this.search('');
    await this.app.id('trip-row').or(this.app.text('No trips yet')).or(this.drafts()).first().waitFor();
    for (let left = await this.drafts().count(); left > 0; left--) {
      await this.drafts().first().press('Enter');
      await expect(this.drafts()).toHaveCount(left - 1);
    }
    for (const trip of this.model.list()) delete trip.draft;
    this.model.unborn = undefined;
    await this.goHome();
  }

  drafts = () => this.app.button('Discard draft');
}
