// A random walk through the real screens. It finds controls by their roles, so new ones join it by themselves.
// WALK_SEED and WALK_STEPS choose another walk.
import { generateTrips, randomFrom } from '../bench/generate.mjs';
import { expect, test } from './fixtures.mjs';

const SEEDS = (process.env.WALK_SEED ?? '20270106').split(',').map(Number);
const STEPS = Number(process.env.WALK_STEPS ?? 300);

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

/** The controls that a user could reach, on the topmost layer. One is scrolled into view and described. */
function chooseControl(roll) {
  const roles = ['button', 'tab', 'radio', 'checkbox', 'switch', 'menuitem', 'link'].map((role) => `[role=${role}]`);
  const layer = [...document.querySelectorAll('[aria-modal]')].at(-1) ?? document;
  const reachable = [...layer.querySelectorAll(`${roles}, input, textarea, select`)].filter(
    (node) =>
      node.checkVisibility({ visibilityProperty: true }) && !node.closest('[aria-hidden=true], [aria-disabled=true]'),
  );
  // Forty calendar days count as one kind of control, so that they do not crowd out the rest.
  const kindOf = (node) => (node.dataset.testid ?? node.ariaLabel ?? node.textContent).replace(/\d+/g, '');
  const kinds = Object.values(Object.groupBy(reachable, kindOf));
  const kind = kinds[Math.floor(roll * kinds.length)];
  if (!kind) return null;
  const node = kind[Math.floor(roll * 1e6) % kind.length];
  node.scrollIntoView({ block: 'center' });
  const typed = node.matches('textarea, input:not([role=switch])');
  if (typed) node.focus();
  if (typed) node.select();
  if (node.matches('select')) node.focus();
  const { x, y, width, height } = node.getBoundingClientRect();
  return {
    name: node.ariaLabel ?? node.textContent,
    typed,
    select: node.matches('select'),
    x: x + width / 2,
    y: y + height / 2,
  };
}

for (const seed of SEEDS) {
  test(`a walk of ${STEPS} steps from seed ${seed} meets no error`, async ({ app }) => {
    test.setTimeout(60_000 + STEPS * 1000);
    const { page } = app;
    const random = randomFrom(seed);
    const one = (items) => items[Math.floor(random() * items.length)];
    const ignoreLinks = () => void (window.open = () => null);
    await page.addInitScript(ignoreLinks);
    await page.evaluate(ignoreLinks);
    let size, importing;
    page.on('filechooser', (chooser) => {
      const trips = generateTrips(size, seed + size, Date.UTC(2027, 0, 6));
      const rows = trips.map(({ title, startDate, budget }) => `\n${title},${startDate},${budget}`);
      const buffer = Buffer.from(
        importing ? `Trip,Date,Cost (EUR)${rows.join('')}` : JSON.stringify({ schemaVersion: 2, trips }),
      );
      // The walk may have left the page by now.
      chooser.setFiles({ name: 'journal.json', mimeType: 'application/json', buffer }).catch(() => {});
    });

    async function step() {
      const [roll, manner] = [random(), random()];
      [size, importing] = [one(SIZES), false];
      if (!page.url().startsWith(app.url)) return page.goto(app.url).then(() => 'return');
      if (roll < 0.015) return page.reload().then(() => 'reload');
      if (roll < 0.05)
        return page
          .evaluate(() => navigation.canGoBack && history.back())
          .then(() => page.waitForTimeout(300))
          .then(() => 'back');
      if (roll < 0.1 && (await app.button('Settings', 'tab').isVisible())) {
        await app.openTab('Settings');
        await app.button('Restore from file').press('Enter');
        await app.tap('Replace');
        await page.getByRole('progressbar').waitFor({ state: 'hidden' });
        return `restore ${size}`;
      }
      const control = await page.evaluate(chooseControl, random());
      if (!control) return page.waitForTimeout(200).then(() => 'wait');
      importing = control.name === 'Import trips';
      if (control.select) await page.keyboard.press('ArrowDown');
      else if (control.typed) await page.keyboard.insertText(one(control.name.includes('date') ? DATES : TEXTS));
      else
        await page.mouse.click(control.x, control.y, {
          clickCount: manner < 0.25 ? 2 : 1,
          delay: manner < 0.1 ? 60 : 0,
        });
      return control.name.slice(0, 40);
    }

    const trail = [];
    for (let count = 0; count < STEPS; count++) {
      trail.push(await step().catch((cause) => Promise.reject(new Error(trail.slice(-25).join(' > '), { cause }))));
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
    expect(new Set(trail).size).toBeGreaterThan(40);
  });
}
