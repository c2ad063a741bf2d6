type EnqueueTask = (task: () => Promise<void>) => Promise<void>;

/** Returns a function that starts each task after the previous one has settled. */
export function createTaskQueue(): EnqueueTask {
  let lastRun: Promise<unknown> = Promise.resolve();
  return task => {
    const currentRun = lastRun.then(task);
    lastRun = Promise.allSettled([currentRun]);
    return currentRun;
  };
}
