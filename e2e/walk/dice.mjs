import { randomFrom } from '../../bench/generate.mjs';
import { datesOf, later } from './model.mjs';

const PLACES = ['Lisbon', 'São Tomé', 'Kyōto 京都', "L'Aquila", 'Tromsø'];
const NAMES = ['Ana', 'Bo', 'Zoë', 'Jean-Luc', '李明'];
const LINES = ['Ferry at dawn', `<b>"é'🏖️\\`, '**Two** rooms, one key', 'مرحبا and 100% rain', 'a; DROP | b'];

/** Seeded choices and inputs. */
export class Dice {
  #marks = 0;
  /** The day that the fixtures set the clock to. */
  today = '2027-01-06';

  constructor(seed) {
    this.roll = randomFrom(seed);
  }

  chance = (odds) => this.roll() < odds;
  between = (least, most) => least + Math.floor(this.roll() * (most - least + 1));
  one = (items) => items[this.between(0, items.length - 1)];
  some = (items) => items.filter(() => this.chance(0.5));
  shuffled = (items) =>
    items
      .map((item) => [this.roll(), item])
      .sort(([a], [b]) => a - b)
      .map(([, item]) => item);

  /** A word that occurs once in a walk, so that no text can pass for another. It has no digits to be read as a date. */
  mark = () => `Q${[...String(1000 + this.#marks++)].map((digit) => 'bcdfghjklm'[digit]).join('')}x`;

  title = () => `${this.one(PLACES)} ${this.mark()}`;
  line = () => `${this.mark()} ${this.one(LINES)}`;
  box = () => `- [${this.one([' ', 'x'])}] Pack ${this.mark()}`;
  words = () => [this.line(), ...this.some([this.box(), this.line()])].join('\n');
  companions = () => this.some(NAMES);

  /** Two to five days: past, around today, or ahead. */
  span(startDate = later(this.today, this.one([-400, -20, -1, 30, 417]) + this.between(-2, 2))) {
    return { startDate, endDate: later(startDate, this.between(1, 4)) };
  }

  /** A trip for a backup file, with every day written. */
  trip() {
    const span = this.span();
    return {
      title: this.title(),
      ...span,
      description: this.line(),
      notes: this.words(),
      rating: this.between(0, 5),
      companions: this.companions(),
      days: datesOf(span).map((date) => ({ date, plan: this.words(), diary: this.chance(0.7) ? this.words() : '' })),
    };
  }
}
