export class TimeoutError extends Error {}

/**
 * Runs `operation(signal)` with a signal that aborts with `options.signal` or after the timeout.
 * @template T
 * @param {(signal: AbortSignal) => Promise<T>} operation
 * @param {{timeoutMs: number, signal?: AbortSignal}} options
 * @returns {Promise<T>} Rejects with a TimeoutError if the timeout aborted the operation.
 */
export async function runWithTimeout(operation, { timeoutMs, signal }) {
  const timeoutController = new AbortController();
  const timer = setTimeout(() => timeoutController.abort(), timeoutMs);
  try {
    return await operation(
      signal ? AbortSignal.any([signal, timeoutController.signal]) : timeoutController.signal,
    );
  } catch (error) {
    // On a phone an abort and a network failure reject alike; only the signal tells them apart.
    throw timeoutController.signal.aborted
      ? new TimeoutError(`no result within ${timeoutMs} ms`)
      : error;
  } finally {
    clearTimeout(timer);
  }
}
