import { setTimeout as delay } from 'node:timers/promises';
import type { Account } from '../support/account';
import { commandLine, movedTo } from '../support/command';
import { eventually } from '../support/eventually';
import { queuedCash, ledgerOf, shopWithInvoice } from '../support/ledger';

const CRASHES = Number(process.env.CRASHES ?? 3);
const BATCH_SIZES = [1, 1, 5, 20];
const pilotlight = commandLine();

/** Pays a cent at a time until the server is gone. Gives the batch that had no answer. */
async function payUntilCutOff(
  owner: Account,
  invoiceId: string,
  length: number,
  acknowledged: string[],
) {
  for (;;) {
    const items = Array.from({ length }, () => queuedCash(invoiceId, 1));
    const reply = await owner.post('/outbox', { items }).catch(() => null);
    if (!reply) return items;
    expect(reply.body.results.filter(result => result.error)).toEqual([]);
    acknowledged.push(...items.map(item => item.payload.id));
  }
}

test(
  `${CRASHES} kills under writes lose no acknowledged payment and double none`,
  async () => {
    const env = await pilotlight.database();
    let server = await pilotlight.serve(env);
    let { owner, invoiceId } = await shopWithInvoice(server);
    const acknowledged: string[] = [];

    for (let round = 0; round < CRASHES; round++) {
      const before = acknowledged.length;
      const devices = BATCH_SIZES.map(size =>
        payUntilCutOff(owner, invoiceId, size, acknowledged),
      );
      await eventually(() =>
        expect(acknowledged.length).toBeGreaterThan(before + 30),
      );
      // Moves the kill to another point of a write each time.
      await delay((round * 37) % 100);
      await server.stop('SIGKILL');
      const unanswered = (await Promise.all(devices)).flat();

      server = await pilotlight.serve(env);
      owner = movedTo(server, owner);
      await owner.refresh();
      const survived = await ledgerOf(owner, invoiceId);
      expect(acknowledged.filter(id => !survived.paymentIds.has(id))).toEqual(
        [],
      );
      expect(survived.paidCents).toBe(survived.paymentIds.size);

      await owner.save(...unanswered);
      acknowledged.push(...unanswered.map(item => item.payload.id));
    }

    const { paidCents, paymentIds } = await ledgerOf(owner, invoiceId);
    expect([paidCents, paymentIds.size]).toEqual([
      acknowledged.length,
      acknowledged.length,
    ]);
  },
  60_000 * (CRASHES + 1),
);
