import { chromium, expect, test as base } from '@playwright/test';
import { serve } from '../scripts/serve.mjs';
import { Journal } from './journal.mjs';

/** Noon on Wednesday 6 January 2027 in Los Angeles. */
const NOON = '2027-01-06T20:00:00Z';

export const test = base.extend({
  url: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
    async ({}, provide) => {
      const { server, url } = await serve('dist', 0);
      await provide(url);
      server.close();
      server.closeAllConnections();
    },
    { scope: 'worker' },
  ],

  /**
   * Starts a browser on a profile on disk, so that it can be closed and started again. Any request outside the app's
   * origin, any attempt that the page's own policy blocked, and any uncaught error fails the test.
   */
  openBrowser: async ({ url, launchOptions, viewport, locale, timezoneId }, provide, testInfo) => {
    const faults = [];
    const contexts = [];
    await provide(async (profile = 'profile', settings = {}) => {
      const options = { ...launchOptions, viewport, locale, timezoneId, ...settings };
      const context = await chromium.launchPersistentContext(testInfo.outputPath(profile), options);
      contexts.push(context);
      context.on('request', (request) => {
        const address = request.url().replace(/^blob:/, '');
        if (!address.startsWith(`${url}/`) && !/^(data|geo):/.test(address)) faults.push(address);
      });
      context.on('console', (message) => /Content Security Policy/.test(message.text()) && faults.push(message.text()));
      context.on('weberror', (error) => faults.push(error.error().stack));
      await context.clock.install({ time: NOON });
      return new Journal(context.pages()[0], url);
    });
    for (const context of contexts) await context.close();
    expect(faults).toEqual([]);
  },

  app: async ({ openBrowser }, provide) => provide(await (await openBrowser()).start()),
});

export { expect };
