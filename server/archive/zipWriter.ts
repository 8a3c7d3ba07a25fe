import type { Readable, Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { ZipFile } from 'yazl';

export interface ZipSource {
  path: string;
  isCompressed: boolean;
  /** Called when the file's turn comes, so that one stream is open at a time. */
  openStream(): Promise<Readable>;
}

/** Rejects, and destroys `output`, if a source fails: a ZIP file with a gap must not look complete. */
export async function writeZip(sources: readonly ZipSource[], output: Writable): Promise<void> {
  const zip = new ZipFile();
  const zipStream = zip.outputStream as Readable;
  const abortZip = (error: Error): void => void zipStream.destroy(error);
  let currentStream: Readable | undefined;
  zip.on('error', abortZip);
  for (const source of sources) {
    zip.addReadStreamLazy(source.path, { compress: source.isCompressed }, (provideStream) => {
      source.openStream().then((stream) => {
        currentStream = stream.on('error', abortZip);
        if (zipStream.destroyed) stream.destroy();
        else provideStream(null, stream);
      }, abortZip);
    });
  }
  zip.end();
  try {
    await pipeline(zipStream, output);
  } finally {
    currentStream?.destroy();
  }
}
