import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import type { ServiceName, SignedIn } from '@pilotlight/domain';
import express from 'express';
import { CardProcessor } from './cardProcessor';
import { FileStore } from './fileStore';
import { MailServer } from './mailServer';
import { controlPage } from './page';
import { PhoneLine, type ShopLine } from './phoneLine';
import { PushRelay } from './pushRelay';
import { SignedService } from './signedService';

export { testCards } from './cardProcessor';
export type { ShopLine };

export type StandIns = Awaited<ReturnType<typeof startStandIns>>;

/** Starts a stand-in for every outside service, on loopback. Their page is at `url`. */
export async function startStandIns({ port = 0 } = {}) {
  const app = express();
  const server = app.listen(port, '127.0.0.1');
  await once(server, 'listening');
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

  const texts = new PhoneLine(`${url}/texts`);
  const cards = new CardProcessor(`${url}/cards`);
  const accounting = new SignedService(`${url}/accounting`);
  const files = new FileStore(`${url}/files`);
  const push = new PushRelay(`${url}/push`);
  const mail = await new MailServer().start();
  const byService = {
    mail,
    phoneLine: texts,
    cardProcessor: cards,
    accounting,
    fileStore: files,
    push,
  };
  let line: ShopLine | undefined;

  for (const service of [texts, cards, accounting, files, push])
    app.use(new URL(service.url).pathname, service.router);
  app.use(
    controlPage({
      standIns: {
        Texts: texts,
        Mail: mail,
        Cards: cards,
        Accounting: accounting,
        Files: files,
        Push: push,
      },
      mail,
      push,
      line: () => line,
    }),
  );

  return {
    url,
    mail,
    texts,
    cards,
    accounting,
    files,
    push,

    /** Enters the stand-ins in an owner's settings, through the API. The page then calls and texts that shop. */
    async connect(
      serverUrl: string,
      owner: SignedIn,
      services = Object.keys(byService) as ServiceName[],
    ) {
      for (const service of services) {
        const reply = await fetch(`${serverUrl}/connections/${service}`, {
          method: 'PUT',
          headers: {
            authorization: `Bearer ${owner.accessToken}`,
            'content-type': 'application/json',
          },
          body: JSON.stringify(byService[service].settings),
        });
        const text = await reply.text();
        if (!reply.ok) throw new Error(`Could not connect ${service}: ${text}`);
      }
      line = texts.lineTo(`${serverUrl}/hooks/phone/${owner.user.shopId}`);
      return line;
    },

    reset() {
      for (const standIn of Object.values(byService)) standIn.reset();
    },

    async close() {
      const closed = once(server.close(), 'close');
      server.closeAllConnections();
      await Promise.all([closed, mail.close()]);
    },
  };
}
