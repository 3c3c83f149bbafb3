import { layOutText } from './markupGeometry';

const crop = { x: 100, y: 100, width: 1000, height: 1000 };

test.each([
  ['Replace the cracked boot on this vent', ['Replace the cracked boot', 'on this vent']],
  ['Rot\nhere', ['Rot', 'here']],
  ['a'.repeat(30), ['a'.repeat(24), 'a'.repeat(6)]],
])('wraps %j', (text, expectedLines) => {
  expect(layOutText(text, { x: 500, y: 500 }, crop).map((line) => line.text)).toEqual(
    expectedLines,
  );
});

test('shifts text at a corner into the crop', () => {
  const [{ x, y, fontSize }] = layOutText('Leak', { x: 100, y: 100 }, crop);

  expect(x).toBeGreaterThan(crop.x + fontSize);
  expect(y).toBeGreaterThan(crop.y + fontSize * 0.8);
});
