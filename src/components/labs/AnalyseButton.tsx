import { use, useEffect, useRef, useState, type PropsWithChildren } from 'react';
import { useWindowDimensions, View, type HostInstance } from 'react-native';
import { Button } from '../ui/Button';
import { ErrorText, ProgressBar } from '../ui/layout';
import { ScrollToContext } from '../ui/ScrollPage';
import { space } from '../ui/theme';

interface Props {
  /** For an analysis that takes a while: the button becomes Cancel, over its progress. */
  job?: { running: boolean; progress?: { share: number }; error?: string; cancel(): void };
  disabled: boolean;
  onAnalyse(): void;
}

/** Starts an analysis, and brings its results, the children, into view. */
export function AnalyseButton({ job, disabled, onAnalyse, children }: PropsWithChildren<Props>) {
  const { height } = useWindowDimensions();
  const scrollTo = use(ScrollToContext);
  const frame = useRef<HostInstance>(null);
  const [taps, setTaps] = useState(0);
  useEffect(() => {
    if (taps > 0 && frame.current) scrollTo?.(frame.current);
  }, [taps, scrollTo]);

  function analyse() {
    setTaps(taps + 1);
    onAnalyse();
  }

  // The page cannot scroll to results that are still to come, unless their room is kept.
  const minHeight = job?.running ? height : 0;
  return (
    <View ref={frame} collapsable={false} style={{ gap: space.l, minHeight }}>
      {job?.running ? (
        <>
          <Button label="Cancel" onPress={job.cancel} />
          <ProgressBar share={job.progress?.share ?? 0} />
        </>
      ) : (
        <>
          <Button label="Analyse" kind="primary" disabled={disabled} onPress={analyse} />
          <ErrorText message={job?.error} />
        </>
      )}
      {children}
    </View>
  );
}
