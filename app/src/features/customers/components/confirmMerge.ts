import { settleDuplicate, type Customer } from '@pilotlight/domain';
import { newId, save } from '../../../services/sync';
import { confirm, notify } from '../../../shared/components';

export const answerIsSame = (
  customer: Customer,
  existing: Customer,
  same: boolean,
) =>
  save(
    settleDuplicate.with({
      id: newId(),
      duplicateId: customer.id,
      existingId: existing.id,
      same,
    }),
  );

export async function confirmMerge(customer: Customer, kept: Customer) {
  const sure = await confirm({
    title: `Merge into ${kept.name}?`,
    message:
      'The two become one customer, with the numbers, addresses, appliances, jobs and invoices of both. This cannot be undone.',
    confirmLabel: 'Merge',
    icon: 'git-merge-outline',
  });
  if (!sure) return;
  await answerIsSame(customer, kept, true);
  notify(`Merged into ${kept.name}`);
}
