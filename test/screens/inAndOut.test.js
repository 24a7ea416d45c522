import { screen } from '@testing-library/react-native';
import { LIMITS } from '@/constants/limits';
import { button, launch, openTab, openTrip, stored, tap } from '@/test/app';
import { phone } from '@/test/phone';
import { aTrip, linksTo } from '@/test/trips';

const titles = () => stored('SELECT title FROM trips').map((row) => row.title);

async function choose(text) {
  phone.pickedDocument = { text };
  await tap('Import trips');
}

test('an import is previewed and adjusted, changes nothing the second time, and is undone', async () => {
  const text = 'Trip,Date,Why\nRome,2020-05-01,Work\nOslo,2020-06-01,Snow\nLima,2020-02-30,';
  await launch();
  await choose(text);
  expect(screen.getByTestId('import-problem')).toHaveTextContent('Row 4: February 2020 has no day 30');
  await tap(/^Oslo/, 'checkbox');
  await tap(/^Column Why/);
  await tap('Description', 'radio');
  await tap('Import');
  expect([screen.getByText('Imported 1 trip'), stored('SELECT title, description FROM trips')]).toEqual([
    expect.anything(),
    [{ title: 'Rome', description: 'Work' }],
  ]);
  await openTab('Settings');
  await choose(text);
  expect(screen.getByText('Already in your journal')).toBeVisible();
  await tap(/^Oslo/, 'checkbox');
  expect(button('Import')).toBeDisabled();
  await tap('Cancel');
  await tap('Undo');
  expect(titles()).toEqual([]);
});

test('an import that would make the journal too large to back up is refused', async () => {
  const limit = jest.replaceProperty(LIMITS, 'backupBytes', 1500);
  await launch({ trips: [aTrip({ title: 'Mine', notes: 'n'.repeat(1000) })] });
  await openTab('Settings');
  await choose('Trip,Date\nRome,2020-05-01');
  await tap('Import');
  expect([screen.getByText(/at most 64 MiB/), titles()]).toEqual([expect.anything(), ['Mine']]);
  limit.restore();
});

test.each([
  ['Readable page', 'html', ['Private', '777']],
  ['Plain text', 'txt', ['Private', '777']],
  ['Spreadsheet', 'csv', ['777']],
  ['Calendar file', 'ics', []],
])("one trip's %s leaves out its diary and budget unless they are switched on", async (form, ending, included) => {
  const days = [{ date: '2020-05-01', plan: 'Forum', diary: 'Private' }];
  await launch({ trips: [aTrip({ title: '=Rome/<i>', budget: 777, currency: 'EUR', days, photos: linksTo(['A']) })] });
  await openTrip('Rome');
  for (const switches of [[], ['Include diary', 'Include budget']]) {
    await tap('More actions');
    await tap('Export trip', 'menuitem');
    for (const name of switches) await tap(name, 'switch');
    await tap(form);
  }
  expect(phone.shared.map(({ text }) => ['Private', '777'].filter((secret) => text.includes(secret)))).toEqual([
    [],
    included,
  ]);
  expect(phone.shared[0].uri).toMatch(new RegExp(`/scratch/Rome i\\.${ending}$`));
  expect(phone.shared[0].text).toContain({ html: '=Rome/&lt;i&gt;', csv: "\n'=Rome" }[ending] ?? '=Rome/<i>');
});
