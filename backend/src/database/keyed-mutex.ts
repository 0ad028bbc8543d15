/** Runs tasks with the same key one after another, in arrival order. */
export class KeyedMutex {
  private readonly lastTasks = new Map<string, Promise<unknown>>();

  async runExclusive<Result>(
    key: string,
    task: () => Promise<Result>,
  ): Promise<Result> {
    const previousTask = this.lastTasks.get(key) ?? Promise.resolve();
    const currentTask = previousTask.then(task, task);
    this.lastTasks.set(key, currentTask);
    try {
      return await currentTask;
    } finally {
      if (this.lastTasks.get(key) === currentTask) {
        this.lastTasks.delete(key);
      }
    }
  }
}
