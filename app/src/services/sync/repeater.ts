const longestPauseMs = 15_000;

/** Repeats a step for as long as it reports more to do, and after a failure with a growing pause. */
export class Repeater {
  private timer: ReturnType<typeof setTimeout> | undefined;
  private failures = 0;
  private isRunning = false;
  private isStopped = false;
  private isWanted = false;

  constructor(
    private readonly step: () => Promise<boolean>,
    private readonly onFailure: (error: unknown) => void,
  ) {}

  run = async () => {
    this.isWanted = true;
    if (this.isRunning) return;
    clearTimeout(this.timer);
    this.isRunning = true;
    while (this.isWanted && !this.isStopped) {
      this.isWanted = false;
      try {
        if (await this.step()) this.isWanted = true;
        this.failures = 0;
      } catch (error) {
        if (this.isWanted || this.isStopped) continue;
        this.onFailure(error);
        // Spread out, so that a restarted server does not get every device at once.
        const pauseMs =
          Math.min(longestPauseMs, 500 * 2 ** this.failures++) *
          (0.5 + Math.random() / 2);
        this.timer = setTimeout(this.run, pauseMs);
      }
    }
    this.isRunning = false;
  };

  stop() {
    this.isStopped = true;
    clearTimeout(this.timer);
  }
}
