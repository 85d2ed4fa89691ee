import { createQuickAddCommand } from '../../src/core/quickAdd';
import { describeAddResult, describeItemStatus } from '../../src/core/voice';
import {
  applyCommands,
  buildChecklistState,
  buildDate,
  buildRenderOptions,
  buildState,
  checkItems,
} from '../support/builders';

describe('adding by voice', () => {
  const command = createQuickAddCommand('new', ' Umbrella ');

  test('saves a one-time item with an automatic icon', () => {
    expect(applyCommands(buildState(), [command]).items).toMatchObject([
      { name: 'Umbrella', repeat: false, iconKey: 'umbrella', iconMode: 'auto' },
    ]);
  });

  test.each([
    [null, 'en', 'Added Umbrella to your checklist.'],
    [null, 'ko', 'Umbrella 항목을 추가했어요.'],
    ['nameEmpty', 'en', 'There was no name, so nothing was added.'],
    ['nameTooLong', 'en', 'That name is too long. Use 30 characters or fewer.'],
    ['itemLimitReached', 'en', 'You can have up to 50 items. Delete one to add another.'],
  ])('replies to errorCode %p in %s', (errorCode, language, expectedReply) => {
    expect(describeAddResult(errorCode, command, language)).toBe(expectedReply);
  });
});

describe('describeItemStatus', () => {
  const state = checkItems(buildChecklistState(['Door', 'Gas']), ['gas']);

  test.each([
    ['a checked item', 'gas', 'Yes, you checked Gas at 8:12 AM.'],
    ['an item that was never checked', 'door', 'Door is not checked right now.'],
    ['a deleted item', 'deleted', 'That item is no longer on your checklist.'],
  ])('answers for %s', (_, itemId, expectedReply) => {
    expect(describeItemStatus(state, itemId, buildRenderOptions())).toBe(expectedReply);
  });

  test('does not confirm an expired check', () => {
    const renderOptions = buildRenderOptions({ now: buildDate('08:00', 1) });

    expect(describeItemStatus(state, 'gas', renderOptions)).toBe(
      'Gas is not checked right now. You last checked it yesterday at 8:12 AM.',
    );
  });

  test('answers in Korean', () => {
    expect(describeItemStatus(state, 'gas', buildRenderOptions({ language: 'ko' }))).toBe(
      '네, Gas 항목은 오전 8:12에 확인했어요.',
    );
  });
});
