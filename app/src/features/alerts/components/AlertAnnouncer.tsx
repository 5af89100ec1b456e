import type { AlertNotice } from '@pilotlight/domain';
import { useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo } from 'react-native';
import { notify, notifyError } from '../../../shared/components';
import { useAlerts } from '../hooks/useAlerts';
import { useViewAlerts } from '../hooks/useOpenAlert';
import { usePushedAlerts } from '../hooks/usePushedAlerts';
import { mostAnnounced, notYetShown } from '../notYetShown';
import { urgentAlerts } from '../urgentAlerts';

/** Shows each alert once, on whatever screen is open, whether push or sync brought it first. */
export default function AlertAnnouncer() {
  const alerts = useAlerts();
  const view = useViewAlerts();

  async function announce(arrived: AlertNotice[]) {
    const fresh = await notYetShown(arrived);
    const [newest, ...others] = fresh;
    if (!newest) return;
    const urgent = fresh.filter(alert => alert.urgent);
    if (urgent[0]) {
      AccessibilityInfo.announceForAccessibility(urgent[0].title);
      return urgentAlerts.set([...urgent, ...urgentAlerts.get()]);
    }
    notify(others.length > 0 ? `${fresh.length} new alerts` : newest.title, {
      label: 'View',
      onPress: () => view(fresh),
    });
  }

  usePushedAlerts(alert => announce([alert]).catch(notifyError));
  const announceSynced = useEffectEvent(announce);
  useEffect(() => {
    announceSynced(
      alerts.slice(0, mostAnnounced).filter(alert => alert.unread),
    ).catch(notifyError);
  }, [alerts]);

  const shown = urgentAlerts.useValue();
  useEffect(() => {
    const unread = shown.filter(
      ({ id }) => !alerts.some(alert => alert.id === id && !alert.unread),
    );
    if (unread.length < shown.length) urgentAlerts.set(unread);
  }, [alerts, shown]);
  // The next person to sign in must not see them.
  useEffect(() => () => urgentAlerts.set([]), []);
  return null;
}
