import { Part, partsMatching, sortedBy } from '@pilotlight/domain';
import { useMemo } from 'react';
import { useRows } from '../../../services/sync';

/** The parts that match what was typed, by name. */
export function useParts(query: string) {
  const parts = useRows(
    rows =>
      sortedBy(
        rows.all(Part),
        part => part.name.toLowerCase(),
        part => part.skuKey,
      ),
    [],
  );
  return useMemo(() => partsMatching(parts, query), [parts, query]);
}

export const searchWords = {
  label: 'Search parts',
  placeholder: 'Name or part number',
};
