/** Returns `runExclusive(operation)`, which runs asynchronous operations one at a time, in call order. */
export function createMutex() {
  let previousOperation = Promise.resolve();

  return function runExclusive(operation) {
    const result = previousOperation.then(operation);
    previousOperation = Promise.allSettled([result]);
    return result;
  };
}
