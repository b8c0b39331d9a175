import { errorText } from '../../utils/errorText';

/** HoldCard's title and hint for a load that failed. `card` names the one wanted. */
export function failureWords(t, { error, held, card }) {
  const say = name => ({
    title: t(`recharge.load.${name}`),
    hint: t(`recharge.load.${name}Hint`, { card }),
  });
  if (error?.code === 'WRONG_CARD') {
    return say('wrongCard');
  }
  // Once the tap has begun, only the server's word says that nothing was written.
  return held && !error?.fromServer
    ? say('unknown')
    : { title: t('recharge.load.failed'), hint: errorText(error) };
}
