import { randomUUID } from 'node:crypto';
import { Document, Payment, recordPayment } from '@pilotlight/domain';
import { queued, type Account } from './account';
import { signUpShop } from './shop';

export const cash = (documentId: string, amountCents: number) =>
  queued(
    recordPayment.with({
      id: randomUUID(),
      documentId,
      method: 'cash',
      amountCents,
    }),
  );

/** A shop with one invoice, large enough to take any number of small payments. */
export async function shopWithInvoice(server: { url: string }) {
  const shop = await signUpShop(server);
  const job = await shop.book();
  const invoice = await shop.bill({ jobId: job.id }, [
    {
      category: 'labor',
      description: 'Service a laundromat',
      unitCents: 5_000_000,
    },
  ]);
  return { shop, owner: shop.owner, job, invoiceId: invoice.id };
}

export async function ledgerOf(owner: Account, invoiceId: string) {
  const rows = await owner.rows();
  return {
    paidCents: rows.find(Document, invoiceId)?.paidCents,
    paymentIds: new Set(Array.from(rows.all(Payment), payment => payment.id)),
  };
}
