import { limits, type Intent } from '@pilotlight/domain';
import { queued, type Account } from '../../test/support/account';

/** Collects backdated work and sends it, in order, through the same door as a phone's. */
export class Ledger {
  private author: Account | undefined;
  private items: Intent[] = [];

  async record(author: Account, at: string, intents: Intent[]) {
    if (
      author !== this.author ||
      this.items.length + intents.length > limits.batchItems
    )
      await this.flush();
    this.author = author;
    this.items.push(...intents.map(intent => queued(intent, at)));
  }

  async flush() {
    if (!this.author || this.items.length === 0) return;
    // Ten years of work take longer to send than a token lasts.
    if (this.items.length > limits.batchItems / 2) await this.author.refresh();
    await this.author.save(...this.items.splice(0));
  }
}
