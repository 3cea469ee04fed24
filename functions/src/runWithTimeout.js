import pTimeout from 'p-timeout';

/** Runs `operation(signal)`. After `timeoutMs` it rejects and aborts the signal. */
export async function runWithTimeout(timeoutMs, operation) {
  const controller = new AbortController();
  try {
    return await pTimeout(operation(controller.signal), { milliseconds: timeoutMs });
  } finally {
    controller.abort();
  }
}
