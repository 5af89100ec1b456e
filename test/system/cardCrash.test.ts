import { Document } from '@pilotlight/domain';
import { commandLine, movedTo } from '../support/command';
import { cardCharge } from '../support/customerLink';
import { eventually } from '../support/eventually';
import { pdfPagesOf } from '../support/pdf';
import { signUpShop } from '../support/shop';
import { connectStandIns, standInsForThisFile } from '../support/standIns';

const pilotlight = commandLine();
const standIns = standInsForThisFile();

test('a server killed in mid-charge settles it by itself, once, and gives the receipt', async () => {
  const env = {
    ...(await pilotlight.database()),
    ALLOW_PRIVATE_GATEWAYS: 'true',
  };
  const doomed = await pilotlight.serve(env);
  const shop = await signUpShop(doomed);
  await connectStandIns(shop, standIns, ['cardProcessor']);
  const { id } = await shop.bill({ status: 'Open' });
  const attempt = cardCharge(id, 15_400, standIns.cards.tokenFor());

  const release = standIns.cards.hold();
  const cutOff = shop.owner
    .post('/payments/card', attempt)
    .catch(() => 'no answer');
  await eventually(() => expect(standIns.cards.received).toHaveLength(1));
  await doomed.stop('SIGKILL');
  release();
  expect(await cutOff).toBe('no answer');

  const owner = movedTo(await pilotlight.serve(env), shop.owner);
  await eventually(async () =>
    expect((await owner.rows()).find(Document, id)).toMatchObject({
      status: 'Paid',
      paidCents: 15_400,
    }),
  );
  expect((await owner.post('/payments/card', attempt)).body).toEqual({
    status: 'succeeded',
  });
  expect(standIns.cards.received).toHaveLength(1);
  expect((await pdfPagesOf(owner, id))[0]).toContain('PAID IN FULL $154.00');
});
