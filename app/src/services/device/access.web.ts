import type { Access, Sensor } from './access.types';
import { denied } from './outcomes';

export const refusals = {
  camera: denied(
    'Camera access is off. Allow it for this site in your browser’s settings.',
  ),
  location: denied(
    'Location access is off. Allow it for this site in your browser’s settings.',
  ),
};

async function query(sensor: Sensor) {
  const name = sensor === 'location' ? 'geolocation' : sensor;
  // Over plain HTTP every sensor reads as denied, though nobody refused it.
  if (!isSecureContext) return undefined;
  // A browser rejects the names that it does not know.
  return navigator.permissions?.query({ name }).catch(() => undefined);
}

function toAccess(sensor: Sensor, state?: PermissionState): Access {
  if (state === 'denied') return refusals[sensor];
  return { status: state === 'granted' ? 'granted' : 'unasked' };
}

export async function checkAccess(sensor: Sensor): Promise<Access> {
  return toAccess(sensor, (await query(sensor))?.state);
}

export function watchAccess(sensor: Sensor, report: (access: Access) => void) {
  const watching = new AbortController();
  void query(sensor).then(status => {
    const update = () => report(toAccess(sensor, status?.state));
    status?.addEventListener('change', update, { signal: watching.signal });
    update();
  });
  return () => watching.abort();
}
