import { can } from '../access';
import { forbidden, invalid, type Change } from '../core';
import { Address, Appliance } from '../customers';
import { User } from '../people';
import { crewOf, isOnCrew } from './crew';
import { isFinished, Job } from './job';

/** Checks what a new or changed job refers to. */
export function checkJob(change: Change, job: Job, before?: Job) {
  const references = [
    ['addressId', Address],
    ['applianceId', Appliance],
    ['recallOfJobId', Job],
  ] as const;
  for (const [field, entity] of references) {
    if (job[field] === null || job[field] === before?.[field]) continue;
    const row = change.find<{ id: string; customerId: string }>(
      entity,
      job[field],
    );
    if (
      row
        ? row.customerId !== job.customerId || row.id === job.id
        : change.onServer
    ) {
      throw invalid(
        `That is not ${field === 'recallOfJobId' ? 'an earlier' : 'an'} ${entity.noun} of this customer.`,
        field,
      );
    }
  }

  for (const userId of crewOf(job)) {
    if (before && isOnCrew(before, userId)) continue;
    const user = change.get(User, userId);
    if (!user.active) {
      throw invalid(
        `${user.name} is deactivated and cannot take jobs.`,
        'techId',
      );
    }
    const opensInvoices =
      before && (isFinished(before) || before.billing !== 'none');
    if (
      opensInvoices &&
      userId === change.actor.id &&
      !can(change.actor, 'seeAllInvoices')
    ) {
      throw forbidden(
        'This job is already finished or billed. Ask the office to put you on it.',
      );
    }
  }
}
