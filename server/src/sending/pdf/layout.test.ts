import { randomBytes } from 'node:crypto';
import { Document, documentContent } from '@pilotlight/domain';
import { pagesOf } from '../../../../test/support/pdf';
import { ShopInMemory } from '../../../../test/support/shopInMemory';
import { drawPdf } from './layout';

test('a long invoice lets other work run as it is drawn, and keeps all of an endless word', async () => {
  const shop = new ShopInMemory();
  const note = randomBytes(500).toString('hex');
  const lines = Array(200).fill({ category: 'labor', unitCents: 100 });
  const invoice = shop.rows.find(Document, shop.bill({ note }, lines).id);
  let turns = 0;
  const otherWork = setInterval(() => turns++, 0);

  const pdf = await drawPdf(documentContent(shop.rows, invoice));

  clearInterval(otherWork);
  expect(turns).toBeGreaterThan(10);
  expect((await pagesOf(pdf))[0].replaceAll(' ', '')).toContain(note);
});
