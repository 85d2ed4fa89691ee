import { screen } from '@testing-library/react-native';

import { advanceTime, getRow, pressAt, pressByRole, renderChecklist, typeName } from './support';

const REORDER_DELAY_MS = 1700;

describe('row order', () => {
  test('a checked row stays where it is while taps continue', async () => {
    await renderChecklist(['Door', 'Gas', 'Light']);

    await pressByRole('checkbox', 'Door');
    await pressByRole('checkbox', 'Gas');

    expect(screen.queryByRole('heading', { name: 'Done' })).toBeNull();
  });

  test('checked rows move to Done once the taps pause', async () => {
    await renderChecklist(['Door', 'Gas']);
    await pressByRole('checkbox', 'Door');

    await advanceTime(REORDER_DELAY_MS);

    expect(screen.getByRole('heading', { name: 'Done' })).toBeOnTheScreen();
  });

  test('a tap right after the rows moved checks nothing', async () => {
    await renderChecklist(['Door', 'Gas', 'Light']);
    pressAt(getRow('Door'), 300);
    await advanceTime(REORDER_DELAY_MS + 150);

    pressAt(getRow('Light'), 380);
    await advanceTime();

    expect(getRow('Light')).not.toBeChecked();
  });

  test('a check and the move to Done render no other row again', async () => {
    await renderChecklist(['Door', 'Gas']);
    const initialProps = getRow('Gas').props;

    await pressByRole('checkbox', 'Door');
    await advanceTime(REORDER_DELAY_MS);

    expect(getRow('Gas').props).toBe(initialProps);
  });
});

describe('double taps', () => {
  test('a double tap on a row does not retract its check', async () => {
    await renderChecklist(['Door', 'Gas']);

    pressAt(getRow('Door'), 300);
    await advanceTime(150);
    pressAt(getRow('Door'), 302);

    expect(getRow('Door')).toBeChecked();
  });

  test('two taps 150 ms apart at one position never check two items', async () => {
    await renderChecklist(['Door', 'Gas', 'Light']);

    pressAt(getRow('Door'), 300);
    await advanceTime(150);
    pressAt(getRow('Gas'), 302);
    await advanceTime();

    expect(getRow('Gas')).not.toBeChecked();
  });

  test('a double tap on Save does not check the row behind it', async () => {
    await renderChecklist(['Door'], { initialUrl: 'app://add' });
    typeName('Parcel');

    pressAt(screen.getByRole('button', { name: 'Save' }), 300);
    await advanceTime(150);
    pressAt(getRow('Door'), 300);
    await advanceTime();

    expect(getRow('Door')).not.toBeChecked();
  });

  test('quick taps on different rows all count', async () => {
    await renderChecklist(['Door', 'Gas', 'Light']);

    pressAt(getRow('Light'), 460);
    await advanceTime(50);
    pressAt(getRow('Gas'), 380);
    await advanceTime();

    expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(2);
  });

  test('a double tap on the last row does not press Check again', async () => {
    await renderChecklist(['Door']);

    pressAt(getRow('Door'), 300);
    await advanceTime(150);
    pressAt(screen.getByRole('button', { name: 'Check again' }), 300);
    await advanceTime();

    expect(getRow(/^Door/)).toBeChecked();
  });

  test('a double tap on a starter item does not check the new row', async () => {
    await renderChecklist([]);

    pressAt(screen.getByRole('button', { name: 'Add Gas' }), 300);
    await advanceTime(150);
    pressAt(getRow('Gas'), 300);
    await advanceTime();

    expect(getRow('Gas')).not.toBeChecked();
  });
});
