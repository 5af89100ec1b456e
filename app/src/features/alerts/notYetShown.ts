import type { AlertNotice } from '@pilotlight/domain';
import { drafts } from '../../services/storage';
import { inTurn } from '../../services/sync/inTurn';

const storageKey = 'shownAlerts';

/** Only the newest alerts are ever announced, so older ones need not be remembered. */
export const mostAnnounced = 100;

const takeTurn = inTurn();

/** Gives those of these alerts that this device has not shown, and counts them as shown from now on. */
export const notYetShown = (alerts: readonly AlertNotice[]) =>
  takeTurn(async () => {
    const shown = (await drafts.read<string[]>(storageKey)) ?? [];
    const fresh = alerts.filter(({ id }) => !shown.includes(id));
    if (fresh.length > 0)
      await drafts.write(
        storageKey,
        [...fresh.map(({ id }) => id), ...shown].slice(0, 2 * mostAnnounced),
      );
    return fresh;
  });
