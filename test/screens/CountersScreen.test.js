import { screen } from '@testing-library/react-native';

import { pressButton, renderApp, typeName } from './support';
import { buildCounter, buildDate, buildNumberedNames, buildState } from '../support/builders';
import { readSnapshotState } from '../support/storage';

const PARKED_ON_B3 = { floor: -3, updatedAt: buildDate('19:15', -1).toISOString() };

async function renderCountersScreen(
  records = { counters: [buildCounter({ name: 'Water', value: 7 })] },
) {
  const adapters = await renderApp({ state: buildState(records) });
  await pressButton('Counters & Parking');
  return adapters;
}

describe('parking', () => {
  test('B3 is read as "basement 3"', async () => {
    await renderCountersScreen({ parking: PARKED_ON_B3 });

    expect(screen.getByText('B3')).toHaveAccessibleName('basement 3');
  });

  test('a floor from yesterday says so', async () => {
    await renderCountersScreen({ parking: PARKED_ON_B3 });

    expect(screen.getByText('Saved yesterday 7:15 PM')).toBeOnTheScreen();
  });

  test.each([
    ['Floor up', 'B2'],
    ['Floor down', 'B4'],
    ['Clear parking floor', 'No floor saved'],
  ])('%s from B3 shows "%s"', async (buttonName, expectedText) => {
    await renderCountersScreen({ parking: PARKED_ON_B3 });

    await pressButton(buttonName);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('counters', () => {
  test.each([
    ['Add one to Water', '8'],
    ['Subtract one from Water', '6'],
  ])('%s shows %s', async (buttonName, expectedValue) => {
    await renderCountersScreen();

    await pressButton(buttonName);

    expect(screen.getByText(expectedValue)).toBeOnTheScreen();
  });

  test('a new counter starts at 0', async () => {
    const adapters = await renderCountersScreen({});

    await pressButton('Add counter');
    typeName('Coffee');
    await pressButton('Save');

    expect(readSnapshotState(adapters).counters).toMatchObject([{ name: 'Coffee', value: 0 }]);
  });

  test('counter 51 is refused with the limit', async () => {
    await renderCountersScreen({
      counters: buildNumberedNames('Counter', 50).map((name) => buildCounter({ name })),
    });

    await pressButton('Add counter');
    typeName('Coffee');
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'You can have up to 50 counters. Delete one to add another.',
    );
  });

  test('renaming keeps the value', async () => {
    const adapters = await renderCountersScreen();

    await pressButton(/^Rename Water/);
    typeName('Tea');
    await pressButton('Save');

    expect(readSnapshotState(adapters).counters).toMatchObject([{ name: 'Tea', value: 7 }]);
  });

  test('a name of 21 characters is refused with the limit', async () => {
    await renderCountersScreen();

    await pressButton(/^Rename Water/);
    typeName('a'.repeat(21));
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'That name is too long. Use 20 characters or fewer.',
    );
  });

  test('a counter is deleted after confirmation', async () => {
    const adapters = await renderCountersScreen();

    await pressButton(/^Rename Water/);
    await pressButton('Delete counter');
    await pressButton('Delete');

    expect(readSnapshotState(adapters).counters).toEqual([]);
  });

  test('cancelling Reset keeps the value', async () => {
    await renderCountersScreen();

    await pressButton('Reset Water');
    await pressButton('Cancel');

    expect(screen.getByText('7')).toBeOnTheScreen();
  });
});
