import path from 'node:path';

export const CAT_VIDEO_PATH = path.join(import.meta.dirname, '../fixtures/cat.mp4');
export const LONG_VIDEO_PATH = path.join(import.meta.dirname, '../fixtures/61-seconds.mp4');

export const BLANK_PDF = Buffer.from(
  [
    '%PDF-1.4',
    '1 0 obj <</Type /Catalog /Pages 2 0 R>> endobj',
    '2 0 obj <</Type /Pages /Kids [3 0 R] /Count 1>> endobj',
    '3 0 obj <</Type /Page /Parent 2 0 R /MediaBox [0 0 595 842]>> endobj',
    'trailer <</Root 1 0 R>>',
    '%%EOF',
  ].join('\n'),
);
