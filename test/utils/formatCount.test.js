import { formatCount } from '../../src/utils/formatCount';

test.each([
  [0, '0'],
  [999, '999'],
  [1000, '1,000'],
  [999999, '999,999'],
])('formats %i as %s', (count, expectedText) => {
  expect(formatCount(count)).toBe(expectedText);
});
