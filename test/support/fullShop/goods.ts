import { seesParts } from '@pilotlight/domain';
import type { FullShop } from '.';
import { claimed, decided, moved, partLine, sold, stocked } from '../stock';

export async function fillGoods({
  shop,
  owner,
  tech,
  colleague,
  ownJob,
  othersJob,
  plants,
}: FullShop) {
  const cost = (what: string) => plants.cents(what, 'manageParts');
  const words = (what: string) => plants.words(what, 'seeAllInvoices');
  const pump = stocked(5, {
    sku: 'DP-347',
    lastCostCents: cost('a part’s opening cost'),
  });
  const partId = pump.payload.id;
  await owner.save(
    pump,
    stocked(1, {
      sku: 'CMP-990',
      name: 'Compressor',
      priceCents: plants.cents('a part’s price', seesParts),
    }),
    moved('receive', partId, 2, { costCents: cost('a received part’s cost') }),
  );

  const covered = await shop.bill({ jobId: ownJob.id });
  await tech.save(
    moved('use', partId, 1, { jobId: ownJob.id, documentId: covered.id }),
  );
  await colleague.save(moved('use', partId, 1, { jobId: othersJob.id }));
  const claim = claimed(covered, {
    provider: words('a warranty provider'),
    claimNo: words('a claim number'),
  });
  const unitCents = plants.cents('claimed labor', 'seeAllInvoices');
  const othersClaim = claimed(
    await shop.bill({ jobId: othersJob.id }, [
      { category: 'labor', unitCents },
    ]),
  );
  await owner.save(othersClaim, decided(othersClaim.payload.id, 'Paid'));
  const walkIn = await shop.bill({}, [partLine(partId)]);
  await owner.save(
    claim,
    decided(claim.payload.id, 'Paid', {
      paidCents: 9000,
      denialAction: 'writeOff',
      denialReason: words('why a claim was paid short'),
    }),
    sold(walkIn.id),
  );
}
