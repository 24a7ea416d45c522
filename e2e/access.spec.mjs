import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from './fixtures.mjs';
import { roadTour } from './roadTour.mjs';
import { tour } from './tour.mjs';

/** A phone's large-text setting scales text and nothing else, which no browser setting does. */
function doubleText() {
  // The browser build ignores the caps that a text has on phones, so they are read from its React props.
  const scaleOf = (node) => {
    let fiber = node[Object.keys(node).find((key) => key.startsWith('__reactFiber'))];
    for (fiber = fiber.return; typeof fiber.type !== 'string'; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps;
      if (allowFontScaling === false || maxFontSizeMultiplier) return maxFontSizeMultiplier ?? 1;
    }
    return 2;
  };
  const texts = [...document.querySelectorAll('[dir=auto], input, textarea, select')].filter(
    (node) => !node.dataset.doubled,
  );
  const sizes = texts.map((node) =>
    [getComputedStyle(node).fontSize, getComputedStyle(node).lineHeight].map(parseFloat),
  );
  texts.forEach((node, index) => {
    const [fontSize, lineHeight] = sizes[index].map((size) => `${size * scaleOf(node)}px`);
    node.dataset.doubled = 'yes';
    Object.assign(node.style, { fontSize, lineHeight });
  });
}

/** Controls and text that reach past the sides of the screen, and controls too small for a thumb. */
function misfits() {
  const scrollsSideways = (node) =>
    node && (getComputedStyle(node).overflowX === 'auto' || scrollsSideways(node.parentElement));
  const isControl = (node) =>
    node.matches('button, [role=radio], [role=checkbox], [role=tab], [role=menuitem], textarea, select');
  const root = [...document.querySelectorAll('[aria-modal]')].at(-1) ?? document;
  return [...root.querySelectorAll('[dir=auto], [tabindex="0"], input, textarea, select')]
    .filter(
      (node) =>
        node.checkVisibility({ visibilityProperty: true }) &&
        !node.closest('[aria-hidden=true]') &&
        !scrollsSideways(node),
    )
    .filter((node) => {
      const { left, right } = node.getBoundingClientRect();
      return (
        left < -1 || right > innerWidth + 1 || (isControl(node) && Math.min(node.offsetWidth, node.offsetHeight) < 44)
      );
    })
    .map((node) => node.ariaLabel ?? node.innerText);
}

for (const [width, height, large] of [
  [390, 844, false],
  [320, 568, false],
  [320, 568, true],
]) {
  const size = `${width}x${height}${large ? '-large-text' : ''}`;
  test.describe(size, () => {
    test.use({ viewport: { width, height } });

    for (const [name, visit] of Object.entries({ 'every screen': tour, 'a road trip': roadTour }))
      test(`${name} fits and passes axe`, async ({ openBrowser }) => {
        test.setTimeout(240_000);
        const app = await openBrowser();
        await visit(app, async (name) => {
          if (large) await app.page.evaluate(doubleText);
          await app.page.waitForTimeout(400);
          await app.page.screenshot({ path: `test-results/screens/${size}/${name}.png` });
          expect.soft(await app.page.evaluate(misfits), name).toEqual([]);
          if (large) return;
          const { violations } = await new AxeBuilder({ page: app.page }).setLegacyMode().analyze();
          const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
          expect
            .soft(
              serious.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 160)}`),
              name,
            )
            .toEqual([]);
        });
      });
  });
}
