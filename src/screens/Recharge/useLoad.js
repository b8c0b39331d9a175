import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { money } from '../../store/server/account';
import { rechargeReturned } from '../../store/server/recharges';
import useCardWrite from '../../hooks/useCardWrite';

/** Waits for the card and loads it, while `active`. Returns useCardWrite's progress. */
export default function useLoad({ recharge, aid, active }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  return useCardWrite({
    active,
    async write(session) {
      const tap = { ...session, aid, prompt: t('recharge.load.hold') };
      const result = await dispatch(money('load', recharge, tap));
      dispatch(rechargeReturned(result));
      return result.status !== 'PAID';
    },
  });
}
