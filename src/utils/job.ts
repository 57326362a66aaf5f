/** Long work that yields its progress every millisecond or two, so that a screen stays live. */
export type Job<Result, Progress = number> = Generator<Progress, Result, void>;

const SLICE_MS = 8;

export function runToEnd<Result>(job: Job<Result, unknown>): Result {
  for (;;) {
    const step = job.next();
    if (step.done) return step.value;
  }
}

export interface JobListener<Result, Progress> {
  onProgress(progress: Progress): void;
  onDone(result: Result): void;
  onError(error: unknown): void;
}

/** Runs a job between frames. Returns the function that cancels it. */
export function runInSlices<Result, Progress>(
  job: Job<Result, Progress>,
  listener: JobListener<Result, Progress>,
): () => void {
  const runSlice = () => {
    const deadlineMs = Date.now() + SLICE_MS;
    let step: IteratorResult<Progress, Result>;
    try {
      do step = job.next();
      while (!step.done && Date.now() < deadlineMs);
    } catch (error) {
      return listener.onError(error);
    }
    if (step.done) return listener.onDone(step.value);
    timer = setTimeout(runSlice, 0);
    listener.onProgress(step.value);
  };
  let timer = setTimeout(runSlice, 0);
  return () => clearTimeout(timer);
}
