import { Asset } from 'expo-asset';
import decoderAsset from 'zxing-wasm/reader/zxing_reader.wasm';

/** Loads the decoder from the app's own assets; by default expo-camera would fetch it from a CDN. */
export async function prepareBarcodeDecoder(): Promise<void> {
  const { prepareZXingModule, purgeZXingModule } = await import('barcode-detector');
  try {
    await prepareZXingModule({ overrides: { locateFile: getDecoderUri }, fireImmediately: true });
  } catch (error) {
    // The library caches a failed load, which would make every retry fail.
    purgeZXingModule();
    throw error;
  }
}

function getDecoderUri(): string {
  return Asset.fromModule(decoderAsset).uri;
}
