import { useCallback, useEffect, useRef, useState } from 'react';
import { messageOf } from '../../utils/errors';
import { runInSlices, type Job } from '../../utils/job';

/** Redrawing on every slice would take more time than the job. */
const REDRAW_INTERVAL_MS = 120;

interface JobState<Progress> {
  running: boolean;
  /** The last progress, which outlasts a cancel. */
  progress?: Progress;
  error?: string;
}

/** Runs one job at a time between frames. Starting another, or unmounting, cancels it. */
export function useJob<Result, Progress = number>() {
  const [state, setState] = useState<JobState<Progress>>({ running: false });
  const stop = useRef<() => void>(undefined);
  useEffect(() => () => stop.current?.(), []);

  const start = useCallback((job: Job<Result, Progress>, onDone: (result: Result) => void) => {
    stop.current?.();
    setState({ running: true });
    let redrawnMs = 0;
    stop.current = runInSlices(job, {
      onProgress(progress) {
        if (Date.now() - redrawnMs < REDRAW_INTERVAL_MS) return;
        redrawnMs = Date.now();
        setState({ running: true, progress });
      },
      onDone(result) {
        setState({ running: false });
        onDone(result);
      },
      onError: (error) => setState({ running: false, error: messageOf(error) }),
    });
  }, []);

  const cancel = useCallback(() => {
    stop.current?.();
    setState((last) => ({ ...last, running: false }));
  }, []);

  return { ...state, start, cancel };
}
