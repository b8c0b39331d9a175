import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import { onForegroundChange } from '../../device/appState';
import { onUrl, openUrl } from '../../device/links';
import { logError } from '../../device/log';
import { useKeptState } from '../../hooks/kept';
import { money } from '../../store/server/account';
import { outcomesFound, outcomeTold } from '../../store/server/session';
import useEvery from '../../utils/useEvery';

// While a code is being typed, a check only notices that it has lapsed.
const CHECK_EVERY_MS = {
  CODE: 10000,
  APPROVAL: 3000,
  GATEWAY: 2000,
  REPLY: 2000,
};

export const openApproval = ({ approvalUrl }) =>
  openUrl(approvalUrl).catch(error => logError(error, 'approval page'));

/**
 * Follows one payment after another until one is paid. `pending` is the open one,
 * `error` says why the last step failed, and `tries` counts the payments begun.
 */
export default function usePayment({ pay, onPaid }) {
  const dispatch = useDispatch();
  // Kept with the form, so that an open payment is followed and not offered again.
  const [payment, setPayment] = useKeptState('payment', null);
  const [error, setError] = useState(null);
  const [busy, setBusy] = useState(false);
  const [tries, setTries] = useState(0);
  // Counts the user's steps, so that a check cannot undo one that overtook it.
  const step = useRef(0);
  const stepping = useRef(false);
  const pending = payment?.status === 'PENDING' ? payment : null;

  function follow(next) {
    step.current += 1;
    setPayment(next);
    if (next.status === 'FAILED') {
      setError({ ...next.refusal, fromServer: Boolean(next.refusal?.message) });
    }
    if (next.status === 'PENDING') {
      // If the user leaves now, Home takes over.
      dispatch(outcomesFound([next]));
    }
  }

  async function take(work) {
    if (stepping.current) {
      return;
    }
    stepping.current = true;
    step.current += 1;
    setBusy(true);
    setError(null);
    await work().then(follow, failure => {
      if (!failure.code) {
        logError(failure, 'payment');
      }
      setError(failure);
    });
    stepping.current = false;
    setBusy(false);
  }

  async function check() {
    const began = step.current;
    if (pending && !stepping.current) {
      const next = await dispatch(money('check', pending)).catch(failure => {
        const refusal = failure.fromServer
          ? { message: failure.message }
          : { code: failure.code };
        return failure.didNothing && { ...pending, status: 'FAILED', refusal };
      });
      if (next && began === step.current) {
        follow(next);
      }
    }
  }

  useEvery(CHECK_EVERY_MS[pending?.waitingFor], check);

  const cameBack = useEffectEvent(check);
  useEffect(() => {
    const watches = [
      onForegroundChange(inFront => inFront && cameBack()),
      onUrl(() => cameBack()),
    ];
    return () => watches.forEach(stop => stop());
  }, []);

  const arrive = useEffectEvent(() => {
    if (pending?.waitingFor === 'APPROVAL') {
      openApproval(pending);
    } else if (payment && !pending) {
      dispatch(outcomeTold(payment.key));
      if (payment.status === 'PAID') {
        onPaid(payment);
      }
    }
  });
  useEffect(() => {
    arrive();
  }, [payment?.key, payment?.status, payment?.waitingFor]);

  return {
    pending,
    error,
    tries,
    busy: busy || payment?.status === 'PAID',
    start(choice) {
      setTries(tries + 1);
      return take(() => pay(choice, payment));
    },
    giveCode: code =>
      take(() => dispatch(money('confirmPayment', pending, code))),
    cancel: () => take(() => dispatch(money('cancelPayment', pending))),
    dismissError: () => setError(null),
  };
}
