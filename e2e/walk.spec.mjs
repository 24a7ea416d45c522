// Random walks through the real screens. WALK_SEED and WALK_STEPS choose others.
import { expect, test } from './fixtures.mjs';
import { addMissingTrips } from './walk/errands/files.mjs';
import { ERRANDS } from './walk/errands/index.mjs';
import { compareWithModel } from './walk/oracle.mjs';
import { Poker } from './walk/poker.mjs';
import { Walker } from './walk/walker.mjs';

const SEEDS = (process.env.WALK_SEED ?? '20270106').split(',').map(Number);
const STEPS = Number(process.env.WALK_STEPS ?? 300);
/** A round runs every errand once. Each errand is followed by Undo in every other round, so two rounds try both. */
const ROUNDS = Math.ceil(STEPS / 150);

async function runErrand(walker, errand, undoing) {
  walker.trail.push(`${walker.trail.length}. ${errand.name}`);
  try {
    if (walker.dice.chance(0.1)) {
      walker.note('reload');
      await walker.page.reload();
    }
    const undo = await errand(walker);
    if (undoing) await undo?.();
    await compareWithModel(walker);
  } catch (cause) {
    throw new Error(`The walk's last errands:\n${walker.trail.slice(-12).join('\n')}`, { cause });
  }
}

for (const seed of SEEDS) {
  test(`${ROUNDS} rounds of errands from seed ${seed} leave the journal as its model says`, async ({ app }) => {
    test.setTimeout(60_000 + ROUNDS * ERRANDS.length * 10_000);
    const walker = new Walker(app, seed);
    const undoneFirst = walker.dice.some(ERRANDS);
    await runErrand(walker, addMissingTrips, false);
    for (let round = 0; round < ROUNDS; round++)
      for (const errand of walker.dice.shuffled(ERRANDS))
        await test.step(errand.name, () =>
          runErrand(walker, errand, undoneFirst.includes(errand) === (round % 2 === 0)),
        );
  });

  // What a blind press of Save stores cannot be modelled, so this walk has no oracle.
  test(`a blind walk of ${STEPS} steps from seed ${seed} meets no error`, async ({ app }) => {
    test.setTimeout(60_000 + STEPS * 1000);
    const poker = new Poker(app, seed, { saves: true });
    await poker.poke(STEPS);
    expect(new Set(poker.trail).size).toBeGreaterThan(40);
  });
}
