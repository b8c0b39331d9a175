import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import {
  formOf,
  knownDetails,
  parsePaymentDetails,
  PAYMENT_METHODS,
  rewardWithinMinimum,
  splitByReward,
  tryRule,
} from '../../../core/rules/index.js';
import { amountAsTyped } from '../../components';
import { useKeptForm } from '../../hooks/kept';
import { useListPaymentMethodsQuery } from '../../store/server/paymentMethods';
import { selectProfile } from '../../store/server/session';
import { refusalText } from '../../utils/forms';
import useSavedMethods from './useSavedMethods';
import useScreenLock from './useScreenLock';

const REWARD = 'REWARD_CASH';

/** How the user means to pay `amount`. The details live in this form and nowhere else. */
export default function useChoice(amount, saveAtFirst) {
  const { t } = useTranslation();
  const profile = useSelector(selectProfile);
  const offers = useListPaymentMethodsQuery();
  const methods = useSavedMethods();
  const hasLock = useScreenLock();
  const known = knownDetails(profile);
  // `chosen` is a method's name or a saved method's id.
  const form = useKeptForm({
    defaultValues: {
      chosen: null,
      reward: '',
      save: Boolean(saveAtFirst),
      PHONE_BILLING: known,
    },
  });
  const [chosen, reward, wantsToSave] = useWatch({
    control: form.control,
    name: ['chosen', 'reward', 'save'],
  });

  const { rewardCash } = profile;
  const split = typed => tryRule(splitByReward, { amount, rewardCash }, typed);
  const { value: price, refusal: rewardRefusal } = split(reward);
  const { rewardPart = 0, charged = amount } = price ?? {};
  const setReward = won =>
    form.setValue('reward', won ? amountAsTyped(won) : '');

  const atFirst = saveAtFirst
    ? 'CREDIT_CARD'
    : methods.usual?.id ?? methods.lastMethod;
  const wanted = charged === 0 ? REWARD : chosen ?? atFirst;
  const saved = methods.saved.find(({ id }) => id === wanted);
  const method =
    saved?.method ?? (wanted in PAYMENT_METHODS ? wanted : methods.lastMethod);

  const offerOf = name => offers.data?.find(row => row.method === name);
  const offer = offerOf(method);
  const { fields, nextStep } =
    offer && !saved ? formOf(offer) : { fields: [], nextStep: 'UNLOCK' };
  const canSave = Boolean(offer?.canSave) && !saved;
  const save = canSave && hasLock && wantsToSave;

  /** Why a method, or a saved one, cannot be used now. */
  function whyNot({ method: name, id, expired }) {
    const tooLittle =
      name === REWARD && rewardCash > 0 && split(amount).refusal;
    return (
      (tooLittle && refusalText(tooLittle)) ||
      (expired && t('payment.saved.expired')) ||
      (id && !hasLock && t('payment.unlock.NO_LOCK')) ||
      offerOf(name)?.reason?.message
    );
  }

  const rewardThatWorks = rewardWithinMinimum(amount, charged, offer?.minimum);

  return {
    // The server says which methods have a form, so none is drawn before it has.
    isReady: Boolean(offer) && !methods.isLoading,
    loadError: offers.error,
    reload: offers.refetch,

    form,
    method,
    saved,
    allSaved: methods.saved,
    label: saved?.label ?? t(`rules.methods.${method}`),
    offer,
    fields,
    nextStep,
    whyNot,
    obstacle: whyNot(saved ?? { method }),
    choose(value) {
      if (value === REWARD) {
        return setReward(amount);
      }
      form.setValue('chosen', value);
      return charged === 0 && setReward(0);
    },

    canSave,
    hasLock,
    save,
    setSave: value => form.setValue('save', value),

    charged,
    rewardPart,
    rewardCash,
    rewardError: rewardRefusal && refusalText(rewardRefusal),
    rewardThatWorks,
    mostReward: Math.min(amount, rewardCash),
    setReward,

    hasTypedDetails: () =>
      Object.keys(PAYMENT_METHODS).some(name =>
        Object.entries(form.getValues(name) ?? {}).some(
          ([field, value]) => value && value !== known[field],
        ),
      ),

    /** Whether it can be paid. If not, the first field at fault takes the focus. */
    async validate() {
      if (rewardRefusal) {
        form.setFocus('reward');
        return false;
      }
      const names = fields.map(({ name }) => `${method}.${name}`);
      return names.length === 0 || form.trigger(names, { shouldFocus: true });
    },

    read: () => ({
      method,
      rewardPart,
      ...(saved ? { savedMethodId: saved.id } : { save }),
      ...(fields.length > 0 && {
        details: parsePaymentDetails(method, form.getValues(method)),
      }),
    }),
  };
}
