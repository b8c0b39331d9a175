import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Button, Notice } from '../../components';
import useMoneyAction from '../../hooks/useMoneyAction';
import { selectOnline } from '../../store/device';
import { useContacts } from '../../utils/contacts';
import ButtonPair from './ButtonPair';
import RequestPage from './RequestPage';
import useOtherParty from './useOtherParty';
import useReceiptButton from './useReceiptButton';
import useRequestButtons from './useRequestButtons';

/** A request as the person who is asked to pay sees it. */
export default function ReceivedRequest({ request }) {
  const { t } = useTranslation();
  const receipt = useReceiptButton();
  const open = useMoneyAction();
  const online = useSelector(selectOnline);
  const { decline, block, unblock } = useRequestButtons(request);
  const { id, stage, outdated, payment, payee, blocked, amount } = request;

  const payable = stage === 'UNPAID' && !outdated;
  const pay = {
    label: t('requests.pay', { amount }),
    disabled: !payable || !online,
    onPress: () => open('PayRequest', { id }),
  };
  const finish = stage === 'NEEDS_USER' && {
    label: t('requests.finishPayment'),
    disabled: !online,
    onPress: () => open('FinishPayment', { id: payment.rechargeId }),
  };

  return (
    <RequestPage
      request={request}
      warning={payable && <StrangerWarning request={request} />}
      notices={
        blocked ? (
          <Notice
            tone="neutral"
            icon="cancel"
            title={t('requests.blocked.notice.title')}
            message={t('requests.blocked.notice.message')}
          />
        ) : (
          payee &&
          request.rechargeId && (
            <Button
              compact
              kind="outline"
              icon="account-heart-outline"
              label={t('requests.toPayee')}
              onPress={() => open('Payee', { id: payee.id })}
            />
          )
        )
      }
      actions={<Button compact kind="text" {...(blocked ? unblock : block)} />}
      footer={
        <ButtonPair
          main={request.rechargeId ? receipt : finish || pay}
          lesser={payable && { ...decline, icon: null }}
        />
      }
    />
  );
}

/** For anyone whom the payer has no name for, also when Contacts cannot be read. */
function StrangerWarning({ request }) {
  const { t } = useTranslation();
  const { name } = useOtherParty(request);
  const { status } = useContacts();
  return (
    !name &&
    status !== 'loading' && (
      <Notice
        tone="pending"
        icon="shield-alert-outline"
        title={t(
          `requests.stranger.${status === 'ready' ? 'unsaved' : 'unchecked'}`,
        )}
        message={t('requests.stranger.message')}
      />
    )
  );
}
