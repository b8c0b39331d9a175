import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { Screen, StateView } from '../../components';
import { money } from '../../store/server/account';
import { requestPaid, useRequestQuery } from '../../store/server/requests';
import Checkout from '../Payment/Checkout';
import useOtherParty from './useOtherParty';
import { partiesOf } from './words';

/** Checkout for the request beneath it, which is where the payer returns to. */
export default function PayRequest({ navigation, route: { params } }) {
  const { t } = useTranslation();
  const { id } = params;
  const { data: request, isError } = useRequestQuery(id);
  // Closed meanwhile, or not to be had after a new sign-in: its page says why.
  const cannotPay = request ? Boolean(request.reason) : isError;
  useEffect(() => {
    if (cannotPay) {
      navigation.popTo('Request', { id });
    }
  }, [navigation, id, cannotPay]);

  return request ? (
    <RequestCheckout
      request={request}
      onPaid={() => navigation.popTo('Request', { id, showReceipt: true })}
    />
  ) : (
    <Screen needsNetwork title={t('requests.checkout.title')}>
      <StateView state="loading" />
    </Screen>
  );
}

function RequestCheckout({ request, onPaid }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { name, number } = useOtherParty(request);
  const summary = partiesOf(request, [name, number].filter(Boolean).join('\n'));
  return (
    <Checkout
      title={t('requests.checkout.title')}
      amount={request.amount}
      detail={summary.map(row => row.value).join('\n')}
      summary={summary}
      pay={choice =>
        dispatch(money('payRequest', { ...choice, id: request.id }))
      }
      onPaid={payment => {
        dispatch(requestPaid(request, payment));
        onPaid();
      }}
    />
  );
}
