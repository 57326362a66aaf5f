import { useMemo, useState, type ComponentType } from 'react';
import type { z } from 'zod';
import { messageOf } from '../../utils/errors';
import { ErrorText } from '../ui/layout';
import { Text } from '../ui/Text';
import { AnalyseButton } from './AnalyseButton';

interface Props<Input, Result> {
  /** Picks the inputs out of the draft. */
  schema: z.ZodType<Input>;
  draft: unknown;
  /** Quick enough to run in a tap. It throws, saying why, if the design cannot work. */
  solve(input: Input): Result;
  Results: ComponentType<{ input: Input; result: Result }>;
}

/** Analyse, and the results. They are there on opening, and go when an input no longer fits them. */
export function Analysis<Input, Result>({ schema, draft, solve, Results }: Props<Input, Result>) {
  const current = schema.safeParse(draft).data;
  const [input, setInput] = useState(current);
  const results = useMemo(() => {
    try {
      return input && <Results input={input} result={solve(input)} />;
    } catch (error) {
      return <ErrorText message={messageOf(error)} />;
    }
  }, [input, solve, Results]);
  const upToDate = current && JSON.stringify(current) === JSON.stringify(input);
  return (
    <AnalyseButton disabled={!current} onAnalyse={() => setInput(current)}>
      {upToDate ? (
        results
      ) : (
        <Text tone="muted">
          {current
            ? 'Tap Analyse for the results of this design.'
            : 'Correct the fields marked in red.'}
        </Text>
      )}
    </AnalyseButton>
  );
}
