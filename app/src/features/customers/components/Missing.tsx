import { useHasDirectory } from '../../../services/sync';
import { EmptyState, Screen, Skeleton } from '../../../shared/components';

/** Stands in for a customer or an appliance that this device does not hold. */
export function Missing({ title }: { title: 'Customer' | 'Appliance' }) {
  const hasDirectory = useHasDirectory();
  return (
    <Screen title={title}>
      {hasDirectory ? (
        <EmptyState
          icon="search-outline"
          tone="neutral"
          title={`This ${title.toLowerCase()} is not here`}
          message="The record was deleted, or is not on one of your jobs."
        />
      ) : (
        <Skeleton />
      )}
    </Screen>
  );
}
