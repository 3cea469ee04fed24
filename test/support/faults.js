export function rejectRequest() {
  return Promise.reject(new Error('simulated outage'));
}

export function hangRequest() {
  return new Promise(() => {});
}

/** Makes the next call of `adapter[methodName]` wait for `action` before it proceeds. */
export function runDuringNextCall(adapter, methodName, action) {
  const originalMethod = adapter[methodName];
  adapter[methodName] = async (...args) => {
    adapter[methodName] = originalMethod;
    await action();
    return originalMethod(...args);
  };
}
