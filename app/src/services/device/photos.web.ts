import { checkAccess } from './access';
import { openFileDialog } from './fileDialog.web';
import {
  jpegQuality,
  longestSide,
  unreadable,
  type PhotoOutcome,
} from './photos.shared';

const accept = 'image/*';

export async function takePhoto(): Promise<PhotoOutcome> {
  const access = await checkAccess('camera');
  if (access.status === 'denied') return access;
  return collect(await openFileDialog({ accept, capture: 'environment' }));
}

export async function pickPhotos(): Promise<PhotoOutcome> {
  return collect(await openFileDialog({ accept, multiple: true }));
}

async function collect(files: File[]): Promise<PhotoOutcome> {
  if (files.length === 0) return { status: 'canceled' };
  const photos: ArrayBuffer[] = [];
  try {
    // One at a time, since a decoded camera picture takes about 50 MB.
    for (const file of files) photos.push(await shrink(file));
  } catch {
    return unreadable;
  }
  return { status: 'chosen', photos };
}

async function shrink(file: File) {
  const picture = await createImageBitmap(file);
  const { width, height } = picture;
  const scale = Math.min(1, longestSide / Math.max(width, height));
  const scaled = (side: number) => Math.max(1, Math.round(side * scale));
  const canvas = new OffscreenCanvas(scaled(width), scaled(height));
  const context = canvas.getContext('2d');
  if (!context) throw new Error('No canvas');

  // JPEG would turn transparent parts black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(picture, 0, 0, canvas.width, canvas.height);
  picture.close();

  const jpeg = await canvas.convertToBlob({
    type: 'image/jpeg',
    quality: jpegQuality,
  });
  return jpeg.arrayBuffer();
}
