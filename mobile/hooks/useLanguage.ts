import type { Language } from '@pawmanac/core/settings/languages';
import { useEffect, useState } from 'react';
import { applyLanguage, getLanguage, resolveLanguage } from '@/lib/i18n';
import { setDocumentLanguage } from '@/services/language/setDocumentLanguage';

/** Applies `setting`, or the device's language without one. Returns false until the first one has loaded. */
export function useLanguage(setting: Language | null | undefined): boolean {
  const language = resolveLanguage(setting);
  const [isReady, setIsReady] = useState(language === getLanguage());
  useEffect(() => {
    void applyLanguage(language).then(() => {
      setDocumentLanguage(getLanguage());
      setIsReady(true);
    });
  }, [language]);
  return isReady;
}
