import { summarizeChecklist } from '../../src/core/checklist';
import { describeCompletionTime } from '../../src/core/describeCheckTime';
import {
  buildChecklistState,
  buildDate,
  buildRenderOptions,
  checkItems,
} from '../support/builders';

test.each([
  ['7:42', '8:12 AM'],
  ['7:41', '7:41 AM – 8:12 AM'],
])('a first check at %s and a last at 8:12 read "%s"', (firstCheckTime, expectedText) => {
  const state = checkItems(
    buildChecklistState(['Door', 'Gas']),
    ['gas'],
    buildDate(firstCheckTime),
  );
  const checklist = summarizeChecklist(checkItems(state, ['door'], buildDate('8:12')));

  expect(describeCompletionTime(checklist, buildRenderOptions())).toBe(expectedText);
});
