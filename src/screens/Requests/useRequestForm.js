import { useEffect } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSelector, useStore } from 'react-redux';
import {
  balanceAfterLoad,
  formatPhone,
  parsePhone,
  parseRechargeAmount,
  parseWords,
  TEXT_LIMITS,
  tryRule,
} from '../../../core/rules/index.js';
import { amountAsTyped } from '../../components/AmountPanel';
import { useKeptForm } from '../../hooks/kept';
import { isRechargeable, selectCards } from '../../store/cards';
import { selectIncoming } from '../../store/money/index.js';
import {
  nameUsedWith,
  selectRequestHolding,
} from '../../store/server/requests';
import { selectProfile } from '../../store/server/session';
import { validateWith } from '../../utils/forms';

const USUAL_AMOUNT = 10000;
const TYPED = ['payerPhone', 'amount', 'message', 'displayName'];

const parseMessage = text => parseWords(text, TEXT_LIMITS.message);
export const parseName = text => parseWords(text, TEXT_LIMITS.name);

function useField(control, name, rules) {
  const { field, fieldState } = useController({ control, name, rules });
  return { ...field, error: fieldState.error?.message };
}

/** NewRequest's fields, begun from its params. `sent`: the user's latest requests. */
export default function useRequestForm(params, sent) {
  const { t } = useTranslation();
  const profile = useSelector(selectProfile);
  const store = useStore();
  const cards = useSelector(selectCards).filter(isRechargeable);
  const cardOf = number => cards.find(card => card.number === number);
  const { control, handleSubmit, getFieldState, resetField, formState } =
    useKeptForm({
      mode: 'onTouched',
      defaultValues: {
        payerPhone: params.payerPhone ? formatPhone(params.payerPhone) : '',
        number: params.number ?? '',
        amount: amountAsTyped(params.amount ?? USUAL_AMOUNT),
        message: params.message ?? '',
        displayName: profile?.displayName ?? '',
      },
    });

  const fitsOn = card => text => {
    const amount = parseRechargeAmount(text);
    const { ready, unsure } = selectIncoming(store.getState(), card?.number);
    return (
      card &&
      balanceAfterLoad({
        amount,
        balance: card.lastBalance,
        maxBalance: card.maxBalance,
        waiting: ready + unsure,
      })
    );
  };

  const fields = {
    payerPhone: useField(control, 'payerPhone', {
      required: t('requests.new.noPayer'),
      validate: {
        mobile: validateWith(parsePhone),
        someoneElse: text =>
          parsePhone(text) !== profile.phone || t('requests.new.yourself'),
      },
    }),
    number: useField(control, 'number', {
      deps: 'amount',
      validate: {
        chosen: number => Boolean(cardOf(number)) || t('requests.new.noCard'),
        free: number =>
          !selectRequestHolding(store.getState(), number) ||
          t('requests.new.alreadyOpen.title'),
      },
    }),
    amount: useField(control, 'amount', {
      validate: (text, { number }) =>
        validateWith(fitsOn(cardOf(number)))(text),
    }),
    message: useField(control, 'message', {
      validate: validateWith(parseMessage),
    }),
    displayName: useField(control, 'displayName', {
      validate: validateWith(parseName),
    }),
  };

  // One is "우리 딸" to a parent and "Jiwoo" to a friend, so the name follows the payer.
  const payerPhone = tryRule(parsePhone, fields.payerPhone.value).value;
  const usualName =
    nameUsedWith(sent, payerPhone) ?? profile?.displayName ?? '';
  useEffect(() => {
    if (!getFieldState('displayName').isDirty) {
      resetField('displayName', { defaultValue: usualName });
    }
  }, [getFieldState, resetField, usualName]);

  const draftOf = values => ({
    payerPhone: parsePhone(values.payerPhone),
    card: cardOf(values.number),
    amount: parseRechargeAmount(values.amount),
    message: parseMessage(values.message),
    displayName: parseName(values.displayName),
  });

  return {
    fields,
    edited: TYPED.some(name => formState.dirtyFields[name]),
    submit: (onDraft, onErrors) =>
      handleSubmit(values => onDraft(draftOf(values)), onErrors),
  };
}
