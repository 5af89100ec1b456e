import { groupedBy, sortedBy, WarrantyClaim } from '@pilotlight/domain';
import { useRows } from '../../../services/sync';
import { ChoiceChips } from '../../../shared/components';

const mostOffered = 5;

/** One tap for a provider, which also keeps its name spelled one way. */
export function UsualProviders(choice: {
  value: string;
  onChange: (provider: string) => void;
}) {
  const options = useRows(rows => {
    const named = groupedBy(
      rows.all(WarrantyClaim).filter(claim => claim.provider),
      claim => claim.provider,
    );
    return sortedBy(Array.from(named), ([, claims]) => -claims.length)
      .slice(0, mostOffered)
      .map(([provider]) => ({ value: provider, label: provider }));
  }, []);
  return (
    options.length > 0 && (
      <ChoiceChips label="Usual providers" options={options} {...choice} />
    )
  );
}
