import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { confirm } from '../../components';
import { onUrl, openUrl } from '../../device/links';
import { logError } from '../../device/log';
import { useKeptState } from '../../hooks/kept';
import { useRecharge } from '../../hooks/useFollowed';
import {
  cancelPayment,
  confirmPayment,
  isBeingPaid,
  tookMoney,
} from '../../store/money/index.js';
import { errorText } from '../../utils/errorText';

export const openApproval = ({ payment }) =>
  openUrl(payment.approvalUrl).catch(error => logError(error, 'approval page'));

/** Why a payment that is no longer open has not led on to the card. */
function troubleWith(recharge) {
  if (!recharge || isBeingPaid(recharge) || tookMoney(recharge)) {
    return null;
  }
  return recharge.stage === 'FAILED'
    ? { ...recharge.refusal, declined: Boolean(recharge.payment) }
    : { earlierId: recharge.id };
}

/**
 * Takes one payment after another until one is paid. `pay(choice, lastTry)` resolves
 * to a recharge's Item, or `resumeId` names one that is open already. `pending` is
 * the open one, `error` says why the last step failed, and `tries` counts those begun.
 */
export default function usePayment({ pay, resumeId = null, onPaid }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  // Kept with the form, so that an open payment is followed and not offered again.
  const [id, setId] = useKeptState('payment', resumeId);
  const { item, refresh } = useRecharge(id);
  const [error, setError] = useState(null);
  const [isDismissed, setDismissed] = useState(false);
  const [busy, setBusy] = useState(false);
  const [tries, setTries] = useState(0);
  const isStepping = useRef(false);
  const isPaid = Boolean(item) && tookMoney(item);

  async function step(work) {
    if (isStepping.current) {
      return;
    }
    isStepping.current = true;
    setBusy(true);
    setError(null);
    setDismissed(false);
    await work().catch(failure => {
      if (!failure.code) {
        logError(failure, 'payment');
      }
      setError(failure);
    });
    isStepping.current = false;
    setBusy(false);
  }

  async function start(choice) {
    setTries(tries + 1);
    const begun = await pay(choice, item);
    setId(begun.id);
    if (begun.stage === 'NEEDS_USER' && begun.payment.approvalUrl) {
      openApproval(begun);
    }
  }

  const cancel = () =>
    dispatch(cancelPayment(id)).catch(failure =>
      failure.code === 'TOO_LATE_TO_CANCEL'
        ? confirm({
            tone: 'pending',
            icon: 'check-bold',
            title: t('recharge.paying.tooLate'),
            message: errorText(failure),
            cancelLabel: null,
          })
        : Promise.reject(failure),
    );

  // The provider's page comes back by a link.
  useEffect(() => (id ? onUrl(refresh) : undefined), [id, refresh]);

  const goOn = useEffectEvent(() => onPaid(item));
  useEffect(() => {
    if (isPaid && !busy) {
      goOn();
    }
  }, [isPaid, busy]);

  return {
    pending: item && isBeingPaid(item) ? item : null,
    error: busy || isDismissed ? null : error ?? troubleWith(item),
    tries,
    busy: busy || isPaid,
    start: choice => step(() => start(choice)),
    giveCode: code => step(() => dispatch(confirmPayment(id, code))),
    cancel: () => step(cancel),
    dismissError: () => setDismissed(true),
  };
}
