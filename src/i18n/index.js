import i18n from 'i18next';
import { initReactI18next } from 'react-i18next';
import { formatWon } from '../../core/rules/amounts.js';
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
i18n.services.formatter.add('won', formatWon);

export default i18n;

/** An amount in the app's language: ₩30,000 or 30,000원. */
export const won = amount => formatWon(amount, i18n.language);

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
