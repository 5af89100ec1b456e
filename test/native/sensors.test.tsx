import { act, renderHook, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import Geolocation from 'react-native-geolocation-service';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { requestMultiple } from 'react-native-permissions';
import { currentPosition } from '../../app/src/services/device/location';
import { pickPhotos, takePhoto } from '../../app/src/services/device/photos';
import { useDenial } from '../../app/src/services/device/useDenial';
import { answerPermissions, returnToForeground } from './support/phone';

beforeEach(() => answerPermissions('granted'));

describe('photos', () => {
  test('a photo is shrunk and handed over, leaving no copy in the cache', async () => {
    const shot = new File(Paths.cache, 'shot.jpg');
    shot.write(Uint8Array.of(1, 2, 3));
    launchCamera.mockResolvedValueOnce({ assets: [{ uri: shot.uri }] });

    const { photos } = await takePhoto();

    expect(launchCamera).toHaveBeenCalledWith(
      expect.objectContaining({ maxWidth: 1600, maxHeight: 1600 }),
    );
    expect([...new Uint8Array(photos[0])]).toEqual([1, 2, 3]);
    expect(shot.exists).toBe(false);
  });

  test('a refused camera stays shut and says why, and the library still opens', async () => {
    answerPermissions('blocked');
    expect(await takePhoto()).toEqual({
      status: 'denied',
      reason: expect.stringContaining('Camera access is off'),
    });
    expect(launchCamera).not.toHaveBeenCalled();
    expect(await pickPhotos()).toEqual({ status: 'canceled' });
  });

  test.each([
    [{ errorCode: 'camera_unavailable' }, 'no camera'],
    [{ errorCode: 'others' }, 'could not be read'],
    [{ assets: [{ uri: 'file:///gone.jpg' }] }, 'could not be read'],
  ])('%j is explained', async (response, words) => {
    launchImageLibrary.mockResolvedValueOnce(response);
    expect(await pickPhotos()).toEqual({
      status: 'failed',
      reason: expect.stringContaining(words),
    });
  });
});

describe('location', () => {
  test('asks for what the platform needs, then gives the position', async () => {
    Geolocation.getCurrentPosition.mockImplementationOnce(found =>
      found({ coords: { latitude: 39.8, longitude: -89.6, accuracy: 12 } }),
    );
    expect(await currentPosition()).toEqual({
      status: 'found',
      lat: 39.8,
      lng: -89.6,
      accuracyMeters: 12,
    });
    expect(requestMultiple).toHaveBeenCalledWith(
      Platform.select({
        ios: ['ios.permission.LOCATION_WHEN_IN_USE'],
        android: [
          'android.permission.ACCESS_FINE_LOCATION',
          'android.permission.ACCESS_COARSE_LOCATION',
        ],
      }),
    );
  });

  test('a time-out is a failure, not a refusal', async () => {
    Geolocation.getCurrentPosition.mockImplementationOnce((_, fail) =>
      fail({ code: 3 }),
    );
    expect(await currentPosition()).toMatchObject({ status: 'failed' });
  });

  test('a refusal shows until access is turned on in Settings', async () => {
    // Android goes on answering a check as if it had never asked.
    answerPermissions('denied', 'blocked');
    const { result } = renderHook(() => useDenial('location'));
    await returnToForeground();
    expect(result.current).toBeNull();

    await act(currentPosition);
    await waitFor(() =>
      expect(result.current).toMatch('Location access is off'),
    );
    expect(Geolocation.getCurrentPosition).not.toHaveBeenCalled();

    answerPermissions('granted');
    await returnToForeground();
    expect(result.current).toBeNull();
  });
});
