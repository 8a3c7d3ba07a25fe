import { openAsBlob } from 'node:fs';
import { stat } from 'node:fs/promises';
import { AppError } from '@pawmanac/core/errors';
import { LIMITS } from '@pawmanac/core/limits';
import sharp, { type Metadata } from 'sharp';
import type { PreparedMedia } from './preparedMedia';

const THUMBNAIL_EDGE_PIXELS = 480;

// Each image is processed once, so libvips's operation cache would only hold memory and open files.
sharp.cache(false);

function rejectUnreadableImage(): never {
  throw new AppError('unsupported_media', 'file: the image is damaged or truncated');
}

/** Encodes an upright JPEG. sharp writes no metadata, which removes location data. */
function encodeJpeg(source: Buffer | string, edgePixels: number, quality: number): Promise<Buffer> {
  return sharp(source)
    .autoOrient()
    .resize(edgePixels, edgePixels, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality })
    .toBuffer()
    .catch(rejectUnreadableImage);
}

/** A JPEG that is small enough and has no metadata is stored as it is, so that it loses no quality. */
function needsEncoding({ format, width, height, exif, xmp, iptc }: Metadata): boolean {
  return (
    format !== 'jpeg' || Math.max(width, height) > LIMITS.photoEdgePixels || Boolean(exif ?? xmp ?? iptc)
  );
}

export async function preparePhoto(filePath: string): Promise<PreparedMedia> {
  if ((await stat(filePath)).size > LIMITS.photoBytes)
    throw new AppError('too_large', `file: a photo is limited to ${LIMITS.photoBytes} bytes`);
  const metadata = await sharp(filePath, { limitInputPixels: false }).metadata().catch(rejectUnreadableImage);
  if (metadata.width * metadata.height > LIMITS.photoPixels)
    throw new AppError('too_large', `file: a photo is limited to ${LIMITS.photoPixels} pixels`);
  const encoded = needsEncoding(metadata)
    ? await encodeJpeg(filePath, LIMITS.photoEdgePixels, 85)
    : undefined;
  const thumbnail = await encodeJpeg(encoded ?? filePath, THUMBNAIL_EDGE_PIXELS, 75);
  return {
    kind: 'photo',
    contentType: 'image/jpeg',
    content: encoded ? new Blob([encoded]) : await openAsBlob(filePath),
    thumbnail: new Blob([thumbnail]),
  };
}
