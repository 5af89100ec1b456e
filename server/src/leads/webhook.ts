import {
  checked,
  conversationWith,
  dialableNumber,
  field,
  phoneEvent,
  Refusal,
  takePhoneEvent,
  type KnownOfCaller,
} from '@pilotlight/domain';
import * as z from 'zod';
import { asServer } from '../db/transaction';
import { gatewaysOf, parseJson } from '../gateways';
import { publicRoute } from '../http/route';
import type { Services } from '../services';
import { onBehalfOf } from '../store';
import { forgetOptOut, whoOptedOut } from '../texts';

async function lookUpCaller(
  services: Services,
  shopId: string,
  phone: string,
): Promise<KnownOfCaller> {
  // Row security would keep the planner from using the index on phones.
  const { rows } = await asServer(services.database, sql =>
    sql.query<{ id: string }>(
      'select id from customers where shop_id = $1 and phones @> array[$2] and not erased',
      [shopId, phone],
    ),
  );
  return {
    customerIds: rows.map(({ id }) => id),
    optedOutBy: await whoOptedOut(services, shopId, phone),
  };
}

export const receivePhoneEvent = publicRoute({
  method: 'post',
  path: '/hooks/phone/:shopId',
  summary: 'Take a missed call or a text, signed by the shop’s phone line',
  params: z.object({ shopId: field.id }),
  bytes: 64 * 1024,
  async handle({ params: { shopId }, request, services }) {
    const body: Buffer = request.body ?? Buffer.alloc(0);
    const { texts } = await gatewaysOf(services, shopId, { evenIfOff: true });
    if (!texts?.signed(request.headers, body))
      throw new Refusal(
        401,
        'bad_signature',
        'The signature is wrong or too old, or the shop has no phone line.',
      );

    const event = checked(phoneEvent, parseJson(body.toString()));
    const from = dialableNumber(event.from);
    // A withheld number or a short code can be neither called back nor texted.
    if (!from) return { status: 'ignored' };

    const known = await lookUpCaller(services, shopId, from);
    await services.writer.change(
      onBehalfOf(shopId),
      change => {
        takePhoneEvent(change, { ...event, from }, known);
        return {
          resumed:
            known.optedOutBy &&
            conversationWith(change, from)?.optedOutBy === null,
        };
      },
      async (sql, { resumed }) =>
        resumed && forgetOptOut(sql, services, shopId, from),
    );
    return { status: 'accepted' };
  },
});
