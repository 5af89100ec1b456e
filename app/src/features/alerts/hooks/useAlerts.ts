import { Alert, hasReadAlert, sortedBy } from '@pilotlight/domain';
import { usePerson } from '../../../services/session';
import { useRows } from '../../../services/sync';

/** Newest first. */
export function useAlerts() {
  const { id } = usePerson();
  return useRows(
    rows =>
      sortedBy(rows.all(Alert), alert => alert.at)
        .reverse()
        .map(alert => ({ ...alert, unread: !hasReadAlert(alert, id) })),
    [id],
  );
}

export const useUnreadAlertCount = () =>
  useAlerts().filter(alert => alert.unread).length;
