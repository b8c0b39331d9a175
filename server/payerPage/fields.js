import { CODE_LENGTH, formOf, tryRule } from '../../core/rules/index.js';
import { explain } from '../text/index.js';

export const messageOf = (t, refusal) => refusal && explain(t, refusal).message;

export const codeField = (w, error) => ({
  name: 'code',
  label: w.codeLabel(CODE_LENGTH),
  keypad: 'numeric',
  autoComplete: 'one-time-code',
  look: 'code',
  focus: true,
  error,
});

/** Every field at fault, by name, where a rule would stop at the first. */
export const faultsIn = (t, offer, typed) =>
  Object.fromEntries(
    formOf(offer)
      .fields.map(({ name, parse }) => [
        name,
        messageOf(t, tryRule(parse, typed[name]).refusal),
      ])
      .filter(([, message]) => message),
  );

/** A method's form, from the table that the app uses. Secrets are never sent back. */
export function paymentFields(t, offer, typed, faults = {}) {
  const [firstFault] = Object.keys(faults);
  return formOf(offer).fields.map(field => ({
    ...field,
    label: t(`fields.${offer.method}.${field.name}`),
    options: field.choices?.map(value => [value, t(`choices.${value}`)]),
    value: field.secret ? '' : typed[field.name],
    error: faults[field.name],
    focus: field.name === firstFault,
  }));
}
