export type EnqueueTask = <TResult>(task: () => Promise<TResult>) => Promise<TResult>;

/** Runs tasks one at a time, in order. A rejection reaches its own caller and no later task. */
export function createTaskQueue(): EnqueueTask {
  let tail: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = tail.then(task);
    tail = result.catch(() => undefined);
    return result;
  };
}
