import { Refusal } from '../core';

const megabytes = 10;

export const photoLimits = {
  bytes: megabytes * 1024 * 1024,
  megapixels: 50,
  perJob: 200,
} as const;

const signatures = [
  ['image/jpeg', [0xff, 0xd8, 0xff]],
  ['image/png', [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a]],
] as const;

export type PhotoType = (typeof signatures)[number][0];

export const photoExtensions: Record<PhotoType, string> = {
  'image/jpeg': 'jpg',
  'image/png': 'png',
};

export const notAPhoto = () =>
  new Refusal(415, 'not_a_photo', 'That is not a JPEG or PNG picture.');

/** Tells a photo's type by its first bytes, and refuses a file that cannot be one. */
export function checkedPhotoType(bytes: Uint8Array): PhotoType {
  if (bytes.length > photoLimits.bytes) {
    throw new Refusal(
      413,
      'too_large',
      `A photo can be at most ${megabytes} MB.`,
    );
  }
  const match = signatures.find(([, start]) =>
    start.every((byte, index) => bytes[index] === byte),
  );
  if (!match) throw notAPhoto();
  return match[0];
}
