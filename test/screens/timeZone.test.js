import { changeAppState, pressButton, pressByRole, renderChecklist } from './support';

test('returning to the checklist requests the time zone comparison', async () => {
  const { restartIfTimeZoneChanged } = await renderChecklist(['Door']);

  await changeAppState('active');

  expect(restartIfTimeZoneChanged).toHaveBeenCalledTimes(1);
});

test('an open form prevents the restart', async () => {
  const { restartIfTimeZoneChanged } = await renderChecklist(['Door']);
  await pressButton('Add item');

  await changeAppState('active');

  expect(restartIfTimeZoneChanged).not.toHaveBeenCalled();
});

test('an unsaved check prevents the restart', async () => {
  const { restartIfTimeZoneChanged, sharedStore } = await renderChecklist(['Door']);
  sharedStore.shouldFailWrites = true;
  await pressByRole('checkbox', 'Door');

  await changeAppState('active');

  expect(restartIfTimeZoneChanged).not.toHaveBeenCalled();
});
