import { CustomerDirectory, type Person } from '@pilotlight/domain';
import { useEffect, useMemo } from 'react';
import { usePerson } from '../../../services/session';
import { useIsLoaded, useRows } from '../../../services/sync';

/** One for all screens. Held weakly, so that it goes when its person signs out. */
const directories = new WeakMap<Person, CustomerDirectory>();

const customersPerSlice = 500;

function directoryOf(person: Person) {
  const directory = directories.get(person) ?? new CustomerDirectory();
  directories.set(person, directory);
  return directory;
}

/** The directory, in a wrapper that is new whenever what it holds has changed. */
export function useDirectory({ namesOnly = false } = {}) {
  const person = usePerson();
  const current = useRows(
    rows => {
      const directory = directoryOf(person);
      if (namesOnly) directory.followNames(rows);
      else directory.follow(rows);
      return { directory, edition: directory.edition };
    },
    [person, namesOnly],
  );

  // In slices between frames, so that neither opening the list nor the first keystroke waits for it.
  useEffect(() => {
    if (namesOnly) return;
    let timer = setTimeout(function prepare() {
      if (!current.directory.prepare(customersPerSlice))
        timer = setTimeout(prepare, 0);
    }, 0);
    return () => clearTimeout(timer);
  }, [current, namesOnly]);

  return current;
}

/** Nobody reads further than this, and a search that may stop here is several times quicker. */
const mostFound = 500;

export function useCustomerSearch(query: string, wantsAll = false) {
  // Just after opening, the list shows without waiting for all that a search would need.
  const current = useDirectory({ namesOnly: !useIsLoaded() && !query.trim() });
  const most = wantsAll ? Infinity : mostFound;
  const found = useMemo(
    () => current.directory.search(query, most),
    [current, query, most],
  );
  return { found, isAll: found.length < most };
}
