import { describeRefusal } from '../../src/core/describeRefusal';

test.each([
  ['nameEmpty', { itemId: 'new' }, 'Enter a name'],
  ['nameTooLong', { counterId: 'new' }, 'That name is too long. Use 20 characters or fewer.'],
  [
    'counterLimitReached',
    { counterId: 'new' },
    'You can have up to 50 counters. Delete one to add another.',
  ],
])('explains %s for %j', (errorCode, command, expectedText) => {
  expect(describeRefusal(errorCode, command, 'en')).toBe(expectedText);
});
