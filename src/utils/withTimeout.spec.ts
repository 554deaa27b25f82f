import { withTimeout } from './withTimeout';

const createError = () => new Error('timed out');

describe('withTimeout', () => {
  beforeEach(() => {
    jest.useFakeTimers();
  });

  afterEach(() => {
    jest.useRealTimers();
  });

  it('resolves with the value of the promise', async () => {
    expect(await withTimeout(Promise.resolve(7), 100, createError)).toBe(7);
  });

  it('rejects with the error of the promise', async () => {
    const promise = Promise.reject(new Error('query failed'));

    await expect(withTimeout(promise, 100, createError)).rejects.toThrow('query failed');
  });

  it('rejects with createError() after timeoutMs', async () => {
    const result = withTimeout(new Promise(() => undefined), 100, createError);

    jest.advanceTimersByTime(100);

    await expect(result).rejects.toThrow('timed out');
  });

  it('clears its timer when the promise settles', async () => {
    await withTimeout(Promise.resolve(), 100, createError);

    expect(jest.getTimerCount()).toBe(0);
  });
});
