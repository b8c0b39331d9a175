export function phoneLanguage() {
  const { locale } = new Intl.DateTimeFormat().resolvedOptions();
  return /^ko\b/.test(locale) ? 'ko' : 'en';
}
