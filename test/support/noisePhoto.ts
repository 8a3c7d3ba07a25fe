import { randomBytes } from 'node:crypto';
import sharp from 'sharp';
import type { TestAccount } from './account';

/** A JPEG of random pixels, so that no two have the same bytes. */
export function createNoisePhoto(width = 32, height = 24): Promise<Buffer> {
  return sharp(randomBytes(width * height * 3), { raw: { width, height, channels: 3 } })
    .jpeg()
    .toBuffer();
}

export async function uploadNoisePhoto(account: TestAccount): Promise<string> {
  return (await account.uploadFile(await createNoisePhoto())).body.key;
}
