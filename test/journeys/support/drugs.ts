import { readFile, rm, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { prepareZXingModule, writeBarcode, type WriterOptions } from 'zxing-wasm/writer';
import { findChromium } from '../../support/chromium';
import { getButton } from './actions';
import { test } from './fixtures';

export const CAMERA_ALLOWED = { permissions: ['camera'] };

const FRAME = { width: 640, height: 480 };
const BARCODE_EDGE_PIXELS = 290;
const NEUTRAL_CHROMA = 128;

/** Each Playwright worker is a process with its own Chromium, which opens this file when a capture starts. */
const CAMERA_FILE_PATH = path.join(tmpdir(), `pawmanac-camera-${process.pid}.y4m`);

prepareZXingModule({
  overrides: {
    wasmBinary: await readFile(createRequire(import.meta.url).resolve('zxing-wasm/writer/zxing_writer.wasm')),
  },
});

/** Gives the calling file's tests a fake camera, whose permission is denied without `CAMERA_ALLOWED`. */
export function configureFakeCamera() {
  test.use({
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--use-fake-device-for-media-stream',
        `--use-file-for-fake-video-capture=${CAMERA_FILE_PATH}`,
        '--deny-permission-prompts',
      ],
    },
  });
  test.afterAll(() => rm(CAMERA_FILE_PATH, { force: true }));
}

/** Writes a one-frame Y4M video of a barcode for Chromium's fake camera. */
export async function showBarcodeToCamera(text: string, options: WriterOptions = { format: 'QRCode' }) {
  const { image, error } = await writeBarcode(text, { ...options, scale: 10 });
  if (!image) throw new Error(`cannot encode "${text}": ${error}`);
  const barcode = await sharp(await image.arrayBuffer())
    .resize(BARCODE_EDGE_PIXELS)
    .toBuffer();
  const frame = await sharp({ create: { ...FRAME, channels: 3, background: 'white' } })
    .composite([{ input: barcode }])
    .png()
    .toBuffer();
  const luma = await sharp(frame).extractChannel('green').raw().toBuffer();
  const header = `YUV4MPEG2 W${FRAME.width} H${FRAME.height} F10:1 Ip A1:1 C420jpeg\nFRAME\n`;
  await writeFile(CAMERA_FILE_PATH, [header, luma, Buffer.alloc(luma.length / 2, NEUTRAL_CHROMA)]);
}

export async function lookUpCode(page: Page, code: string) {
  await page.getByLabel('Enter a code').fill(code);
  await getButton(page, 'Look up').click();
}
