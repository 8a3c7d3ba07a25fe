jest.mock('expo-video', () => {
  const player = { status: 'readyToPlay', play: jest.fn(), addListener: () => ({ remove: jest.fn() }) };
  return { VideoView: 'VideoView', useVideoPlayer: jest.fn(() => player) };
});

jest.mock('react-native-compressor', () => ({
  Video: { compress: jest.fn(), cancelCompression: jest.fn() },
  getVideoMetaData: jest.fn(),
  createVideoThumbnail: jest.fn(),
}));
