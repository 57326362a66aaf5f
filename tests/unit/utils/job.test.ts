import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { runInSlices } from '../../../src/utils/job';

/** Takes 3 ms for each step. */
function* countTo(last) {
  for (let count = 1; count <= last; count++) {
    vi.setSystemTime(Date.now() + 3);
    if (count === 13) throw new Error('unlucky');
    yield count;
  }
  return 'counted';
}

const listen = () => ({ onProgress: vi.fn(), onDone: vi.fn(), onError: vi.fn() });

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

describe('a job run in slices', () => {
  it('gives way every few milliseconds, then reports its result', () => {
    const listener = listen();
    runInSlices(countTo(10), listener);
    vi.runAllTimers();
    expect(listener.onProgress.mock.calls.flat()).toEqual([3, 6, 9]);
    expect(listener.onDone).toHaveBeenCalledWith('counted');
  });

  it('stops when cancelled, even from its own progress', () => {
    const listener = listen();
    listener.onProgress.mockImplementation(runInSlices(countTo(10), listener));
    vi.runAllTimers();
    expect(listener.onProgress).toHaveBeenCalledTimes(1);
    expect(listener.onDone).not.toHaveBeenCalled();
  });

  it('reports what it throws', () => {
    const listener = listen();
    runInSlices(countTo(20), listener);
    vi.runAllTimers();
    expect(listener.onError).toHaveBeenCalledWith(new Error('unlucky'));
  });
});
