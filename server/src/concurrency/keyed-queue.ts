/** Runs tasks that share a key one after the other, and tasks with different keys concurrently. */
export class KeyedQueue {
  private readonly lastTasks = new Map<string, Promise<unknown>>();

  enqueue<Result>(key: string, runTask: () => Promise<Result>): Promise<Result> {
    const result = (this.lastTasks.get(key) ?? Promise.resolve()).then(runTask);
    const settledTask = Promise.allSettled([result]).then(() => {
      if (this.lastTasks.get(key) === settledTask) this.lastTasks.delete(key);
    });
    this.lastTasks.set(key, settledTask);
    return result;
  }

  async waitUntilIdle(): Promise<void> {
    while (this.lastTasks.size > 0) await Promise.all(this.lastTasks.values());
  }
}
