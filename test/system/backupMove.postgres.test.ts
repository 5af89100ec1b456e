import { join } from 'node:path';
import { commandLine, movedTo, worked } from '../support/command';
import { contentsOf } from '../support/contents';
import { addBusyShop, download, photograph } from '../support/busyShop';
import { queuedCash, ledgerOf, shopWithInvoice } from '../support/ledger';
import { picture } from '../support/pictures';

const pilotlight = commandLine();

test('a shop moves to PostgreSQL and back, and a phone that was offline throughout sends its queue', async () => {
  const embedded = await pilotlight.database({ embedded: true });
  const postgres = await pilotlight.database({ migrated: false });
  const embeddedAgain = await pilotlight.database({
    embedded: true,
    migrated: false,
  });

  async function move(
    from: Record<string, string>,
    to: Record<string, string>,
  ) {
    const file = join(from.DATA_DIR, 'shop.gz');
    expect(await pilotlight.run(from, 'backup', file)).toMatchObject(worked);
    expect(await pilotlight.run(to, 'restore', file)).toMatchObject(worked);
    expect(await contentsOf(to)).toEqual(await contentsOf(from));
  }

  const before = await pilotlight.serve(embedded);
  await addBusyShop(before);
  const { shop, owner } = await shopWithInvoice(before);
  const tech = await shop.hire('tech');
  const job = await shop.book(
    { techId: tech.id, problem: 'Says "E\\1", {then}\nstops 🔧' },
    { name: "Łucja O'Nguyễn", lat: 39.961175500000004, lng: -82.9987942 },
  );
  const invoice = await shop.bill({ jobId: job.id });
  const photo = await photograph(tech, job.id);
  const { cursor } = await tech.pull();
  const queue = [queuedCash(invoice.id, 5400), queuedCash(invoice.id, 10_000)];
  // The first got through, but its answer was lost with the signal.
  await tech.save(queue[0]);
  await before.stop();

  await move(embedded, postgres);

  const after = await pilotlight.serve(postgres);
  const phone = movedTo(after, tech);
  await phone.refresh();
  await phone.save(...queue);
  expect(await phone.pull(cursor)).toMatchObject({ reset: false });
  expect(await ledgerOf(movedTo(after, owner), invoice.id)).toMatchObject({
    paidCents: 15_400,
  });
  expect((await ledgerOf(phone, invoice.id)).paymentIds.size).toBe(0);
  expect(await download(phone, photo)).toEqual(picture());
  await after.stop();

  await move(postgres, embeddedAgain);
}, 300_000);
