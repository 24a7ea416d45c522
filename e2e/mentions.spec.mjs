import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from './fixtures.mjs';

const prose = (sentences) => 'We walked along the river, and **stopped for coffee**. '.repeat(sentences);
const lines = (count) => 'Another stop\n'.repeat(count);

/** Ongoing, so that today's long card loads above the notes. */
const TRIP = {
  id: 'lisbon',
  title: 'Lisbon',
  startDate: '2026-12-20',
  endDate: '2027-01-20',
  notes: `${prose(140)}Tram to Belém early. ${prose(30)}\n${lines(30)}- [ ] Hat`,
  days: [
    { date: '2026-12-20', plan: '', diary: `${lines(300)}Back in BELEM\n${lines(60)}- [ ] Hat` },
    { date: '2027-01-06', plan: lines(80), diary: '' },
    { date: '2027-01-12', plan: lines(50), diary: `- ${prose(120)}Last look at belém. ${prose(40)}\n- [ ] Hat` },
    {
      date: '2027-01-20',
      plan: `|At|To|\n|-|-|\n${'|9:00|Pier|\n'.repeat(60)}|10:00|Belem|\n\n${lines(60)}- [ ] Hat`,
      diary: '',
    },
  ],
};

for (const viewport of [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
]) {
  test(`each mention opens with its word marked and in view, at ${viewport.width} wide`, async ({
    openBrowser,
  }, testInfo) => {
    const app = await (await openBrowser('profile', { viewport })).start();
    const { page } = app;
    await app.restore(JSON.stringify({ schemaVersion: 2, trips: [TRIP] }));
    await app.fill({ 'Search trips': 'belem' });
    await expect(app.id('mention')).toHaveText([/^Notes: /, /^Diary, Dec 20: /, /^Diary, Jan 12: /]);
    await app.tap('Show more mentions in Lisbon');
    await expect(app.id('mention')).toHaveCount(4);
    await page.screenshot({ path: testInfo.outputPath('list.png') });
    expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);

    for (const [index, word] of ['Belém', 'BELEM', 'belém', 'Belem'].entries()) {
      expect((await app.id('mention').nth(index).boundingBox()).height).toBeGreaterThanOrEqual(44);
      await app.id('mention').nth(index).click();
      const mark = app.id('marked').filter({ hasText: new RegExp(`^${word}$`) });
      await expect(mark).toBeInViewport({ ratio: 1 });
      // Whatever loads late has had its chance to move the page.
      await page.waitForTimeout(600);
      await expect(mark).toBeInViewport({ ratio: 1 });
      await page.screenshot({ path: testInfo.outputPath(`${index}.png`) });

      const text = page.getByTestId(/^(notes|plan|diary)$/).filter({ has: mark });
      const box = text.getByRole('checkbox');
      await box.click();
      await expect(box).toBeChecked();
      await page.waitForTimeout(600);
      await expect(box).toBeInViewport();
      await expect(mark).not.toBeInViewport();

      const card = page.getByTestId(/^trip-day-/).filter({ has: mark });
      await (index === 0 ? app.button('Add note') : card.getByRole('button', { name: 'Write diary' })).click();
      await app.fill({ Text: `${await app.field('Text').inputValue()}\nSaved` });
      await app.tap('Save');
      await expect(app.field('Text')).toBeHidden();
      await page.waitForTimeout(600);
      await expect(mark).not.toBeInViewport();
      await app.tap('Back');
    }
  });
}
