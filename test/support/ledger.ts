import { Document, Payment } from '@pilotlight/domain';
import { queued, type Account } from './account';
import { cash } from './books';
import { signUpShop } from './shop';

export const queuedCash = (documentId: string, amountCents: number) =>
  queued(cash(documentId, amountCents));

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
