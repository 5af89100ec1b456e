import type { Logger } from 'pino';

export interface Loop {
  /** Runs the step now, or again as soon as the current run ends. */
  wake(): void;
  /** Waits for the current run. */
  stop(): Promise<void>;
}

/** Repeats `step`, never two at once. It may return a shorter wait. A failure is logged. */
export function startLoop(
  name: string,
  intervalMs: number,
  log: Logger,
  step: () => Promise<number | void>,
): Loop {
  let timer = setTimeout(wake, intervalMs);
  let running: Promise<void> | undefined;
  let woken = false;
  let stopped = false;

  function wake() {
    woken = true;
    if (running || stopped) return;
    woken = false;
    clearTimeout(timer);
    running = step()
      .catch(err => log.error({ err }, `${name} failed`))
      .then(wait => {
        running = undefined;
        if (!stopped)
          timer = setTimeout(
            wake,
            woken ? 0 : Math.min(wait ?? intervalMs, intervalMs),
          );
      });
  }

  return {
    wake,
    async stop() {
      stopped = true;
      clearTimeout(timer);
      await running;
    },
  };
}
