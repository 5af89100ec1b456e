import { useEffect, useState } from 'react';
import { watchAccess } from './access';
import type { Sensor } from './access.types';

/** Why the camera or location cannot be used, or null if it may be tried. */
export function useDenial(sensor: Sensor): string | null {
  const [reason, setReason] = useState<string | null>(null);
  useEffect(
    () =>
      watchAccess(sensor, access =>
        setReason(access.status === 'denied' ? access.reason : null),
      ),
    [sensor],
  );
  return reason;
}
