import { randomUUID } from 'node:crypto';
import { addLead, noteFailure, settleDuplicate } from '@pilotlight/domain';
import type { FullShop } from '.';
import { onBehalfOf } from '../../../server/src/store';

export async function fillFrontDesk(full: FullShop) {
  const { server, standIns, shop, owner, line, ownJob, othersJob, plants } =
    full;
  await owner.save(
    settleDuplicate.with({
      id: randomUUID(),
      duplicateId: othersJob.ids.customerId,
      existingId: ownJob.ids.customerId,
      same: false,
    }),
    addLead.with({
      id: randomUUID(),
      fromPhone: '+16145550188',
      problem: plants.words('a lead', 'answerLeads'),
    }),
  );
  await line.text(
    '+16145550177',
    plants.words('a customer’s text', 'answerLeads'),
  );

  for (const { settings } of [standIns.mail, standIns.texts, standIns.cards])
    plants.note('a connection’s secret', () => false, settings.secret);

  // Through the API, a delivery is given up only after an hour of retries.
  await server.services.writer.change(onBehalfOf(shop.id), change =>
    noteFailure(change, {
      id: change.idFor('failure'),
      service: 'mail',
      summary: plants.words('a failed delivery', 'manageShop'),
      problem: 'The mail server refused the message.',
      task: 'mail-alert',
      data: {},
    }),
  );
}
