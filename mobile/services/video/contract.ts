export interface CompressionOptions {
  signal: AbortSignal;
  onProgress: (fraction: number) => void;
}

export interface CompressedVideo {
  /** An H.264 MP4 of at most 720p. */
  videoUri: string;
  /** A JPEG of the first frame. */
  posterUri: string;
}

export interface VideoCompressor {
  readDurationSeconds(sourceUri: string): Promise<number>;
  /** Rejects if `signal` aborts the compression. */
  compressVideo(sourceUri: string, options: CompressionOptions): Promise<CompressedVideo>;
}
