import { useEffect } from 'react';
import { usePerson } from '../../services/session';
import { useIsLoaded } from '../../services/sync';
import { untilIdle } from '../../services/sync/idle';
import { loadSlidingSheet } from '../../shared/components/layout/Sheet';
import { mayOpen, screens } from './screens';
import { bookingScreen, isTabOf } from './tabs';

const everyDay = [bookingScreen, 'Job', 'Document', 'TakePayment'];

/** Loads the code of the busiest screens while nothing else is happening, so that no first tap waits for it. */
export function WarmUp() {
  const person = usePerson();
  const isLoaded = useIsLoaded();

  useEffect(() => {
    if (!isLoaded) return;
    const loaders = screens
      .filter(({ name }) => everyDay.includes(name) || isTabOf(person, name))
      .filter(({ name }) => mayOpen(person, name))
      .map(screen => screen.load);
    let isWanted = true;

    async function loadAll() {
      for (const load of [loadSlidingSheet, ...loaders]) {
        await untilIdle();
        if (!isWanted) return;
        await load();
      }
    }
    // What fails now is tried again, and reported, when someone opens it.
    loadAll().catch(() => {});
    return () => {
      isWanted = false;
    };
  }, [isLoaded, person]);

  return null;
}
