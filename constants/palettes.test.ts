import { PALETTES } from '@/constants/palettes';
import { color, statusTones } from '@/constants/theme';

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((part) => (part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...pair) {
  const [dark, light] = pair.map(luminance).sort((a, b) => a - b);
  return (light + 0.05) / (dark + 0.05);
}

function over(ground, rgba) {
  const [red, green, blue, alpha] = rgba.match(/[\d.]+/g).map(Number);
  const mix = (part, index) => part * alpha + parseInt(ground.slice(1 + 2 * index, 3 + 2 * index), 16) * (1 - alpha);
  return `#${[red, green, blue].map((part, index) => Math.round(mix(part, index)).toString(16).padStart(2, '0')).join('')}`;
}

test('there are six palettes', () => {
  expect(Object.keys(PALETTES)).toEqual(['blue', 'forest', 'gold', 'coral', 'violet', 'graphite']);
});

test.each(Object.entries(PALETTES))('all text reaches 4.5:1 in %s', (_, palette) => {
  const plain = [color.canvas, color.card, color.well, color.dangerTint, palette.tint];
  const grounds = [...plain, ...plain.map((ground) => over(ground, color.wash))];
  const pairs = [
    ...grounds.flatMap((ground) =>
      [color.text, color.secondary, color.muted, palette.strong].map((ink) => [ink, ground]),
    ),
    ...[color.canvas, color.card, color.well, color.dangerTint].map((ground) => [color.danger, ground]),
    ...Object.values(statusTones(palette)).map(({ ink, fill }) => [ink, fill]),
    [color.onDark, color.night],
  ];
  expect(pairs.filter((pair) => contrast(...pair) < 4.5)).toEqual([]);
});

test("a pill and a field's edge show on the canvas and on white", () => {
  for (const ground of [color.canvas, color.card]) {
    expect(contrast(over(ground, color.wash), ground)).toBeGreaterThan(1.12);
    expect(contrast(color.outline, ground)).toBeGreaterThan(1.5);
  }
});
