import { limits, type Intent } from '@pilotlight/domain';
import { queued, type Account } from '../../test/support/account';

/** Collects backdated work and sends it, in order, through the same door as a phone's. */
export class Ledger {
  private author: Account | undefined;
  private items: Intent[] = [];
  private readonly renewedAt = new Map<Account, number>();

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
    if (Date.now() - (this.renewedAt.get(this.author) ?? 0) > 60_000) {
      this.renewedAt.set(this.author, Date.now());
      await this.author.refresh();
    }
    await this.author.save(...this.items.splice(0));
  }
}
