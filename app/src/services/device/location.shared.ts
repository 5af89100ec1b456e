import { refusals } from './access';
import { failed, type Denied, type Failed } from './outcomes';

export type PositionOutcome =
  | { status: 'found'; lat: number; lng: number; accuracyMeters: number }
  | Denied
  | Failed;

const options = {
  enableHighAccuracy: true,
  timeout: 15_000,
  maximumAge: 30_000,
};

/** The part of the W3C Geolocation API that phones and browsers share. */
interface Locator {
  getCurrentPosition(
    onFound: (position: {
      coords: { latitude: number; longitude: number; accuracy: number };
    }) => void,
    onError: (error: { code: number }) => void,
    settings: typeof options,
  ): void;
}

const permissionDenied = 1;
const notFound = failed(
  'Could not find your position. Check that location is on, or step outside, and try again.',
);

export const locateWith = (locator: Locator) =>
  new Promise<PositionOutcome>(resolve =>
    locator.getCurrentPosition(
      ({ coords }) =>
        resolve({
          status: 'found',
          lat: coords.latitude,
          lng: coords.longitude,
          accuracyMeters: coords.accuracy,
        }),
      ({ code }) =>
        resolve(code === permissionDenied ? refusals.location : notFound),
      options,
    ),
  );
