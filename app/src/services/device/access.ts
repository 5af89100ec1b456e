import { AppState, Platform } from 'react-native';
import {
  PERMISSIONS,
  RESULTS,
  checkMultiple,
  requestMultiple,
  type Permission,
} from 'react-native-permissions';
import type { Access, Sensor } from './access.types';
import { denied } from './outcomes';

const { IOS, ANDROID } = PERMISSIONS;

const permissions: Record<Sensor, Permission[]> =
  Platform.OS === 'ios'
    ? { camera: [IOS.CAMERA], location: [IOS.LOCATION_WHEN_IN_USE] }
    : {
        camera: [ANDROID.CAMERA],
        // Android 12 ignores a request for the precise location alone.
        location: [
          ANDROID.ACCESS_FINE_LOCATION,
          ANDROID.ACCESS_COARSE_LOCATION,
        ],
      };

export const refusals = {
  camera: denied(
    'Camera access is off. Turn it on for Pilotlight in Settings.',
  ),
  location: denied(
    'Location access is off. Turn it on for Pilotlight in Settings.',
  ),
};

// Android's check cannot tell "refused" from "never asked".
const refused = new Set<Sensor>();
const watchers = new Set<() => void>();

/** Never prompts. */
export async function checkAccess(sensor: Sensor): Promise<Access> {
  const results = Object.values(await checkMultiple(permissions[sensor]));
  if (results.includes(RESULTS.GRANTED)) return { status: 'granted' };
  const mayAsk = results.includes(RESULTS.DENIED) && !refused.has(sensor);
  return mayAsk ? { status: 'unasked' } : refusals[sensor];
}

/** Prompts if the system allows it. Browsers prompt on first use instead. */
export async function requestAccess(sensor: Sensor): Promise<Access> {
  const results = Object.values(await requestMultiple(permissions[sensor]));
  const granted = results.includes(RESULTS.GRANTED);
  if (granted) refused.delete(sensor);
  else refused.add(sensor);
  watchers.forEach(recheck => recheck());
  return granted ? { status: 'granted' } : refusals[sensor];
}

/** Reports now, after each prompt, and on coming back from Settings. */
export function watchAccess(sensor: Sensor, report: (access: Access) => void) {
  const recheck = () => checkAccess(sensor).then(report);
  const foreground = AppState.addEventListener('change', recheck);
  watchers.add(recheck);
  void recheck();
  return () => {
    foreground.remove();
    watchers.delete(recheck);
  };
}
