import { ARCHIVE_LIMITS } from '@pawmanac/core/archive/limits';
import { LIMITS, MEGABYTE } from '@pawmanac/core/limits';
import { describeError } from '../errors';
import { formatNumber } from '../format';
import { i18n } from '../i18n';

const GIGABYTE = 1024 * MEGABYTE;

export function describeArchiveError(error: unknown): string {
  switch ((error as { code?: unknown } | undefined)?.code) {
    case 'unsupported_media':
      return i18n.t('archive.errors.damaged');
    case 'conflict':
      return i18n.t('archive.errors.newerVersion');
    case 'not_found':
      return i18n.t('archive.errors.expired');
    case 'too_large':
      return i18n.t('archive.errors.tooLarge', {
        gigabytes: ARCHIVE_LIMITS.totalBytes / GIGABYTE,
        entries: formatNumber(ARCHIVE_LIMITS.entryCount),
      });
    case 'limit_exceeded':
      return i18n.t('archive.errors.accountFull', {
        gigabytes: LIMITS.accountMediaBytes / GIGABYTE,
        pets: LIMITS.visiblePets,
      });
    default:
      return describeError(error);
  }
}
