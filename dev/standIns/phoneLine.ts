import { randomUUID } from 'node:crypto';
import { sign, SignedService } from './signedService';

interface Details {
  id?: string;
  at?: string;
}

export type ShopLine = ReturnType<PhoneLine['lineTo']>;

export class PhoneLine extends SignedService {
  /** What customers can do to the shop whose webhook this is. */
  lineTo(webhookUrl: string) {
    const report = async (event: object) => {
      const body = JSON.stringify({
        id: randomUUID(),
        at: new Date().toISOString(),
        ...event,
      });
      const reply = await fetch(webhookUrl, {
        method: 'POST',
        headers: {
          'content-type': 'application/json',
          ...sign(this.secret, body),
        },
        body,
      });
      const text = await reply.text();
      if (!reply.ok) throw new Error(`${reply.status} ${text}`);
    };
    return {
      webhookUrl,
      missCall: (from: string, details?: Details) =>
        report({ type: 'call.missed', from, ...details }),
      text: (from: string, body: string, details?: Details) =>
        report({ type: 'text.received', from, body, ...details }),
    };
  }

  /** Name the shop when an earlier one may still be sending in the background. */
  sentTo(phone: string, byShopId?: string): string[] {
    return this.received
      .filter(
        ({ to, shopId }) => to === phone && shopId === (byShopId ?? shopId),
      )
      .map(({ body }) => body);
  }
}
