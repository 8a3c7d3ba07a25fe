/** Phones decode barcodes natively, so there is nothing to load. */
export function prepareBarcodeDecoder(): Promise<void> {
  return Promise.resolve();
}
