import { readFileSync } from 'node:fs';
import { expect } from '../fixtures.mjs';
import { inFile } from './model.mjs';

const COMPARED = ['title', 'startDate', 'endDate', 'description', 'notes', 'rating', 'companions', 'days'];

const comparable = (trips) =>
  trips
    .map((trip) => Object.fromEntries(COMPARED.map((key) => [key, trip[key] ?? []])))
    .sort((a, b) => a.title.localeCompare(b.title));

/** "Export journal" has to equal the model, and Trips has to offer as many drafts as were kept. */
export async function compareWithModel(walker) {
  const { app, model } = walker;
  await walker.goHome();
  await app.openTab('Settings');
  const path = await app.download('Export journal');
  const { trips } = JSON.parse(readFileSync(path, 'utf8'));
  expect(comparable(trips), 'The export against the model').toEqual(comparable(model.list().map(inFile)));
  walker.exports.push({ path, trips: structuredClone(model.list().map(inFile)) });

  await walker.search('');
  await expect(walker.drafts(), 'The drafts on offer').toHaveCount(model.countDrafts());
}
