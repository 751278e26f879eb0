import { useEffect, useState } from 'react';
import { useAppDispatch } from '../../hooks/useStore';
import { readOutput } from '../../redux/workflowRuns/outputStorage';

/** Returns `undefined` while the output loads, and `null` if it is missing. */
export function useOutput(runId: string, stepIndex: number): string | null | undefined {
  const dispatch = useAppDispatch();
  const [text, setText] = useState<string | null>();
  useEffect(() => {
    dispatch(readOutput(runId, stepIndex)).then(setText);
  }, [dispatch, runId, stepIndex]);
  return text;
}
