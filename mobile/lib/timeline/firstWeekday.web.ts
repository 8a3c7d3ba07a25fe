type LocaleWithWeekInfo = Intl.Locale & { getWeekInfo?: () => { firstDay: number } };

/** 0 is Sunday. `getWeekInfo` counts Monday as 1 and Sunday as 7. */
export function getFirstWeekday(): number {
  const locale: LocaleWithWeekInfo = new Intl.Locale(new Intl.DateTimeFormat().resolvedOptions().locale);
  return (locale.getWeekInfo?.().firstDay ?? 7) % 7;
}
