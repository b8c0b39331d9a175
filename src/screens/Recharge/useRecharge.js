import { useDispatch } from 'react-redux';
import { recover } from '../../store/server/account';
import { useGetRechargeQuery } from '../../store/server/recharges';
import useEvery from '../../utils/useEvery';
import { lookOf } from './looks';

const MAY_CHANGE = ['CREATED', 'LOADING', 'REFUNDING'];
const ASK_EVERY_MS = 4000;

/**
 * One recharge, kept current while it may change by itself: asking also sends a
 * proof that is still on the phone. `known` stands in until the server answers.
 */
export default function useRecharge(id, { known } = {}) {
  const dispatch = useDispatch();
  const { currentData, error, refetch } = useGetRechargeQuery(id);
  const recharge = currentData ?? known;
  const unsettled = recharge && MAY_CHANGE.includes(lookOf(recharge).state);
  useEvery(unsettled && ASK_EVERY_MS, () => dispatch(recover()));
  return { recharge, error, refetch };
}
