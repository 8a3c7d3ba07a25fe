import { openAsBlob } from 'node:fs';
import { rename, rm, stat } from 'node:fs/promises';
import { AppError } from '@pawmanac/core/errors';
import { LIMITS } from '@pawmanac/core/limits';
import { isVideoTooLong } from '@pawmanac/core/media/video';
import {
  Conversion,
  FilePathSource,
  FilePathTarget,
  Input,
  MP4,
  Mp4OutputFormat,
  Output,
  QTFF,
} from 'mediabunny';
import type { PreparedMedia } from './preparedMedia';

const AUDIO_CODECS = ['aac', 'opus', 'mp3'];
const TRUNCATION_TOLERANCE_SECONDS = 0.5;

async function assertCodecs(input: Input): Promise<void> {
  const videoTrack = await input.getPrimaryVideoTrack();
  if ((await videoTrack?.getCodec()) !== 'avc')
    throw new AppError('unsupported_media', 'file: has no H.264 video track');
  const audioTrack = await input.getPrimaryAudioTrack();
  if (audioTrack && !AUDIO_CODECS.includes((await audioTrack.getCodec()) ?? 'unknown'))
    throw new AppError('unsupported_media', `file: audio codec is not one of ${AUDIO_CODECS.join(', ')}`);
}

async function assertDuration(input: Input): Promise<void> {
  const durationSeconds = await input.computeDuration();
  if (isVideoTooLong(durationSeconds))
    throw new AppError('too_large', `file: a video is limited to ${LIMITS.videoSeconds} seconds`);
  const declaredSeconds = (await input.getDurationFromMetadata()) ?? durationSeconds;
  if (durationSeconds === 0 || declaredSeconds - durationSeconds > TRUNCATION_TOLERANCE_SECONDS)
    throw new AppError('unsupported_media', 'file: the video is truncated');
}

/**
 * Copies the picture and sound packets into a new container. Tags and all other tracks are dropped,
 * which removes location data. No creation time is written, so remuxing the output reproduces it.
 */
async function remuxVideo(input: Input, outputPath: string): Promise<void> {
  const conversion = await Conversion.init({
    input,
    output: new Output({
      format: new Mp4OutputFormat({ fastStart: false }),
      target: new FilePathTarget(outputPath),
    }),
    tracks: 'primary',
    copy: { mode: 'forced' },
    tags: { creationTime: null },
    showWarnings: false,
  });
  if (conversion.discardedTracks.length > 0)
    throw new AppError('unsupported_media', 'file: a track cannot be copied into MP4');
  await conversion.execute();
}

/** Replaces the file at `filePath` with its remuxed form. */
export async function prepareVideo(filePath: string): Promise<PreparedMedia> {
  if ((await stat(filePath)).size > LIMITS.videoBytes)
    throw new AppError('too_large', `file: a video is limited to ${LIMITS.videoBytes} bytes`);
  const input = new Input({ source: new FilePathSource(filePath), formats: [MP4, QTFF] });
  const outputPath = `${filePath}.remuxed`;
  try {
    await assertCodecs(input);
    await assertDuration(input);
    await remuxVideo(input, outputPath);
    await rename(outputPath, filePath);
  } catch (error) {
    // A failed system call is the server's fault; any other error comes from parsing the file.
    if (error instanceof AppError || (error instanceof Error && 'syscall' in error)) throw error;
    throw new AppError('unsupported_media', 'file: the video is damaged or truncated');
  } finally {
    input.dispose();
    await rm(outputPath, { force: true });
  }
  return { kind: 'video', contentType: 'video/mp4', content: await openAsBlob(filePath) };
}
