import { useEffect, useRef, useState } from 'react';

export type TaskState = { status: 'idle' | 'pending' } | { status: 'failed'; error: unknown };

/** Runs one task at a time. Starting another or unmounting aborts it and discards its outcome. */
export function useAbortableTask() {
  const controllerRef = useRef<AbortController>(null);
  const [state, setState] = useState<TaskState>({ status: 'idle' });

  useEffect(() => () => controllerRef.current?.abort(), []);

  function runTask<Result>(
    task: (signal: AbortSignal) => Promise<Result>,
    onSuccess: (result: Result) => void,
  ) {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setState({ status: 'pending' });
    task(signal).then(
      (result) => {
        if (signal.aborted) return;
        setState({ status: 'idle' });
        onSuccess(result);
      },
      (error: unknown) => {
        if (!signal.aborted) setState({ status: 'failed', error });
      },
    );
  }

  return { state, runTask };
}
