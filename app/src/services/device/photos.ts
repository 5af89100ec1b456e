import { File } from 'expo-file-system';
import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
  type OptionsCommon,
} from 'react-native-image-picker';
import { refusals, requestAccess } from './access';
import { failed } from './outcomes';
import {
  jpegQuality,
  longestSide,
  unreadable,
  type PhotoOutcome,
} from './photos.shared';

const shrunk: OptionsCommon = {
  mediaType: 'photo',
  maxWidth: longestSide,
  maxHeight: longestSide,
  quality: jpegQuality,
  // Turns HEIC, which most browsers cannot show, into JPEG.
  assetRepresentationMode: 'compatible',
};

export async function takePhoto(): Promise<PhotoOutcome> {
  const access = await requestAccess('camera');
  if (access.status === 'denied') return access;
  return collect(await launchCamera(shrunk));
}

/** The system's photo picker needs no permission. */
export async function pickPhotos(): Promise<PhotoOutcome> {
  return collect(await launchImageLibrary({ ...shrunk, selectionLimit: 10 }));
}

async function collect(response: ImagePickerResponse): Promise<PhotoOutcome> {
  if (response.didCancel) return { status: 'canceled' };
  if (response.errorCode === 'permission') return refusals.camera;
  if (response.errorCode === 'camera_unavailable') {
    return failed('This device has no camera. Choose a saved photo instead.');
  }
  const uris = response.assets?.flatMap(asset => asset.uri ?? []) ?? [];
  if (uris.length === 0) return unreadable;
  return Promise.all(uris.map(takeFromCache)).then(
    photos => ({ status: 'chosen', photos }),
    () => unreadable,
  );
}

async function takeFromCache(uri: string) {
  const file = new File(uri);
  const bytes = await file.arrayBuffer();
  // A content:// address is the person's own picture, not the picker's copy.
  if (uri.startsWith('file:')) file.delete();
  return bytes;
}
