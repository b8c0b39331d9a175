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
  react: { bindI18n: 'languageChanged returnedToFront' },
  interpolation: { escapeValue: false },
});

export default i18n;

/** Keeps every text in the chosen language, and "today" true after a night away. */
export function keepTextsCurrent(store) {
  let frontSince;
  return store.subscribe(() => {
    const state = store.getState();
    const language = selectLanguage(state);
    if (language && language !== i18n.language) {
      i18n.changeLanguage(language);
    }
    if (frontSince !== state.device.frontSince) {
      frontSince = state.device.frontSince;
      i18n.emit('returnedToFront');
    }
  });
}
