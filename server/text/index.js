import i18next from 'i18next';
import { formatWon } from '../../core/rules/index.js';
import sharedEn from '../../core/text/en.js';
import sharedKo from '../../core/text/ko.js';
import * as accounts from './accounts.js';
import * as general from './general.js';
import * as payments from './payments.js';
import * as recharges from './recharges.js';
import * as requests from './requests.js';
import * as shop from './shop.js';

export const LANGUAGES = ['ko', 'en'];

/** Each topic has `ko` and `en` words, and the `statusCodes` of its refusals that are not 422. */
export const TOPICS = [
  { en: sharedEn, ko: sharedKo },
  accounts,
  general,
  payments,
  recharges,
  requests,
  shop,
];

export const STATUS_CODES = Object.assign(
  {},
  ...TOPICS.map(topic => topic.statusCodes),
);

const i18n = i18next.createInstance();
i18n.init({
  initAsync: false,
  resources: {},
  // Texts and JSON are not HTML; the payer's page escapes in its templates.
  interpolation: { escapeValue: false },
});
i18n.services.formatter.add('won', formatWon);
for (const topic of TOPICS) {
  for (const language of LANGUAGES) {
    i18n.addResourceBundle(language, 'translation', topic[language], true);
  }
}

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
