import { LANGUAGE_TAGS, type Language } from '@pawmanac/core/settings/languages';

/** Screen readers and the browser's choice of CJK glyphs follow the `lang` attribute. */
export function setDocumentLanguage(language: Language): void {
  document.documentElement.lang = LANGUAGE_TAGS[language];
}
