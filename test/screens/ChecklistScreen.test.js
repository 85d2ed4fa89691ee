import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, getRow, pressButton, pressByRole, renderChecklist } from './support';
import { buildDate } from '../support/builders';
import { readSnapshotState } from '../support/storage';

const MINUTE_MS = 60 * 1000;

describe('checking', () => {
  test('a tap checks only the tapped row', async () => {
    await renderChecklist(['Door', 'Gas', 'Light', 'Window', 'Aircon']);

    await pressByRole('checkbox', 'Gas');

    expect(screen.getByRole('checkbox', { checked: true })).toHaveAccessibleName(
      'Gas, checked 8:12 AM',
    );
  });

  test('a tap on a done row retracts its check', async () => {
    await renderChecklist(['Door', { name: 'Gas', checkedAt: buildDate('8:10').toISOString() }]);

    await pressByRole('checkbox', /^Gas/);

    expect(getRow('Gas')).toHaveAccessibleName('Gas');
  });

  test('the header counts the remaining items', async () => {
    await renderChecklist(['Door', 'Gas', 'Light']);

    await pressByRole('checkbox', 'Gas');

    expect(screen.getByText('2 left to check')).toBeOnTheScreen();
  });

  test.each([
    [{ uses24HourClock: true }, 'checked 20:12'],
    [{ uses24HourClock: false }, 'checked 8:12 PM'],
    [{ languageTag: 'ko-KR' }, '오후 8:12 확인'],
  ])('a device with %j shows "%s"', async (locale, expectedText) => {
    await renderChecklist(['Door', 'Gas'], { now: buildDate('20:12'), ...locale });

    await pressByRole('checkbox', 'Gas');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('completion', () => {
  test('the banner shows when repeating items return', async () => {
    await renderChecklist(['Door']);

    await pressByRole('checkbox', 'Door');

    expect(screen.getByText('at 9:12 AM')).toBeOnTheScreen();
  });

  test('items return while the screen stays open', async () => {
    await renderChecklist(['Door'], { settings: { returnDelay: '5m' } });
    await pressByRole('checkbox', 'Door');

    await advanceTime(5 * MINUTE_MS);

    expect(getRow('Door, last checked 8:12 AM')).not.toBeChecked();
  });

  test('a time gains "yesterday" at midnight while the screen stays open', async () => {
    await renderChecklist(['Door'], { now: buildDate('23:58') });
    await pressByRole('checkbox', 'Door');

    await advanceTime(2 * MINUTE_MS);

    expect(screen.getByText('checked yesterday 11:58 PM')).toBeOnTheScreen();
  });

  test('the header shows the range of checks that were hours apart', async () => {
    await renderChecklist(['Door', { name: 'Gas', checkedAt: buildDate('5:10').toISOString() }]);

    await pressByRole('checkbox', 'Door');

    expect(screen.getByText('5:10 AM – 8:12 AM')).toBeOnTheScreen();
  });

  test('Check again returns the items at once', async () => {
    await renderChecklist(['Door']);
    await pressByRole('checkbox', 'Door');

    await pressButton('Check again');

    expect(getRow('Door, last checked 8:12 AM')).not.toBeChecked();
  });

  test('with an immediate return the snackbar says that all were checked', async () => {
    await renderChecklist(['Door'], { settings: { returnDelay: 'now' } });

    await pressByRole('checkbox', 'Door');

    expect(screen.getByText('All checked')).toBeOnTheScreen();
  });

  test('with an immediate return the header shows the completion time', async () => {
    await renderChecklist(['Door'], { settings: { returnDelay: 'now' } });

    await pressByRole('checkbox', 'Door');

    expect(screen.getByText('Last all checked 8:12 AM')).toBeOnTheScreen();
  });
});

describe('starter items', () => {
  test('a tap adds a repeating item', async () => {
    const adapters = await renderChecklist([]);

    await pressButton('Add Gas');

    expect(readSnapshotState(adapters).items).toMatchObject([{ name: 'Gas', repeat: true }]);
  });

  test('those not yet added stay offered', async () => {
    await renderChecklist([]);

    await pressButton('Add Gas');

    expect(
      screen.getAllByRole('button', { name: /^Add (Front door|Gas|Lights|Windows|Keys)$/ }),
    ).toHaveLength(4);
  });

  test('they are not offered after leaving the screen', async () => {
    await renderChecklist([]);
    await pressButton('Add Gas');

    await pressButton('History');
    await pressButton('Back');

    expect(screen.queryByRole('button', { name: 'Add Keys' })).toBeNull();
  });
});

test('the Delete accessibility action deletes the item', async () => {
  const adapters = await renderChecklist(['Door', 'Gas']);

  fireEvent(getRow('Gas'), 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
  await advanceTime();

  expect(readSnapshotState(adapters).items).toMatchObject([{ name: 'Door' }]);
});

test('the Edit accessibility action opens the item', async () => {
  await renderChecklist(['Door', 'Gas']);

  fireEvent(getRow('Gas'), 'accessibilityAction', { nativeEvent: { actionName: 'edit' } });
  await advanceTime();

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Gas');
});
