const longestWaitMs = 100;

/** Resolves once taps and drawing have had their turn. Safari cannot say when that is. */
export const untilIdle = () =>
  new Promise<unknown>(resolve =>
    typeof requestIdleCallback === 'function'
      ? requestIdleCallback(resolve, { timeout: longestWaitMs })
      : setTimeout(resolve, 0),
  );
