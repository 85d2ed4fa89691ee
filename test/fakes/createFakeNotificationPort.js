/**
 * The `NotificationPort` that a reminder feature would use; the app schedules no notification.
 * It records each call in `calls`, and rejects while `shouldFail` is true.
 */
export function createFakeNotificationPort() {
  async function recordCall(call) {
    port.calls.push(call);
    if (port.shouldFail) throw new Error(`Simulated ${call.method} failure for id ${call.id}`);
  }

  const port = {
    calls: [],
    shouldFail: false,
    schedule: (at, id) => recordCall({ method: 'schedule', at, id }),
    cancel: (id) => recordCall({ method: 'cancel', id }),
  };
  return port;
}
