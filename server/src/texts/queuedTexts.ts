import { changesOf, Conversation, TextMessage } from '@pilotlight/domain';
import { selectRows } from '../db/tables';
import { defineTask } from '../db/tasks';
import { asShop } from '../db/transaction';
import type { Written } from '../feature';
import { isWorthRetrying, problemOf } from '../gateways';
import type { Services } from '../services';
import { onBehalfOf } from '../store';
import { handToPhoneLine } from './sendText';

interface QueuedText {
  shopId: string;
  id: string;
}

const finish = (
  { shopId, id }: QueuedText,
  { writer }: Services,
  problem: string | null,
) =>
  writer.change(onBehalfOf(shopId), change => {
    if (change.find(TextMessage, id))
      change.patch(TextMessage, id, {
        status: problem ? 'failed' : 'sent',
        problem,
      });
  });

const load = ({ shopId, id }: QueuedText, { database }: Services) =>
  asShop(database, shopId, async sql => {
    const [text] = await selectRows(
      sql,
      TextMessage,
      `where id = $1 and status = 'queued'`,
      [id],
    );
    if (!text) return undefined;
    const [conversation] = await selectRows(
      sql,
      Conversation,
      'where id = $1',
      [text.conversationId],
    );
    return conversation && { id, to: conversation.phone, body: text.body };
  });

export const sendQueuedText = defineTask<QueuedText, Services>({
  name: 'send-queued-text',
  // A text that is minutes late is stale, so it is soon handed back to a person.
  retryLimit: 3,
  retryDelaySeconds: 3,
  onGiveUp: (queued, services, error) =>
    finish(queued, services, problemOf(error)),
  async run(queued, services) {
    const text = await load(queued, services);
    if (!text) return;
    try {
      await handToPhoneLine(services, queued.shopId, text);
    } catch (error) {
      if (isWorthRetrying(error)) throw error;
      return finish(queued, services, problemOf(error));
    }
    await finish(queued, services, null);
  },
});

export async function queueTexts({ sql, shopId, changes, services }: Written) {
  for (const { before, after } of changesOf(TextMessage, changes)) {
    if (after?.status === 'queued' && before?.status !== 'queued')
      await services.tasks.queue(sql, sendQueuedText, { shopId, id: after.id });
  }
}
