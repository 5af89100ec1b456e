import { Customer, isSelfBooked, suggestedMatches } from '@pilotlight/domain';
import { Suspense } from 'react';
import { useCan } from '../../../services/session';
import { useRows } from '../../../services/sync';
import { Button, Notice } from '../../../shared/components';
import { useDirectory } from '../hooks/useDirectory';
import { answerIsSame, confirmMerge } from './confirmMerge';
import { LookalikeCard, mostLookalikesShown } from './LookalikeCard';

/** Asks staff whether someone who booked by themselves is a customer whom the shop already has. */
export function SameCustomerNotice({ customerId }: { customerId: string }) {
  const mayMerge = useCan('dispatch');
  const newcomer = useRows(
    rows =>
      isSelfBooked(rows, customerId)
        ? rows.find(Customer, customerId)
        : undefined,
    [customerId],
  );
  // Only a newcomer is worth opening the whole directory for.
  return mayMerge && newcomer ? (
    <Suspense>
      <Matches customer={newcomer} />
    </Suspense>
  ) : null;
}

function Matches({ customer }: { customer: Customer }) {
  const current = useDirectory();
  const matches = useRows(
    rows => suggestedMatches(rows, current.directory, customer),
    [current, customer],
  );
  if (matches.length === 0) return null;
  return (
    <Notice
      tone="warning"
      icon="people"
      title="Same as existing customer?"
      message="Merging puts this booking with their history, and cannot be undone."
    >
      {matches
        .slice(0, mostLookalikesShown)
        .map(({ customer: existing, shares }) => (
          <LookalikeCard key={existing.id} customer={existing} shares={shares}>
            <Button
              grow
              compact
              label="Merge"
              accessibilityLabel={`Merge into ${existing.name}`}
              onPress={() => confirmMerge(customer, existing)}
            />
            <Button
              grow
              compact
              variant="secondary"
              label="Not the same"
              accessibilityLabel={`Not the same as ${existing.name}`}
              onPress={() => answerIsSame(customer, existing, false)}
            />
          </LookalikeCard>
        ))}
    </Notice>
  );
}
