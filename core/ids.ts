import { v5 as createNameBasedUuid } from 'uuid';

/** Part of the stored format: changing it changes every derived id. */
const ID_NAMESPACE = '6f1c5a0e-3b52-4a57-9d6e-7c1b8a2f4e90';

/** The same UUID for the same `parts` on every device, so that a row made twice is one row. */
export function deriveId(...parts: readonly (string | number)[]): string {
  return createNameBasedUuid(JSON.stringify(parts), ID_NAMESPACE);
}
