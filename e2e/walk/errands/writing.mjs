// Errands that change the notes, a plan or a diary.
import { expect } from '../../fixtures.mjs';
import { addAfter, datesOf, textOf } from '../model.mjs';
import { anyText, tripWithoutDraft } from './choices.mjs';

/** Saves the Writer, whose `words` take the place of all that the text held. */
export async function saveOver(walker, text, words) {
  await walker.press('Save');
  await walker.formClosed();
  if (!text.words) return void (text.words = words);
  return walker.offered(/^(Notes|Plan|Diary) changed/, () => Object.assign(text, { words, earlier: text.words }));
}

export async function write(walker) {
  const blank = walker.dice.chance(0.5);
  const { trip, text } = await anyText(walker, ({ words }) => !blank || !words);
  const words = [text.words, walker.dice.words()].filter(Boolean).join('\n');
  await walker.openWriter(trip, text);
  await walker.typeUnsteadily(() => walker.app.fill({ Text: words }));
  await walker.press('Save');
  await walker.formClosed();
  text.words = words;
}

export async function typeOver(walker) {
  const { trip, text } = await anyText(walker, ({ words }) => words);
  const words = walker.dice.chance(0.2) ? '' : walker.dice.words();
  await walker.openWriter(trip, text);
  await walker.typeUnsteadily(() => walker.app.fill({ Text: words }));
  return saveOver(walker, text, words);
}

export async function bringBackAVersion(walker) {
  const { app, page } = walker;
  // A row shows no more than 400 characters, from near the first difference.
  const showsWhole = ({ earlier, words }) => earlier?.length < 400 && earlier.slice(0, 6) !== words.slice(0, 6);
  const { trip, text } = await anyText(walker, showsWhole, typeOver);
  await walker.openWriter(trip, text);
  await walker.press('Earlier versions');
  await walker.press(app.id('version-row').filter({ has: page.getByText(text.earlier, { exact: true }) }));
  await expect(app.field('Text')).toHaveValue(text.earlier);
  return saveOver(walker, text, text.earlier);
}

export async function tickABox(walker) {
  const boxesIn = ({ words }) => [...words.matchAll(/^- \[(.)\] (.*)/gm)];
  const { trip, text } = await anyText(walker, (some) => boxesIn(some).length > 0);
  const [line, tick, name] = walker.dice.one(boxesIn(text));
  const box = (await walker.showText(trip, text)).getByRole('checkbox', { name });
  await expect(box).toBeChecked({ checked: tick === 'x' });
  // Every tap on a box counts.
  const taps = walker.dice.one([1, 1, 2, 3]);
  walker.note(`${name}, ${taps} taps`);
  await box.click({ clickCount: taps });
  if (taps % 2 === 1) text.words = text.words.replace(line, `- [${tick === 'x' ? ' ' : 'x'}] ${name}`);
}

/** Sends a text, which may be added to on the way, to another day that has one. */
async function changeDay(walker, part, move) {
  const { dice } = walker;
  const othersOf = (trip, text) =>
    datesOf(trip.fields)
      .map((date) => textOf(trip, part, date))
      .filter((other) => other !== text && other.words);
  const { trip, text } = await anyText(walker, (t, of) => t.part === part && t.words && othersOf(of, t).length > 0);
  const other = dice.one(othersOf(trip, text));
  const words = dice.chance(0.5) ? text.words : `${text.words}\n${dice.line()}`;
  await walker.openWriter(trip, text);
  await walker.app.fill({ Text: words });
  walker.note(`to ${other.date}`);
  await walker.chooseDay(trip, other.date);
  await walker.press('Save');
  await walker.formClosed();
  return walker.offered(/^(Plan|Diary) moved/, () => move(Object.assign(text, { words }), other));
}

export const swapPlans = (walker) =>
  changeDay(walker, 'plan', (text, other) => ([text.date, other.date] = [other.date, text.date]));

export const joinDiaries = (walker) =>
  changeDay(walker, 'diary', (text, other) => {
    addAfter(other, text.words);
    other.earlier ??= text.earlier;
    Object.assign(text, { words: '', earlier: undefined });
  });

export async function pasteAPlan(walker) {
  const { app, dice } = walker;
  const trip = await tripWithoutDraft(walker);
  const days = datesOf(trip.fields)
    .map((date, index) => ({ date, number: index + 1, words: dice.words() }))
    .slice(0, dice.between(2, 5));
  const opening = dice.chance(0.5) ? dice.line() : '';
  const [part, replacing] = dice.one([['plan'], ['plan', true], ['diary']]);
  const pasted = [opening, ...days.map(({ number, words }) => `Day ${number}\n${words}`)].filter(Boolean).join('\n\n');
  await walker.showText(trip, { part, date: trip.fields.startDate });
  await app.tap('Paste a plan');
  await walker.typeUnsteadily(() => app.fill({ Text: pasted }));
  await walker.press('Preview');
  await app.tap(part === 'plan' ? 'Plans' : 'Diary', 'radio');
  if (replacing) await app.tap('Replace the plans of these days', 'checkbox');
  await walker.press('Add to trip');
  await walker.formClosed();
  return walker.offered(`Added to ${days.length} days`, () => {
    addAfter(textOf(trip, 'notes'), opening);
    for (const { date, words } of days) {
      const text = textOf(trip, part, date);
      if (replacing && text.words) Object.assign(text, { words, earlier: text.words });
      else addAfter(text, words);
    }
  });
}
