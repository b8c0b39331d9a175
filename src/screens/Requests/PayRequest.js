import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { Screen, StateView } from '../../components';
import { useRequest } from '../../hooks/useFollowed';
import { payRequest } from '../../store/money/index.js';
import CheckoutFor from './CheckoutFor';
import useOtherParty from './useOtherParty';

/** Checkout for the request beneath it, which is where the payer returns to. */
export default function PayRequest({ navigation, route: { params } }) {
  const { t } = useTranslation();
  const { id } = params;
  const { item: request, error } = useRequest(id);
  // Closed meanwhile, or not to be had after a new sign-in: its page says why.
  // Checkout itself tells of one that was paid elsewhere.
  const cannotPay = request ? request.stage === 'FAILED' : Boolean(error);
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
  return (
    <CheckoutFor
      title={t('requests.checkout.title')}
      person={useOtherParty(request)}
      card={request.card}
      amount={request.amount}
      pay={choice => dispatch(payRequest({ ...choice, request }))}
      onPaid={onPaid}
    />
  );
}
