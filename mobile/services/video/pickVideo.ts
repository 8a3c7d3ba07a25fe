import { LIMITS } from '@pawmanac/core/limits';
import { isVideoTooLong } from '@pawmanac/core/media/video';
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import type { CompressedVideo, CompressionOptions } from './contract';

export type VideoSource = 'camera' | 'library';

/** Both fields are absent if the user cancelled. */
export interface PickedVideo {
  video?: CompressedVideo;
  problem?: 'cameraDenied' | 'tooLong' | 'unreadable';
}

export async function pickVideo(source: VideoSource, options: CompressionOptions): Promise<PickedVideo> {
  if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted)
    return { problem: 'cameraDenied' };
  const { assets } =
    source === 'camera'
      ? await launchCameraAsync({ mediaTypes: 'videos', videoMaxDuration: LIMITS.videoSeconds })
      : await launchImageLibraryAsync({ mediaTypes: 'videos', shouldDownloadFromNetwork: true });
  const sourceUri = assets?.[0]?.uri;
  if (!sourceUri) return {};
  options.onProgress(0);
  const { videoCompressor } = await import('./videoCompressor');
  if (isVideoTooLong(await videoCompressor.readDurationSeconds(sourceUri))) return { problem: 'tooLong' };
  return { video: await videoCompressor.compressVideo(sourceUri, options) };
}
