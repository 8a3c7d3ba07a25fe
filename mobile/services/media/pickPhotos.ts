import { fitPhotoSize } from '@pawmanac/core/media/photoSize';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';

export type PhotoSource = 'camera' | 'library';

interface PickedPhotos {
  uris: string[];
  problem?: 'cameraDenied' | 'tooMany' | 'unreadable';
}

const JPEG_QUALITY = 0.85;

/** Re-encoding makes the photo upright, converts HEIC, and drops all metadata, location included. */
async function convertToJpeg(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  const original = await context.renderAsync();
  const size = fitPhotoSize(original);
  const resized = size.width === original.width ? undefined : await context.resize(size).renderAsync();
  const saved = await (resized ?? original).saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  for (const nativeObject of [context, original, resized]) nativeObject?.release();
  return saved.uri;
}

export async function pickPhotos(source: PhotoSource, maxCount: number): Promise<PickedPhotos> {
  if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted)
    return { uris: [], problem: 'cameraDenied' };
  const result =
    source === 'camera'
      ? await launchCameraAsync({ mediaTypes: 'images' })
      : await launchImageLibraryAsync({
          mediaTypes: 'images',
          allowsMultipleSelection: maxCount > 1,
          selectionLimit: maxCount,
        });
  const assets = result.assets ?? [];
  // Browsers ignore selectionLimit.
  const picked: PickedPhotos = { uris: [], problem: assets.length > maxCount ? 'tooMany' : undefined };
  for (const asset of assets.slice(0, maxCount)) {
    try {
      picked.uris.push(await convertToJpeg(asset.uri));
    } catch {
      picked.problem = 'unreadable';
    }
  }
  return picked;
}
