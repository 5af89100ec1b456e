import { alertNotice, type AlertNotice } from '@pilotlight/domain';
import { useQuery } from '@tanstack/react-query';
import { use, useEffect, useEffectEvent } from 'react';
import { alertsApi } from '../../../services/api/alerts.api';
import { Push } from '../../../services/push/PushGateway';
import { useOnline } from '../../../services/sync';
import { notifyError } from '../../../shared/components';

/** Keeps this device registered for as long as the person is signed in. */
export function usePushedAlerts(onAlert: (alert: AlertNotice) => void) {
  const gateway = use(Push);
  const online = useOnline();
  const { data } = useQuery({
    queryKey: ['pushToken'],
    queryFn: alertsApi.pushToken,
    enabled: !!gateway && online,
    staleTime: Infinity,
    retry: true,
  });
  const token = data?.token;

  const receive = useEffectEvent((pushed: unknown) => {
    const { data: alert } = alertNotice.safeParse(pushed);
    if (alert) onAlert(alert);
  });

  useEffect(() => {
    if (!gateway || !token) return;
    const stopListening = gateway.onAlert(alert => receive(alert));
    gateway.register(token).catch(notifyError);
    return () => {
      stopListening();
      // The token dies with the sign-in, so a failure here leaves nothing behind.
      gateway.unregister().catch(() => {});
    };
  }, [gateway, token]);
}
