/** Runs tasks one at a time, in call order. */
export class SerialQueue {
  private lastTask: Promise<unknown> = Promise.resolve();

  /** A failed task rejects for its own caller and does not block the next one. */
  run<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.lastTask.then(task, task);
    this.lastTask = result;
    return result;
  }
}
