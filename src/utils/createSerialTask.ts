/**
 * Wraps `task` so that its runs never overlap. All calls made during a run share one further run,
 * which therefore starts after each of them.
 */
export function createSerialTask<Args extends unknown[]>(
  task: (...args: Args) => Promise<void>,
): (...args: Args) => Promise<void> {
  let lastRun = Promise.resolve();
  let isRunQueued = false;

  return (...args) => {
    function startRun() {
      isRunQueued = false;
      return task(...args);
    }

    if (!isRunQueued) {
      isRunQueued = true;
      lastRun = lastRun.then(startRun, startRun);
    }
    return lastRun;
  };
}
