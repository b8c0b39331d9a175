import { tryRule } from '../../core/rules/index.js';
import i18n from '../i18n';

export const refusalText = ({ code, values }) =>
  i18n.t(`rules.refusals.${code}`, values);

/** A rule of core/rules as react-hook-form's `validate`. */
export const validateWith = rule => input => {
  const { refusal } = tryRule(rule, input);
  return refusal ? refusalText(refusal) : true;
};
