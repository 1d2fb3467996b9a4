import { formatDimensions, formatDistance, formatItemWeight, formatTemperature } from './units';

test.each([
  [150, 'metric', '150 g'],
  [1240, 'metric', '1.2 kg'],
  [150, 'imperial', '5.3 oz'],
  [1240, 'imperial', '2.7 lb'],
] as const)('formats %d g in %s units as %s', (grams, units, expected) => {
  expect(formatItemWeight(grams, units)).toBe(expected);
});

test.each([
  [-3.2, 'metric', '−3°C'],
  [-0.4, 'metric', '0°C'],
  [30, 'imperial', '86°F'],
] as const)('formats %d °C in %s units as %s', (celsius, units, expected) => {
  expect(formatTemperature(celsius, units)).toBe(expected);
});

test('converts a distance to miles', () => {
  expect(formatDistance(16, 'imperial')).toBe('10 mi');
});

test('converts the sides of a bag to inches', () => {
  expect(formatDimensions([55.8, 35.5, 22.8], 'imperial')).toBe('22 × 14 × 9 in');
});
