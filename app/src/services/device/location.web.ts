import { locateWith, type PositionOutcome } from './location.shared';
import { failed } from './outcomes';

export async function currentPosition(): Promise<PositionOutcome> {
  return isSecureContext
    ? locateWith(navigator.geolocation)
    : failed('Browsers share your position only with an https:// address.');
}
