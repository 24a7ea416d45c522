import { Poker } from '../poker.mjs';

const POKES = 15;

/** Pokes about blindly, from a trip's page or a tab, and saves nothing. The journal has to stay as it is. */
export async function potter(walker) {
  const { app, dice, model, page } = walker;
  // Where a poke lands depends on timing, so pokes have dice of their own and the errands stay the same.
  const poker = new Poker(app, dice.between(1, 1e9), { saves: false });
  if (model.trips.size > 0 && dice.chance(0.7)) await walker.openTrip(dice.one(model.list()));
  await poker.poke(POKES).finally(() => walker.note(poker.trail.join(' > ')));
  await page.goto(app.url);
  await walker.discardAllDrafts();
}
