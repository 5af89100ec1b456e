import { WarrantyClaim } from '@pilotlight/domain';
import * as z from 'zod';
import { route } from '../http/route';
import { recordLimit, sendOlderRecords } from '../sync';

export const listOlderClaims = route({
  method: 'get',
  path: '/warranty-claims/older',
  summary:
    'List the paid or denied warranty claims that have left the working set',
  access: 'seeAllInvoices',
  query: z.object({ status: z.enum(['Paid', 'Denied']), limit: recordLimit }),
  handle: call =>
    sendOlderRecords(call, {
      entity: WarrantyClaim,
      clauses: 'where seq = 0 and status = $1 order by closed_at desc',
      values: [call.query.status],
      limit: call.query.limit,
    }),
});
