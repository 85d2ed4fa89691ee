import { createFakeNotificationPort } from './createFakeNotificationPort';
import { NOW } from '../support/builders';

test('records the calls in order', async () => {
  const port = createFakeNotificationPort();
  await port.schedule(NOW, 'return');
  await port.cancel('return');

  expect(port.calls).toEqual([
    { method: 'schedule', at: NOW, id: 'return' },
    { method: 'cancel', id: 'return' },
  ]);
});

test('rejects while shouldFail is true', async () => {
  const port = createFakeNotificationPort();
  port.shouldFail = true;

  await expect(port.schedule(NOW, 'return')).rejects.toThrow('Simulated schedule failure');
});
