/**
 * Returns `enqueueTask(task)`, which runs async tasks one at a time in order and returns the
 * promise of `task`. A rejection reaches that caller only; later tasks still run.
 */
export function createTaskQueue() {
  let lastTaskSettled = Promise.resolve();
  return function enqueueTask(task) {
    const taskPromise = lastTaskSettled.then(() => task());
    lastTaskSettled = Promise.allSettled([taskPromise]);
    return taskPromise;
  };
}
