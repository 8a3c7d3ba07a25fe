import { i18n } from './i18n';

/** The sentence for a failed request or refused write. An error without a known code came from the device. */
export function describeError(error: unknown): string {
  const code = typeof error === 'object' && error && 'code' in error ? String(error.code) : 'device';
  return i18n.t(`errors.${code}`, { defaultValue: i18n.t('errors.device') });
}
