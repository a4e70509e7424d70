export interface SerialQueue {
  /** Runs `task` after every earlier task has settled. */
  enqueue<T>(task: () => Promise<T>): Promise<T>;
  /** Like `enqueue`, but joins the task with the same `key` if one has not started yet. */
  enqueueUnique(key: string, task: () => Promise<void>): Promise<void>;
}

export function createSerialQueue(): SerialQueue {
  let lastTask: Promise<unknown> = Promise.resolve();
  const waitingTasks = new Map<string, Promise<void>>();

  function enqueue<T>(task: () => Promise<T>): Promise<T> {
    const result = lastTask.then(task, task);
    lastTask = result;
    return result;
  }

  function enqueueUnique(
    key: string,
    task: () => Promise<void>,
  ): Promise<void> {
    const result =
      waitingTasks.get(key) ??
      enqueue(() => {
        waitingTasks.delete(key);
        return task();
      });
    waitingTasks.set(key, result);
    return result;
  }

  return { enqueue, enqueueUnique };
}
