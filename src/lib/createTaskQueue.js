/** Returns `enqueue(task)`, which runs async tasks one at a time and resolves to each result. */
export function createTaskQueue() {
  let lastTask = Promise.resolve();

  return function enqueue(task) {
    const result = lastTask.then(task);
    lastTask = Promise.allSettled([result]);
    return result;
  };
}
