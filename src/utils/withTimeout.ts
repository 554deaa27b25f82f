/** Settles like `promise`, or rejects with `createError()` after `timeoutMs`. Cancels nothing. */
export function withTimeout<TResult>(
  promise: Promise<TResult>,
  timeoutMs: number,
  createError: () => Error,
): Promise<TResult> {
  return new Promise((resolve, reject) => {
    const timerId = setTimeout(() => reject(createError()), timeoutMs);
    promise.finally(() => clearTimeout(timerId)).then(resolve, reject);
  });
}
