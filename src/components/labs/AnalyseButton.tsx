import { Button } from '../ui/Button';
import { ErrorText, ProgressBar } from '../ui/layout';

interface Props {
  job: { running: boolean; progress?: { share: number }; error?: string; cancel(): void };
  disabled: boolean;
  onAnalyse(): void;
}

/** Starts an analysis that takes a while, and becomes Cancel over its progress. */
export function AnalyseButton({ job, disabled, onAnalyse }: Props) {
  return job.running ? (
    <>
      <Button label="Cancel" onPress={job.cancel} />
      <ProgressBar share={job.progress?.share ?? 0} />
    </>
  ) : (
    <>
      <Button label="Analyse" kind="primary" disabled={disabled} onPress={onAnalyse} />
      <ErrorText message={job.error} />
    </>
  );
}
