import { errorText } from '../../utils/errorText';

/** HoldCard's title and hint for a load that failed. `card` names the one wanted. */
export function failureWords(t, { error, card }) {
  const say = name => ({
    title: t(`recharge.load.${name}`),
    hint: t(`recharge.load.${name}Hint`, { card }),
  });
  if (error?.code === 'WRONG_CARD') {
    return say('wrongCard');
  }
  return !error || error.mayHaveWritten
    ? say('unknown')
    : { title: t('recharge.load.failed'), hint: errorText(error) };
}
