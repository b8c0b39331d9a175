import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { formatWon } from '../../../core/rules/index.js';
import { Button, Notice } from '../../components';
import useMoneyAction from '../../navigation/useMoneyAction';
import { selectOnline } from '../../store/device';
import { useContacts } from '../../utils/contacts';
import ButtonPair from './ButtonPair';
import PayerReceipt from './PayerReceipt';
import RequestPage from './RequestPage';
import useOtherParty from './useOtherParty';
import useRequestAction from './useRequestAction';

const NOTICES = {
  stranger: { tone: 'pending', icon: 'shield-alert-outline' },
  paying: { tone: 'pending' },
  unfinished: { tone: 'pending' },
  PAID: { tone: 'info', icon: 'cellphone-nfc' },
  LOADED: { tone: 'success' },
  blocked: { tone: 'neutral', icon: 'cancel' },
};

/** A request as the person who is asked to pay sees it. */
export default function ReceivedRequest({ request, showReceipt }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const open = useMoneyAction();
  const online = useSelector(selectOnline);
  const button = useRequestAction(request);
  const { isContact } = useOtherParty(request);
  const knowsContacts = useContacts().status === 'ready';
  const { id, status, paying, payment, blocked, amount } = request;

  const payable = status === 'SENT' && !paying;
  const paid = payment?.status === 'PAID';
  const unfinished = ['CODE', 'APPROVAL'].includes(payment?.waitingFor);
  const notices = [
    payable && knowsContacts && !isContact && 'stranger',
    paying && (unfinished ? 'unfinished' : 'paying'),
    status,
    blocked && 'blocked',
  ].filter(name => NOTICES[name]);

  const pay = {
    label: t('requests.pay', { amount: formatWon(amount) }),
    disabled: !payable || !online,
    onPress: () => open('PayRequest', { id }),
  };
  const receipt = {
    kind: 'outline',
    icon: 'receipt-text-outline',
    label: t('requests.receipt.open'),
    onPress: () => navigation.setParams({ showReceipt: true }),
  };
  const main = paid ? receipt : unfinished ? button('cancelPayment') : pay;

  return (
    <RequestPage
      request={request}
      notices={notices.map(name => (
        <Notice
          key={name}
          {...NOTICES[name]}
          title={t(`requests.received.${name}.title`)}
          message={t(`requests.received.${name}.message`)}
        />
      ))}
      actions={
        <Button kind="text" {...button(blocked ? 'unblock' : 'block')} />
      }
      footer={
        <ButtonPair
          main={main}
          lesser={payable && { ...button('decline'), icon: null }}
        />
      }
      overlay={
        paid && (
          <PayerReceipt
            request={request}
            visible={Boolean(showReceipt)}
            onClose={() => navigation.setParams({ showReceipt: false })}
          />
        )
      }
    />
  );
}
