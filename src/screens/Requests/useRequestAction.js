import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { confirm, toast } from '../../components';
import { selectOnline } from '../../store/device';
import { money } from '../../store/server/account';
import { actOnRequest } from '../../store/server/requests';
import { errorText } from '../../utils/errorText';
import useOtherParty from './useOtherParty';

const call = name => request => actOnRequest(name, request.id);

// Those with a `tone` cannot be undone, or reach the other person, so they ask first.
const ACTIONS = {
  decline: { run: call('declineRequest'), icon: 'close', tone: 'error' },
  block: { run: call('blockRequester'), icon: 'cancel', tone: 'error' },
  unblock: { run: call('unblockRequester'), icon: 'account-check-outline' },
  withdraw: { run: call('withdrawRequest'), icon: 'undo', tone: 'error' },
  remind: { run: call('remindPayer'), icon: 'bell-ring-outline', tone: 'info' },
  cancelPayment: {
    run: ({ payment }) =>
      money('cancelPayment', { ...payment, kind: 'PAYMENT' }),
    icon: 'close',
    tone: 'error',
  },
};

/** Gives `button(name)`: the props of a Button that asks, acts and says how it went. */
export default function useRequestAction(request) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const online = useSelector(selectOnline);
  const { label: who } = useOtherParty(request);
  const [running, setRunning] = useState(null);

  return function button(name) {
    const { run, icon, tone } = ACTIONS[name];
    const say = part => t(`requests.actions.${name}.${part}`, { who });
    const ask = () =>
      confirm({
        icon,
        tone,
        title: say('title'),
        message: say('message'),
        confirmLabel: say('confirm'),
        cancelLabel: t('common.notNow'),
      });

    async function onPress() {
      if (tone && !(await ask())) {
        return;
      }
      setRunning(name);
      try {
        const outcome = await dispatch(run(request));
        // A payment may have gone through first; the screen then says so.
        if (!outcome || outcome.status === 'FAILED') {
          toast(say('done'));
        }
      } catch (error) {
        toast(errorText(error), 'error');
      } finally {
        setRunning(null);
      }
    }

    return {
      icon,
      label: say('label'),
      busy: running === name,
      disabled: !online || Boolean(running),
      onPress,
    };
  };
}
