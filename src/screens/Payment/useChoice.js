import { useWatch } from 'react-hook-form';
import { useSelector } from 'react-redux';
import {
  chargeAfterReward,
  parsePaymentDetails,
  parseWon,
  PAYMENT_METHODS,
  tryRule,
} from '../../../core/rules/index.js';
import { amountAsTyped } from '../../components';
import { useKeptForm } from '../../hooks/kept';
import { useListPaymentMethodsQuery } from '../../store/server/recharges';
import { selectProfile } from '../../store/server/session';
import { selectLastMethod } from '../../store/settings';
import { refusalText } from '../../utils/forms';

const REWARD = 'REWARD_CASH';

/** How the user means to pay `amount`. The details live in this form and nowhere else. */
export default function useChoice(amount) {
  const rewardCash = useSelector(
    state => selectProfile(state)?.rewardCash ?? 0,
  );
  const lastMethod = useSelector(selectLastMethod);
  const form = useKeptForm({
    defaultValues: { method: lastMethod, reward: '' },
  });
  const [chosen, reward] = useWatch({
    control: form.control,
    name: ['method', 'reward'],
  });

  const chargeWith = rewardPart =>
    chargeAfterReward({ amount, rewardPart, rewardCash });
  const parseReward = text =>
    amount - chargeWith(text.trim() ? parseWon(text) : 0);
  const { value: rewardPart = 0, refusal: rewardRefusal } = tryRule(
    parseReward,
    reward,
  );
  const charged = amount - rewardPart;
  const method = charged === 0 ? REWARD : chosen;

  // Until the server has answered every method is offered: it checks again anyway.
  const { data: offered } = useListPaymentMethodsQuery(charged || amount);
  function whyNot(name) {
    const reason = offered?.find(row => row.method === name)?.reason?.message;
    const tooLittle = name === REWARD && tryRule(chargeWith, amount).refusal;
    return tooLittle && rewardCash > 0 ? refusalText(tooLittle) : reason;
  }

  const setReward = won =>
    form.setValue('reward', won ? amountAsTyped(won) : '');

  return {
    form,
    method,
    charged,
    rewardPart,
    rewardCash,
    rewardError: rewardRefusal && refusalText(rewardRefusal),
    mostReward: Math.min(amount, rewardCash),
    setReward,
    whyNot,

    choose(name) {
      if (name === REWARD) {
        return setReward(amount);
      }
      form.setValue('method', name);
      return charged === 0 && setReward(0);
    },

    hasTypedDetails: () =>
      Object.keys(PAYMENT_METHODS).some(name =>
        Object.values(form.getValues(name) ?? {}).some(Boolean),
      ),

    /** Whether it can be paid. If not, the first field at fault takes the focus. */
    async validate() {
      if (rewardRefusal) {
        form.setFocus('reward');
        return false;
      }
      const names = PAYMENT_METHODS[method].fields.map(
        ({ name }) => `${method}.${name}`,
      );
      return names.length === 0 || form.trigger(names, { shouldFocus: true });
    },

    read: () => ({
      method,
      rewardPart,
      details: parsePaymentDetails(method, form.getValues(method)),
    }),
  };
}
