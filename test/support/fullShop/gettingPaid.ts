import type { FullShop } from '.';
import { succeeded } from '../account';
import { cardCharge, linkOf } from '../customerLink';
import { testCards } from '../standIns';

export async function fillGettingPaid({
  shop,
  owner,
  tech,
  standIns,
  ownInvoice,
  othersJob,
  plants,
}: FullShop) {
  const unitCents = plants.cents(
    'a card payment on another’s job',
    'seeAllInvoices',
  );
  const { id } = await shop.bill({ jobId: othersJob.id }, [
    { category: 'labor', unitCents },
  ]);
  await linkOf(owner, id);
  await linkOf(tech, ownInvoice.id);
  for (const card of [testCards.declined, testCards.approved]) {
    succeeded(
      await owner.post(
        '/payments/card',
        cardCharge(id, unitCents, standIns.cards.tokenFor(card)),
      ),
    );
  }
}
