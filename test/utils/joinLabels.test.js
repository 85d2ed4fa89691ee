import { joinLabels } from '../../src/utils/joinLabels';

test('joins only the truthy labels', () => {
  expect(joinLabels('Gas', null, false, '', 'checked')).toBe('Gas, checked');
});
