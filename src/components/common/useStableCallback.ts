import { useLayoutEffect, useRef, useState } from 'react';

/** A function that keeps its identity and calls the latest `callback`, so rows do not rerender. */
export function useStableCallback<Args extends unknown[], Result>(
  callback: (...args: Args) => Result,
): (...args: Args) => Result {
  const callbackRef = useRef(callback);
  useLayoutEffect(() => {
    callbackRef.current = callback;
  });
  const [stableCallback] = useState(
    () =>
      (...args: Args) =>
        callbackRef.current(...args),
  );
  return stableCallback;
}
