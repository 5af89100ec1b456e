import {
  checked,
  notAfter,
  outboxItemInput,
  Refusal,
  rulebook,
  valueOf,
  type Action,
  type ItemResult,
  type Overlay,
} from '@pilotlight/domain';
import type { Author, Deed } from '../store';

/** An outbox item, checked as far as it can be without the shop's rows. */
export interface Item {
  /** As the device wrote it, to name the item in its result. */
  sentId: string | null;
  /** Missing when the item is too malformed ever to have been applied. */
  queued?: { id: string; updatedAt: string };
  action: Action | Refusal;
}

export function readItem(sent: unknown, author: Author): Item {
  const id = sent && valueOf(sent, 'id');
  const sentId = typeof id === 'string' ? id.slice(0, 100) : null;
  let queued;
  try {
    queued = checked(outboxItemInput, sent);
    return { sentId, queued, action: rulebook.check(queued, author) };
  } catch (error) {
    if (error instanceof Refusal) return { sentId, queued, action: error };
    throw error;
  }
}

export const refused = ({ sentId }: Item, refusal: Refusal): ItemResult => ({
  id: sentId,
  status: refusal.status,
  error: refusal.toJSON(),
});

/** How a request stands before the next of its items. */
export interface Batch {
  author: Author;
  now: string;
  appliedIds: Set<string>;
  latestItemAt: string;
  /** One small item, such as a copy of a long invoice, can change hundreds of rows. */
  rowsLeft: number;
}

/** One run of the rules over some of a batch's items, in order. */
export class Verdict {
  readonly results: ItemResult[];
  readonly deeds: Deed[] = [];
  readonly appliedIds = new Set<string>();
  readonly faults: unknown[] = [];
  rowsLeft: number;

  constructor(
    items: readonly Item[],
    private readonly rows: Overlay,
    private readonly batch: Readonly<Batch>,
  ) {
    this.rowsLeft = batch.rowsLeft;
    this.results = items.map(item => {
      const refusal = this.apply(item);
      return refusal
        ? refused(item, refusal)
        : { id: item.sentId, status: 200 };
    });
  }

  private apply({ queued, action }: Item): Refusal | undefined {
    const { id = '', updatedAt = '' } = queued ?? {};
    const { author, now, appliedIds } = this.batch;
    if (appliedIds.has(id) || this.appliedIds.has(id)) return undefined;
    if (action instanceof Refusal) return action;
    if (this.rowsLeft <= 0) {
      return new Refusal(
        429,
        'batch_full',
        'This request has changed as many rows as one can. Send the rest again.',
      );
    }
    const occasion = {
      id,
      actor: author,
      at: notAfter(now, updatedAt),
      arrivedAt: now,
      onServer: true,
    };
    try {
      const { changes, overruled } = rulebook.judge(
        action,
        this.rows,
        occasion,
      );
      this.rows.absorb(changes);
      this.rowsLeft -= changes.length;
      this.deeds.push({ changes, overruled, occasion });
      this.appliedIds.add(id);
      return undefined;
    } catch (error) {
      if (error instanceof Refusal) return error;
      // A 5xx would be retried for ever, and hold up everything queued behind it.
      this.faults.push(error);
      return new Refusal(
        422,
        'unprocessable',
        'The server could not apply this change.',
      );
    }
  }
}
