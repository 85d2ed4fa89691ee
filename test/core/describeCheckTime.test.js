import { describeCheckTime } from '../../src/core/describeCheckTime';
import { buildItem, buildRenderOptions } from '../support/builders';

test.each([
  [{ checkedAt: '2027-01-08T13:12:00.000Z' }, 'checked 8:12 AM'],
  [{ checkedAt: '2027-01-07T13:12:00.000Z' }, 'checked yesterday 8:12 AM'],
  [{ checkedAt: '2027-01-04T13:12:00.000Z' }, 'checked Jan 4, 8:12 AM'],
  [{ lastCheckedAt: '2027-01-08T13:12:00.000Z' }, 'last checked 8:12 AM'],
  [{ lastCheckedAt: null }, null],
])('describes %j as %p', (fields, expectedText) => {
  expect(describeCheckTime(buildItem(fields), buildRenderOptions())).toBe(expectedText);
});
