type Enqueue = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Each enqueued task starts after the previous one has resolved or rejected. */
export function createSerialQueue(): Enqueue {
  let lastTask: Promise<unknown> = Promise.resolve();
  return task => {
    const result = lastTask.then(task, task);
    lastTask = result;
    return result;
  };
}
