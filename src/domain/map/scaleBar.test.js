import { getScaleBar } from './scaleBar';

test.each([
  [13, { metres: 500, width: 81 }],
  [16, { metres: 50, width: 65 }],
  [21, { metres: 2, width: 83 }],
])('shows a round distance at zoom %d', (zoom, expected) => {
  expect(getScaleBar({ center: [8, 50], zoom })).toEqual(expected);
});
