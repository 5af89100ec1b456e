/** Resolves once taps and drawing have had their turn. Safari cannot say when that is. */
export const untilIdle = (longestWaitMs = 100) =>
  new Promise<unknown>(resolve =>
    typeof requestIdleCallback === 'function'
      ? requestIdleCallback(resolve, { timeout: longestWaitMs })
      : setTimeout(resolve, 0),
  );
