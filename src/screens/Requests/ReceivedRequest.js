import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { won } from '../../i18n';
import { Button, Notice } from '../../components';
import useMoneyAction from '../../hooks/useMoneyAction';
import { selectOnline } from '../../store/device';
import { useContacts } from '../../utils/contacts';
import { openApproval } from '../Payment/usePayment';
import ButtonPair from './ButtonPair';
import RequestPage from './RequestPage';
import useOtherParty from './useOtherParty';
import useReceiptButton from './useReceiptButton';
import useRequestAction from './useRequestAction';

const NOTICES = {
  paying: { tone: 'pending' },
  unfinished: { tone: 'pending' },
  PAID: { tone: 'info', icon: 'cellphone-nfc' },
  LOADED: { tone: 'success' },
  blocked: { tone: 'neutral', icon: 'cancel' },
};

/** A request as the person who is asked to pay sees it. */
export default function ReceivedRequest({ request }) {
  const { t } = useTranslation();
  const receipt = useReceiptButton();
  const open = useMoneyAction();
  const online = useSelector(selectOnline);
  const button = useRequestAction(request);
  const { isContact } = useOtherParty(request);
  const knowsContacts = useContacts().status === 'ready';
  const { id, status, paying, payment, blocked, amount } = request;

  const payable = status === 'SENT' && !paying;
  const unfinished = ['CODE', 'APPROVAL'].includes(payment?.waitingFor);
  const notices = [
    paying && (unfinished ? 'unfinished' : 'paying'),
    status,
    blocked && 'blocked',
  ].filter(name => NOTICES[name]);

  const pay = {
    label: t('requests.pay', { amount: won(amount) }),
    disabled: !payable || !online,
    onPress: () => open('PayRequest', { id }),
  };
  const approve = payment?.waitingFor === 'APPROVAL' && {
    label: t('payment.approval.open'),
    disabled: !online,
    onPress: () => openApproval(payment),
  };
  const cancel = unfinished && button('cancelPayment');
  const main = request.rechargeId ? receipt : approve || cancel || pay;
  const lesser = approve ? cancel : payable && button('decline');

  return (
    <RequestPage
      request={request}
      warning={
        payable &&
        knowsContacts &&
        !isContact && (
          <Notice
            tone="pending"
            icon="shield-alert-outline"
            title={t('requests.received.stranger.title')}
            message={t('requests.received.stranger.message')}
          />
        )
      }
      notices={notices.map(name => (
        <Notice
          key={name}
          {...NOTICES[name]}
          title={t(`requests.received.${name}.title`)}
          message={t(`requests.received.${name}.message`)}
        />
      ))}
      actions={
        <Button
          compact
          kind="text"
          {...button(blocked ? 'unblock' : 'block')}
        />
      }
      footer={
        <ButtonPair main={main} lesser={lesser && { ...lesser, icon: null }} />
      }
    />
  );
}
