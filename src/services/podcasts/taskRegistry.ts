/** Runs at most one cancellable background task per key. */
export interface TaskRegistry<Result> {
  /** Joins the task that is running under `key`, if any, instead of starting `work`. */
  runTask(key: string, work: (signal: AbortSignal) => Promise<Result>): Promise<Result>;
  /** Aborts the task's signal and waits until it has settled. */
  cancelTask(key: string): Promise<void>;
  cancelAllTasks(): Promise<void>;
}

export function createTaskRegistry<Result>(): TaskRegistry<Result> {
  const tasks = new Map<string, { controller: AbortController; result: Promise<Result> }>();

  async function cancelTask(key: string): Promise<void> {
    const task = tasks.get(key);
    task?.controller.abort();
    await Promise.allSettled([task?.result]);
  }

  return {
    cancelTask,
    async cancelAllTasks() {
      await Promise.all([...tasks.keys()].map(cancelTask));
    },
    runTask(key, work) {
      const runningTask = tasks.get(key);
      if (runningTask) return runningTask.result;
      const controller = new AbortController();
      const result = work(controller.signal).finally(() => tasks.delete(key));
      tasks.set(key, { controller, result });
      return result;
    },
  };
}
