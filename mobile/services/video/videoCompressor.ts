import { fitVideoSize } from '@pawmanac/core/media/video';
import { Paths } from 'expo-file-system';
import { createVideoThumbnail, getVideoMetaData, Video } from 'react-native-compressor';
import type { VideoCompressor } from './contract';

export const videoCompressor: VideoCompressor = {
  readDurationSeconds: async (sourceUri) => (await getVideoMetaData(sourceUri)).duration,
  async compressVideo(sourceUri, { signal, onProgress }) {
    const { width, height } = fitVideoSize(await getVideoMetaData(sourceUri));
    if (signal.aborted) throw new Error('compression was aborted');
    const videoUri = await Video.compress(
      sourceUri,
      {
        maxSize: Math.max(width, height),
        progressDivider: 1,
        getCancellationId: (id) => signal.addEventListener('abort', () => Video.cancelCompression(id)),
      },
      onProgress,
    );
    // On iOS a failed export resolves to the source file instead of rejecting.
    if (Paths.basename(videoUri) === Paths.basename(sourceUri)) throw new Error('video export failed');
    // `path` is a file URI on Android and a bare path on iOS.
    const { path } = await createVideoThumbnail(videoUri);
    return { videoUri, posterUri: path.startsWith('file://') ? path : `file://${path}` };
  },
};
