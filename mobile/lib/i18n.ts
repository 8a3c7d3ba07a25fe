import { chooseLanguage, type Language } from '@pawmanac/core/settings/languages';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { en } from '@/constants/translations/en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // Without an explicit separator, i18next tests each key with a regular expression.
  keySeparator: '.',
  // React renders strings as text.
  interpolation: { escapeValue: false },
});

let requestedLanguage: Language = 'en';

export function getLanguage(): Language {
  return chooseLanguage([i18n.language]);
}

type CatalogTextKind = 'breedNames' | 'vitalNotes';

/** The current language's catalogue texts, by English text. Empty in English. */
export function getCatalogTexts(kind: CatalogTextKind): Record<string, string> {
  return i18n.getResource(i18n.language, 'catalogs', kind) ?? {};
}

/** Text without a translation, such as a user's or an operator's own, is returned unchanged. */
export function translateCatalogText(kind: CatalogTextKind, text: string): string {
  const texts = getCatalogTexts(kind);
  return (Object.hasOwn(texts, text) && texts[text]) || text;
}

export function resolveLanguage(setting: Language | null | undefined): Language {
  return setting ?? chooseLanguage(getLocales().map(({ languageCode }) => languageCode));
}

async function loadChinese(): Promise<void> {
  if (i18n.hasResourceBundle('zh', 'translation')) return;
  const [{ zh }, { catalogTexts }] = await Promise.all([
    import('@/constants/translations/zh'),
    import('@/constants/translations/zh/catalogTexts'),
  ]);
  i18n.addResourceBundle('zh', 'catalogs', catalogTexts);
  i18n.addResourceBundle('zh', 'translation', zh);
}

/**
 * Switches to `setting`, or to the device's language without one. If a browser cannot download the
 * strings, the current language stays.
 */
export async function applyLanguage(setting: Language | null | undefined): Promise<void> {
  const language = resolveLanguage(setting);
  requestedLanguage = language;
  try {
    if (language === 'zh') await loadChinese();
  } catch {
    return;
  }
  if (language === requestedLanguage && language !== i18n.language) await i18n.changeLanguage(language);
}
