/** Returns a function that runs asynchronous tasks one at a time, in the order of its calls. */
export function createMutex() {
  let previousTask: Promise<unknown> = Promise.resolve();

  return function runExclusively<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = previousTask.then(task, task);
    previousTask = result;
    return result;
  };
}
