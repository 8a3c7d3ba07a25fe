import type { PixelSize } from '@pawmanac/core/media/photoSize';
import { fitVideoSize } from '@pawmanac/core/media/video';
import {
  BlobSource,
  BufferTarget,
  canEncodeAudio,
  Conversion,
  Input,
  MATROSKA,
  MP4,
  Mp4OutputFormat,
  Output,
  QTFF,
  Quality,
  VideoSampleSink,
  WEBM,
  type ConversionAudioOptions,
  type ConversionVideoOptions,
  type InputAudioTrack,
  type InputVideoTrack,
} from 'mediabunny';
import type { CompressionOptions, VideoCompressor } from './contract';

const MAX_BITS_PER_SECOND = 1_600_000;
/** Below this the picture degrades, so it takes precedence over the source's bitrate. */
const MIN_BITS_PER_PIXEL_SECOND = 0.8;
/** Shrinks a source that is already below the maximum bitrate. */
const SOURCE_BITRATE_FACTOR = 0.7;
const POSTER_QUALITY = 0.8;

async function readInput<Result>(
  sourceUri: string,
  read: (input: Input) => Promise<Result>,
): Promise<Result> {
  const blob = await (await fetch(sourceUri)).blob();
  const input = new Input({ source: new BlobSource(blob), formats: [MP4, QTFF, WEBM, MATROSKA] });
  return read(input).finally(() => input.dispose());
}

async function getOutputSize(track: InputVideoTrack): Promise<PixelSize> {
  return fitVideoSize({ width: await track.getDisplayWidth(), height: await track.getDisplayHeight() });
}

async function getVideoOptions(track: InputVideoTrack): Promise<ConversionVideoOptions> {
  const { averageBitrate } = await track.computePacketStats();
  const size = await getOutputSize(track);
  const minBitrate = size.width * size.height * MIN_BITS_PER_PIXEL_SECOND;
  const reducedBitrate = Math.min(averageBitrate * SOURCE_BITRATE_FACTOR, MAX_BITS_PER_SECOND);
  const bitrate = Math.ceil(Math.max(minBitrate, reducedBitrate));
  return { ...size, fit: 'cover', codec: 'avc', quality: new Quality({ bitrate }) };
}

/** AAC is copied. Other codecs become AAC, or Opus in a browser without an AAC encoder. */
async function getAudioOptions(track: InputAudioTrack): Promise<ConversionAudioOptions> {
  return { codec: (await track.getCodec()) === 'aac' || (await canEncodeAudio('aac')) ? 'aac' : 'opus' };
}

async function transcodeVideo(input: Input, { signal, onProgress }: CompressionOptions): Promise<Blob> {
  const target = new BufferTarget();
  const conversion = await Conversion.init({
    input,
    output: new Output({ format: new Mp4OutputFormat(), target }),
    tracks: 'primary',
    video: getVideoOptions,
    audio: getAudioOptions,
    // Without this, the source's tags are copied, including its location.
    tags: {},
    showWarnings: false,
  });
  // Continuing would produce a file without picture or without sound.
  const [discarded] = conversion.discardedTracks;
  if (discarded) throw new Error(`${discarded.track.type} track was discarded: ${discarded.reason}`);
  signal.throwIfAborted();
  signal.addEventListener('abort', () => void conversion.cancel());
  conversion.onProgress = (fraction) => onProgress(fraction);
  await conversion.execute();
  if (!target.buffer) throw new Error('conversion produced no output');
  return new Blob([target.buffer], { type: 'video/mp4' });
}

async function capturePoster(input: Input): Promise<Blob> {
  const track = await input.getPrimaryVideoTrack();
  if (!track) throw new Error('input has no video track');
  const { width, height } = await getOutputSize(track);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  const frame = await new VideoSampleSink(track).getSample(Math.max(0, await track.getFirstTimestamp()));
  if (!context || !frame) throw new Error('first frame could not be drawn');
  frame.drawWithFit(context, { fit: 'cover' });
  frame.close();
  return canvas.convertToBlob({ type: 'image/jpeg', quality: POSTER_QUALITY });
}

export const videoCompressor: VideoCompressor = {
  readDurationSeconds: (sourceUri) => readInput(sourceUri, (input) => input.computeDuration()),
  compressVideo: (sourceUri, options) =>
    readInput(sourceUri, async (input) => {
      const poster = await capturePoster(input);
      const video = await transcodeVideo(input, options);
      return { videoUri: URL.createObjectURL(video), posterUri: URL.createObjectURL(poster) };
    }),
};
