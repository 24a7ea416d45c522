import { labelSides } from '@/lib/rules/map/labels';

test.each([
  ['below a pin with room', [[150, 100]], ['below']],
  [
    'beside a pin that has another below it',
    [
      [150, 100],
      [150, 134],
    ],
    ['right', 'below'],
  ],
  ['beside a pin at the foot of the map', [[150, 280]], ['right']],
  ['to the left in the far corner', [[280, 280]], ['left']],
])('a label goes %s', (_, points, sides) => {
  const spots = points.map(([x, y]) => ({ x, y }));
  expect([...labelSides(spots, { width: 300, height: 300 }, ['below', 'right', 'left']).values()]).toEqual(sides);
});
