import Geolocation from 'react-native-geolocation-service';
import { requestAccess } from './access';
import { locateWith, type PositionOutcome } from './location.shared';

// On Android this library needs `playServicesLocationVersion` in build.gradle.
export async function currentPosition(): Promise<PositionOutcome> {
  const access = await requestAccess('location');
  return access.status === 'denied' ? access : locateWith(Geolocation);
}
