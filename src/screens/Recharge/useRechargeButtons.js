import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { confirm } from '../../components';
import { selectOnline } from '../../store/device';
import {
  cancelPayment,
  cancelRecharge,
  takeRefundAsReward,
} from '../../store/money/index.js';

/** Props for the Buttons that undo a recharge after asking, and why the last one failed. */
export default function useRechargeButtons({ id, amount }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const online = useSelector(selectOnline);
  const [busy, setBusy] = useState(false);
  const [error, setError] = useState(null);

  const button = (topic, thunk) => ({
    kind: 'outline',
    label: t(`${topic}.action`),
    busy,
    disabled: !online,
    async onPress() {
      const isSure = await confirm({
        tone: 'pending',
        icon: 'undo-variant',
        title: t(`${topic}.title`),
        message: t(`${topic}.message`, { amount }),
        confirmLabel: t(`${topic}.action`),
        cancelLabel: t(`${topic}.keep`),
      });
      if (isSure) {
        setBusy(true);
        setError(null);
        await dispatch(thunk(id)).catch(setError);
        setBusy(false);
      }
    },
  });

  return {
    busy,
    error,
    cancelPayment: button('recharge.paying.cancel', cancelPayment),
    refund: button('recharge.cancel', cancelRecharge),
    takeAsReward: button('recharge.takeAsReward', takeRefundAsReward),
  };
}
