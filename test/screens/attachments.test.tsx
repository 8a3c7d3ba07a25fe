import { screen, waitFor } from '@testing-library/react-native';
import { useVideoPlayer } from 'expo-video';
import { createVideoThumbnail, getVideoMetaData, Video } from 'react-native-compressor';
import { buildPetWrite, buildRecordWrite } from '../support/writes';
import { pressLabel, renderApp, TEST_USER } from './support/renderApp';

const SOURCE_URI = 'file:///cache/source.mov';
const COMPRESSED_URI = 'file:///cache/compressed.mp4';

jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: async () => ({ assets: [{ uri: 'file:///cache/source.mov' }] }),
}));

beforeEach(() => {
  jest.mocked(getVideoMetaData).mockResolvedValue({ duration: 12, width: 3840, height: 2160 });
  jest.mocked(Video.compress).mockReset().mockResolvedValue(COMPRESSED_URI);
  jest.mocked(createVideoThumbnail).mockResolvedValue({ path: '/cache/poster.jpeg' });
});

async function chooseVideo() {
  await renderApp('records', { writes: [buildPetWrite()], user: { ...TEST_USER, isPremium: true } });
  await pressLabel('Add record');
  await pressLabel('Choose video');
}

test('a 4K video is compressed to 720p', async () => {
  await chooseVideo();
  await screen.findByLabelText('Remove video');
  expect(Video.compress).toHaveBeenCalledWith(
    SOURCE_URI,
    expect.objectContaining({ maxSize: 1280 }),
    expect.anything(),
  );
});

test('the compressed file plays from the form', async () => {
  await chooseVideo();
  await pressLabel('Play video');
  await waitFor(() => expect(useVideoPlayer).toHaveBeenCalledWith(COMPRESSED_URI));
});

test('an export that returns the source file is reported as failed', async () => {
  jest.mocked(Video.compress).mockResolvedValue(SOURCE_URI);
  await chooseVideo();
  expect(await screen.findByText(/couldn’t be converted/)).toBeOnTheScreen();
});

describe('during compression', () => {
  beforeEach(async () => {
    jest.mocked(Video.compress).mockImplementation((_uri, { getCancellationId }, onProgress) => {
      getCancellationId('job-1');
      onProgress(0.4);
      return new Promise(() => undefined);
    });
    await chooseVideo();
  });

  test('progress is shown', async () => {
    expect(await screen.findByText('40%')).toBeOnTheScreen();
  });

  test('Save is disabled', async () => {
    expect(await screen.findByLabelText('Save')).toBeDisabled();
  });

  test('Cancel stops the compressor', async () => {
    await pressLabel('Cancel');
    expect(Video.cancelCompression).toHaveBeenCalledWith('job-1');
  });
});

test('a record shows the name of its PDF', async () => {
  const pet = buildPetWrite();
  const key = `${TEST_USER.id}_1.pdf`;
  const record = buildRecordWrite(pet.row, {
    text: 'Check-up',
    mediaKeys: [key],
    documentNames: { [key]: 'Blood panel' },
  });
  await renderApp('records', { writes: [pet, record] });
  expect(await screen.findByLabelText('Open PDF: Blood panel')).toBeOnTheScreen();
});
