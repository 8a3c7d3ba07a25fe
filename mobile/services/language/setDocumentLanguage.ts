import type { Language } from '@pawmanac/core/settings/languages';

/** A native app has no document. */
export function setDocumentLanguage(_language: Language): void {}
