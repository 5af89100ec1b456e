import { countOf } from '@pilotlight/domain';
import { session } from '../../../services/session';
import { useOnline, useOutbox } from '../../../services/sync';
import { confirm } from '../../../shared/components';
import { useWaitingPhotos } from '../../photos';

/** Signs out, after a warning if that would strand work or the person. */
export function useSignOut() {
  const unsent = Math.max(useOutbox().length, useWaitingPhotos().length);
  const online = useOnline();

  const warnings = [
    unsent > 0 &&
      `${countOf(unsent, 'change has', 'changes have')} not reached the shop. Unsent work stays on this device, and is sent when you next sign in here.`,
    !online && 'You will need signal to sign in again.',
  ].filter(Boolean);

  return async () => {
    const sure =
      warnings.length === 0 ||
      (await confirm({
        title:
          unsent > 0
            ? 'Sign out with unsent work?'
            : 'Sign out with no signal?',
        message: warnings.join(' '),
        confirmLabel: 'Sign out anyway',
        tone: 'warning',
        icon: 'cloud-offline-outline',
      }));
    if (sure) await session.signOut();
  };
}
