import * as business from '../../../core/text/business.js';
import en from './en.js';
import ko from './ko.js';
import * as signIn from './signIn.js';

export default {
  ko: { ...ko, ...signIn.ko, business: business.ko },
  en: { ...en, ...signIn.en, business: business.en },
};
