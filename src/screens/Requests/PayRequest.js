import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { money } from '../../store/server/account';
import { requestPaid, useRequestQuery } from '../../store/server/requests';
import Checkout from '../Payment/Checkout';
import useOtherParty from './useOtherParty';
import { partiesOf } from './words';

/** Checkout for the request beneath it, which is where the payer returns to. */
export default function PayRequest({ navigation, route: { params } }) {
  const { id } = params;
  const { data: request } = useRequestQuery(id);
  // Closed meanwhile, or no longer known after a new sign-in: its page says why.
  const cannotPay = !request || Boolean(request.reason);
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
  ) : null;
}

function RequestCheckout({ request, onPaid }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { label } = useOtherParty(request);
  const summary = partiesOf(request, label);
  return (
    <Checkout
      title={t('requests.checkout.title')}
      amount={request.amount}
      detail={summary.map(row => row.value).join(' · ')}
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
