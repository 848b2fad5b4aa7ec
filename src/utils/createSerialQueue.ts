/** Returns a function that runs tasks one at a time, in order. A failure rejects only its caller. */
export function createSerialQueue() {
  let lastTask: Promise<unknown> = Promise.resolve();
  return function enqueueTask(task: () => Promise<void>): Promise<void> {
    const result = lastTask.then(task);
    lastTask = result.catch(() => undefined);
    return result;
  };
}
