import { fireEvent, screen } from 'expo-router/testing-library';
import { ScrollView, View } from 'react-native';
import * as dayRows from '@/lib/db/dayRows';
import { shiftDays } from '@/lib/rules/dates/day';
import { button, fill, launch, openTab, press, tap, textOf, wait } from '../app';
import { aTrip } from '../trips';

const HIDDEN = { includeHiddenElements: true };
const day = (date, plan, diary = '') => ({ date: `2020-01-${date}`, plan, diary });
const excerpts = () => screen.queryAllByTestId('mention').map(textOf);
const marked = () => screen.queryAllByTestId('marked').map(textOf);
const ruler = () => screen.queryByTestId('ruler', HIDDEN);
const { scrollTo } = ScrollView.prototype;

async function search(query, fields) {
  await launch({ trips: [aTrip({ title: 'Lisbon', startDate: '2020-01-20', endDate: '2020-06-30', ...fields })] });
  await fill({ 'Search trips': query });
}

async function openExcerpt(index) {
  await press(screen.getAllByTestId('mention')[index]);
  await wait(200);
}

/** Nothing is laid out under Jest, so the ruler is told that it ends 5,000 below the top of its page or day. */
async function layOutRuler() {
  ScrollView.prototype.getNativeScrollRef.mockReturnValue({});
  View.prototype.measureLayout.mockImplementationOnce((_, measured) => measured(0, 1000, 300, 4000));
  scrollTo.mockClear();
  fireEvent(ruler(), 'layout', { nativeEvent: { layout: {} } });
  await wait(300);
  return scrollTo.mock.calls
    .map(([{ y }]) => y)
    .filter((y) => y !== undefined)
    .at(-1);
}

test('a word in the notes and in two diaries is offered three times, and each opens at its line, marked', async () => {
  await search('belem', {
    notes: 'Pack\nTram to Belém early\nSleep',
    days: [day('25', 'Rest', 'Rain\nWalked to **BELEM** again'), day('28', '', 'Last look at belém')],
  });
  expect(excerpts()).toEqual([
    'Notes: Pack Tram to Belém early Sleep',
    'Diary, Jan 25: Rain Walked to BELEM again',
    'Diary, Jan 28: Last look at belém',
  ]);
  expect(screen.queryByText('Show more')).toBeNull();
  const places = [
    ['Overview', 'Pack\nTram to Belém', 'Belém'],
    ['Days', 'Rain\nWalked to BELEM', 'BELEM'],
    ['Days', 'Last look at belém', 'belém'],
  ];
  for (const [index, [view, upToWord, word]] of places.entries()) {
    await openExcerpt(index);
    expect(button(view, 'tab')).toBeSelected();
    expect(textOf(ruler())).toBe(upToWord);
    expect(marked()).toContain(word);
    expect(await layOutRuler()).toBeGreaterThan(4500);
    await tap('Back');
  }
});

test.each([
  ['a box', { notes: '- [ ] Hat\n- [ ] See Belém soon' }, 'See Belém', 'Belém'],
  ['a list', { notes: '1. Hat\n2. See Belém soon' }, 'See Belém', 'Belém'],
  ['a heading', { notes: 'Hat\n# See Belém soon' }, 'See Belém', 'Belém'],
  ['a table', { notes: '|a|b|\n|-|-|\n|c|See Belém soon|' }, 'See Belém', 'Belém'],
  ['a wide table', { notes: '|a|b|c|d|\n|-|-|-|-|\n|1|2|3|4|\n|5|See Belém soon|7|8|' }, 'b  See Belém', 'Belém'],
  ["a link's label", { notes: 'See [old Belém town](https://example.org)' }, 'See old Belém', 'Belém'],
  ["a link's address", { notes: 'See [the map](https://example.org/belem) soon' }, 'See the map', 'the map'],
  ['the description', { description: 'See **Belém** soon', notes: 'Hat' }, 'See **Belém', 'Belém'],
  ['a plan', { days: [day('25', 'See Belém soon', 'Rain')] }, 'See Belém', 'Belém'],
])("the trip's row opens at a word in %s", async (_, fields, upToWord, word) => {
  await search('belem', fields);
  await press(screen.getByTestId('trip-row'));
  await wait(200);
  expect([textOf(ruler()), marked()]).toEqual([upToWord, [word]]);
});

test('a tick or a change of view does not scroll back, and the next visit has no mark', async () => {
  await search('belem', { notes: '- [ ] Hat\n\nBelém' });
  await openExcerpt(0);
  await layOutRuler();
  scrollTo.mockClear();
  await tap('Hat', 'checkbox');
  expect([ruler(), scrollTo.mock.calls, marked()]).toEqual([null, [], ['Belém']]);
  await openTab('Days');
  await openTab('Overview');
  expect(ruler()).toBeNull();
  await tap('Back');
  await tap('Clear search');
  await press(screen.getByTestId('trip-row'));
  expect([screen.getByText('Belém'), marked()]).toEqual([expect.anything(), []]);
});

test('a word in 365 diaries reads four of them, the best first, and more on request', async () => {
  const days = Array.from({ length: 365 }, (_, index) => ({
    date: shiftDays('2020-01-20', index),
    plan: '',
    diary: index === 300 ? 'Coffee and custard' : 'Coffee',
  }));
  const read = jest.spyOn(dayRows, 'readDays');
  await search('coffee custard', { endDate: days.at(-1).date, days });
  expect(excerpts()).toEqual(['Diary, Nov 15: Coffee and custard', 'Diary, Jan 20: Coffee', 'Diary, Jan 21: Coffee']);
  expect(Math.max(...read.mock.calls.map(([, , dates]) => dates.length))).toBe(4);
  read.mockRestore();
  await press(screen.getByText('Show more'));
  expect(excerpts()).toHaveLength(12);
  await fill({ 'Search trips': 'coffee' });
  expect(excerpts()).toHaveLength(3);
});
