import i18next from 'i18next';
import sharedEn from '../../core/text/en.js';
import sharedKo from '../../core/text/ko.js';
import en from './en.js';
import ko from './ko.js';

export const LANGUAGES = ['ko', 'en'];

const i18n = i18next.createInstance();
i18n.init({
  initAsync: false,
  resources: { ko: { translation: ko }, en: { translation: en } },
  // Texts and JSON are not HTML; the payer's page escapes in its templates.
  interpolation: { escapeValue: false },
});
i18n.addResourceBundle('ko', 'translation', sharedKo, true);
i18n.addResourceBundle('en', 'translation', sharedEn, true);

const translators = Object.fromEntries(
  LANGUAGES.map(language => [language, i18n.getFixedT(language)]),
);

export const translator = language => translators[language];

/** A refusal as it goes on the wire: `{ code, message }`, and the `field` at fault. */
export function explain(t, { code, values, field, method }) {
  const message = t([`refusals.${code}`, 'refusals.PAYMENT_DECLINED'], values);
  return field
    ? { code, field, message: `${t(`fields.${method}.${field}`)}: ${message}` }
    : { code, message };
}
