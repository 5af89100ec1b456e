import { Document } from '@pilotlight/domain';
import { succeeded } from './account';
import { visit } from './customerLink';
import { pagesOf } from './pdf';
import { signUpShop } from './shop';
import { connectStandIns } from './standIns';

/** Gives a way to open a connected shop with one draft invoice in it. */
export const draftsOn =
  (server, standIns) =>
  async ({
    settings = {},
    name = undefined,
    values = {},
    lines = undefined,
  } = {}) => {
    const shop = await signUpShop(server, settings);
    const { owner } = shop;
    await connectStandIns(shop, standIns);
    const job = await shop.book({}, { name });
    const { id } = await shop.bill({ jobId: job.id, ...values }, lines);
    const send = (channel: string, body = {}) =>
      owner.post(`/documents/${id}/send`, { channel, ...body });
    return {
      shop,
      owner,
      job,
      id,
      send,
      stored: async () => (await owner.rows()).find(Document, id),
      /** Emails it, and gives all that the customer can then read. */
      async copies() {
        const { paymentLinkUrl } = succeeded(
          await send('email', { to: 'pat@example.com' }),
        );
        const mail = standIns.mail.received.at(-1);
        return {
          mail,
          page: await visit(paymentLinkUrl),
          pdf: (await pagesOf(mail.attachments[0].content)).join(' '),
        };
      },
    };
  };
