import type { AlertNotice } from '@pilotlight/domain';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { notify, notifyError } from '../../../shared/components';
import { useAlerts } from '../hooks/useAlerts';
import { useOpenAlert } from '../hooks/useOpenAlert';
import { usePushedAlerts } from '../hooks/usePushedAlerts';
import { mostAnnounced, notYetShown } from '../notYetShown';
import { UrgentBanner } from './UrgentBanner';

/** Shows each alert once, on whatever screen is open, whether push or sync brought it first. */
export default function AlertAnnouncer() {
  const navigation = useNavigation();
  const alerts = useAlerts();
  const open = useOpenAlert();
  const [urgent, setUrgent] = useState<AlertNotice[]>([]);

  const view = ([only, ...others]: AlertNotice[]) =>
    only && others.length === 0 ? open(only) : navigation.navigate('Alerts');

  async function announce(arrived: AlertNotice[]) {
    const fresh = await notYetShown(arrived);
    const [newest, ...others] = fresh;
    if (!newest) return;
    if (fresh.some(alert => alert.urgent))
      return setUrgent(earlier => [
        ...fresh.filter(alert => alert.urgent),
        ...earlier,
      ]);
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

  const waiting = urgent.filter(
    ({ id }) => !alerts.some(alert => alert.id === id && !alert.unread),
  );
  if (!waiting[0]) return null;
  return (
    <UrgentBanner
      alert={waiting[0]}
      others={waiting.length - 1}
      onClose={() => setUrgent([])}
      onOpen={() => {
        setUrgent([]);
        return view(waiting);
      }}
    />
  );
}
