import { parseJson } from '../../src/utils/parseJson';

test('returns the value of valid JSON', () => {
  expect(parseJson('[1]')).toEqual({ value: [1] });
});

test('returns the error of invalid JSON', () => {
  expect(parseJson('[1').error.name).toBe('SyntaxError');
});
