import { spanOver, withSpansRenumbered } from '@/lib/formats/plan/span';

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
  ['Days 4 and 7: Bled', [7]],
  ['Days 6-7: Bled', [6, 7]],
  ['Day 4 - 12 km to the hut', []],
  ['Museum 4-6 pm', []],
  ['4-6 eggs', []],
  ['Days 6-4', []],
])('the plan %j on day 4 also covers the days %j', (plan, covered) => {
  const days = [{ date: date(4), plan }];
  expect([3, 4, 5, 6, 7, 8].filter((number) => spanOver(date(number), days, date(1), 'en-US'))).toEqual(covered);
});

test('a day with its own plan does not end a span, and the nearer of two spans is taken', () => {
  const days = ['Days 1-9: Coast', 'Boat', 'Days 3-4: Island'].map((plan, index) => ({ date: date(index + 1), plan }));
  expect([4, 5].map((number) => spanOver(date(number), days, date(1), 'en-US').date)).toEqual([date(3), date(1)]);
});

test("what a span's first day has before it is left out, and its boxes keep their lines", () => {
  const days = [{ date: date(1), plan: 'Land\n- [ ] Visa\n\nDays 2-3: Beach\n- [ ] Swim' }];
  expect(spanOver(date(2), days, date(1), 'en-US').plan).toBe('\n\n\nDays 2-3: Beach\n- [ ] Swim');
});

test.each([
  ['Days 2-4: 2 boats', 1, 1, 'Days 3-5: 2 boats'],
  ['Days 2-4', 2, 1, 'Days 2-5'],
  ['Days 2-4', 4, 1, 'Days 2-4'],
  ['Days 2-4', 1, -1, 'Days 1-3'],
  ['Days 2-4', 2, -1, 'Days 2-3'],
  ['Days 2-4', 4, -1, 'Days 2-3'],
  ['Days 2-4', 5, -1, 'Days 2-4'],
  ['## Day 08 to Day 09\n\nDays 9 & 10', 1, 1, '## Day 09 to Day 10\n\nDays 10 & 11'],
  ['Mar 2-4: Coast', 1, 1, 'Mar 2-4: Coast'],
  ['Day 2 - 12 km\n\nRooms 2-4', 1, 1, 'Day 2 - 12 km\n\nRooms 2-4'],
])('%j, after a change at day %i by %i, reads %j', (plan, at, by, expected) => {
  expect(withSpansRenumbered({ date: date(2), plan }, at, by, 'en-US').plan).toBe(expected);
});
