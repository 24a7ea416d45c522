import { spanOver } from '@/lib/formats/plan/span';

const date = (number) => `2027-03-${String(number).padStart(2, '0')}`;

test.each([
  ['Days 4-6: Bled', [5, 6]],
  ['Days 4 - 6: Bled', [5, 6]],
  ['## Day 4–7 Bled\nSwim', [5, 6, 7]],
  ['**Day 4 to Day 6**', [5, 6]],
  ['Days 4 & 5: Bled', [5]],
  ['Mar 4-6: Bled', [5, 6]],
  ['4-6 March: Bled', [5, 6]],
  ['March 4 - March 6 Bled', [5, 6]],
  ['Drive first\n\nDays 4-6: Bled', [5, 6]],
  ['Days 4 and 7: Bled', []],
  ['Day 4 - 12 km to the hut', []],
  ['Museum 4-6 pm', []],
  ['4-6 eggs', []],
  ['Days 6-4', []],
])('the plan %j on day 4 also covers the days %j', (plan, covered) => {
  const days = [{ date: date(4), plan }];
  expect([3, 4, 5, 6, 7, 8].filter((number) => spanOver(date(number), days, 'en-US'))).toEqual(covered);
});

test('a day with its own plan does not end a span, and the nearer of two spans is taken', () => {
  const days = ['Days 1-9: Coast', 'Boat', 'Days 3-4: Island'].map((plan, index) => ({ date: date(index + 1), plan }));
  expect([4, 5].map((number) => spanOver(date(number), days, 'en-US').date)).toEqual([date(3), date(1)]);
});
