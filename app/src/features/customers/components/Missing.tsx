import { EmptyState, Screen } from '../../../shared/components';

/** Stands in for a customer or an appliance that this device does not hold. */
export function Missing({ title }: { title: 'Customer' | 'Appliance' }) {
  return (
    <Screen title={title}>
      <EmptyState
        icon="search-outline"
        tone="neutral"
        title={`This ${title.toLowerCase()} could not be found`}
        message="The record was deleted, or is not on one of your jobs."
      />
    </Screen>
  );
}
