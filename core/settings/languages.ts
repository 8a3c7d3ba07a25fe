/** `zh` is Simplified Chinese. */
export const LANGUAGES = ['en', 'zh'] as const;

export type Language = (typeof LANGUAGES)[number];

/** BCP 47 tags. Without the script, a region such as TW would select Traditional characters. */
export const LANGUAGE_TAGS: Record<Language, string> = { en: 'en', zh: 'zh-Hans' };

function isLanguage(code: string | null): code is Language {
  return LANGUAGES.some((language) => language === code);
}

/** The first supported entry of `preferredCodes` (ISO 639 codes, most preferred first), else English. */
export function chooseLanguage(preferredCodes: readonly (string | null)[]): Language {
  return preferredCodes.find(isLanguage) ?? 'en';
}
