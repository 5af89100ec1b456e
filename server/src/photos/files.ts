import {
  checkedPhotoType,
  invalid,
  notAPhoto,
  photoLimits,
  type PhotoType,
} from '@pilotlight/domain';
import { imageSize } from 'image-size';
import type { Sql } from '../db/transaction';

export interface PhotoFile {
  contentType: PhotoType;
  bytes: Buffer;
}

/** Room for any camera's metadata, which comes before the picture's size. */
const headerBytes = 512 * 1024;

function pixelsIn(bytes: Buffer): number {
  try {
    const { width, height } = imageSize(bytes.subarray(0, headerBytes));
    return width * height;
  } catch {
    return 0;
  }
}

export function checkedPhotoFile(bytes: Buffer): PhotoFile {
  const contentType = checkedPhotoType(bytes);
  const pixels = pixelsIn(bytes);
  if (pixels === 0) throw notAPhoto();
  // A small file can unpack to more than a phone's memory.
  if (pixels > photoLimits.megapixels * 1e6) {
    throw invalid(
      `A photo can have at most ${photoLimits.megapixels} megapixels.`,
    );
  }
  return { contentType, bytes };
}

export async function storePhotoFile(
  sql: Sql,
  shopId: string,
  photoId: string,
  { contentType, bytes }: PhotoFile,
) {
  await sql.query(
    'insert into photo_files (shop_id, id, content_type, bytes) values ($1, $2, $3, $4)',
    [shopId, photoId, contentType, bytes],
  );
}

/** Undefined if the photo has not been uploaded, or the transaction's person may not see it. */
export async function readPhotoFile(
  sql: Sql,
  shopId: string,
  photoId: string,
): Promise<PhotoFile | undefined> {
  const { rows } = await sql.query<PhotoFile>(
    'select content_type as "contentType", bytes from photo_files where shop_id = $1 and id = $2',
    [shopId, photoId],
  );
  return rows[0];
}
