import i18n from 'i18next';
import { initReactI18next } from 'react-i18next';
import { phoneLanguage } from '../device/locale';
import { selectLanguage } from '../store/settings';
import * as en from './en';
import * as ko from './ko';

// Hermes has no Intl.PluralRules, so no string takes a plural suffix.
i18n.use(initReactI18next).init({
  lng: phoneLanguage(),
  fallbackLng: 'en',
  initAsync: false,
  resources: { en: { translation: { ...en } }, ko: { translation: { ...ko } } },
  interpolation: { escapeValue: false },
});

export default i18n;

export const followLanguage = store =>
  store.subscribe(() => {
    const language = selectLanguage(store.getState());
    if (language && language !== i18n.language) {
      i18n.changeLanguage(language);
    }
  });
