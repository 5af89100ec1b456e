import { setTimeout as delay } from 'node:timers/promises';

/**
 * - `fail`: an outage, before anything is done.
 * - `decline`: it works, and says no.
 * - `loseReply`: it does the work, and the connection then drops.
 */
export const outcomes = ['work', 'fail', 'decline', 'loseReply'] as const;

export interface Behaviour {
  outcome: (typeof outcomes)[number];
  /** The work is done at once, and the answer comes this much later. */
  delayMs: number;
}

/** What every stand-in has: a record of what it accepted, and ways to misbehave. */
export class StandIn<Received> {
  readonly received: Received[] = [];
  behaviour: Behaviour = { outcome: 'work', delayMs: 0 };
  private gate = Promise.resolve();
  private release = () => {};

  /** What is left out goes back to normal. */
  behave(behaviour: Partial<Behaviour> = {}) {
    this.behaviour = { outcome: 'work', delayMs: 0, ...behaviour };
  }

  /** Keeps every answer back until the function that it returns is called. */
  hold(): () => void {
    this.gate = new Promise(resolve => (this.release = resolve));
    return this.release;
  }

  reset() {
    this.received.length = 0;
    this.behave();
    this.release();
  }

  protected async beforeAnswering() {
    await this.gate;
    if (this.behaviour.delayMs > 0)
      await delay(this.behaviour.delayMs, null, { ref: false });
  }
}
