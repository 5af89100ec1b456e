import { randomUUID } from 'node:crypto';
import {
  addAddress,
  addAppliance,
  addJobNote,
  addLead,
  addPhoto,
  answerByText,
  Document,
  editAddress,
  editAppliance,
  editCustomer,
  editDocument,
  editJob,
  invoiceIdFor,
  Lead,
  Payment,
} from '@pilotlight/domain';
import { queued, succeeded } from '../../../test/support/account';
import { cash } from '../../../test/support/books';
import { erase, handIn, markedCustomer } from '../../../test/support/erasing';
import { rowsHolding } from '../../../test/support/everyTable';
import { serverForThisFile } from '../../../test/support/server';
import { newDocument, newJob, signUpShop } from '../../../test/support/shop';

const server = serverForThisFile();

describe('erasing a customer', () => {
  test.each([
    ['before', -60_000],
    ['after', 60_000],
  ])(
    'is not undone by offline work dated %s it, whose money still counts',
    async (_when, offsetMs) => {
      const shop = await signUpShop(server);
      const { owner } = shop;
      const tech = await shop.hire('tech');
      const {
        mark,
        phone,
        lat,
        jobId,
        ids,
        customerId,
        addressId,
        applianceId,
        traces,
      } = await markedCustomer(shop, { techId: tech.id });
      await erase(shop, customerId);

      const late = (intents: any[]) =>
        intents.map(intent =>
          queued(intent, new Date(Date.now() + offsetMs).toISOString()),
        );
      const billAndCheck = () => {
        const { id, intents } = newDocument({ jobId, note: mark }, [
          { category: 'labor', description: mark, unitCents: 10_000 },
        ]);
        return late([
          ...intents,
          cash(id, 10_000, { method: 'check', checkNo: mark }),
        ]);
      };
      await owner.save(
        ...late([
          editCustomer.with({
            id: customerId,
            name: mark,
            phones: [phone],
            notes: mark,
          }),
          editAddress.with({ id: addressId, line: mark, lat, lng: -83 }),
          addAddress.with({ id: randomUUID(), customerId, line: mark }),
          editAppliance.with({ id: applianceId, serial: mark }),
          addAppliance.with({
            id: randomUUID(),
            customerId,
            addressId,
            type: 'Dryer',
            serial: mark,
          }),
          editJob.with({ id: jobId, problem: mark, notes: mark }),
          ...newJob({ ...ids, date: shop.today, problem: mark }).intents,
        ]),
      );
      await tech.save(...billAndCheck());
      const refused = await tech.send(
        ...late([
          addJobNote.with({ id: randomUUID(), jobId, text: mark }),
          addPhoto.with({ id: randomUUID(), jobId }),
        ]),
      );
      expect(refused.map(({ error }) => error.message)).toEqual([
        expect.stringMatching(/erased.*note/),
        expect.stringMatching(/erased.*photo/),
      ]);

      const handInId = await handIn(shop, tech, billAndCheck());
      expect(await rowsHolding(server, traces)).toEqual([]);
      succeeded(
        await owner.patch(`/hand-ins/${handInId}`, { status: 'accepted' }),
      );

      expect(await rowsHolding(server, traces)).toEqual([]);
      const rows = await owner.rows();
      expect(rows.all(Document).map(({ status }) => status)).toEqual([
        'Paid',
        'Paid',
      ]);
      expect(rows.all(Payment).map(({ amountCents }) => amountCents)).toEqual([
        10_000, 10_000,
      ]);
    },
  );

  test('refuses a lead or text that was queued for their number, but lets them come back', async () => {
    const shop = await signUpShop(server);
    const { mark, phone, customerId, traces } = await markedCustomer(shop);
    const stale = [
      addLead.with({ id: randomUUID(), fromPhone: phone, callerName: mark }),
      answerByText.with({ id: randomUUID(), to: phone, body: mark }),
    ].map(intent => queued(intent, new Date(Date.now() - 1000).toISOString()));
    await erase(shop, customerId);

    expect(
      (await shop.owner.send(...stale)).map(({ status }) => status),
    ).toEqual([409, 409]);
    expect(await rowsHolding(server, traces)).toEqual([]);
    await shop.owner.save(addLead.with({ id: randomUUID(), fromPhone: phone }));
    expect((await shop.owner.rows()).all(Lead)).toHaveLength(1);
  });

  test('takes nothing from handed-in work but their own details', async () => {
    const shop = await signUpShop(server);
    const tech = await shop.hire('tech');
    const [erased, bystander] = [
      await markedCustomer(shop, { techId: tech.id }),
      await markedCustomer(shop, { techId: tech.id }),
    ];
    // The invoice of an accepted estimate is made by no item of its own.
    const intents = [erased, bystander].flatMap(({ jobId, mark }) => {
      const estimate = newDocument({ jobId, kind: 'estimate' });
      const id = invoiceIdFor(estimate.id);
      return [
        ...estimate.intents,
        editDocument.with({ id: estimate.id, status: 'Accepted' }),
        editDocument.with({ id, note: mark }),
        cash(id, 15_400, { method: 'check', checkNo: mark }),
      ];
    });
    const handInId = await handIn(
      shop,
      tech,
      intents.map(intent => queued(intent)),
    );
    await erase(shop, erased.customerId);
    expect(await rowsHolding(server, erased.traces)).toEqual([]);

    succeeded(
      await shop.owner.patch(`/hand-ins/${handInId}`, { status: 'accepted' }),
    );
    const paid = (await shop.owner.rows()).where(Document, 'status', 'Paid');
    expect(paid.map(({ note }) => note).sort()).toEqual(['', bystander.mark]);
  });
});
