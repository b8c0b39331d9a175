import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { awaitsTap } from '../../../core/rules/index.js';
import { Button, NfcNotice, Notice, toast } from '../../components';
import { shareText } from '../../device/share';
import { selectNfc, selectOnline } from '../../store/device';
import { selectWaiting } from '../../store/server/session';
import ButtonPair from './ButtonPair';
import RequestPage from './RequestPage';
import useReceiptButton from './useReceiptButton';
import useRequestAction from './useRequestAction';
import { shareWords } from './words';

const NOTICES = {
  justSent: { tone: 'success', icon: 'message-check-outline' },
  paying: { tone: 'pending' },
  PAID: { tone: 'success', icon: 'cellphone-nfc' },
  held: { tone: 'pending' },
  LOADED: { tone: 'success' },
};

/** A request as the person who sent it sees it. */
export default function SentRequest({ request, justSent }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const online = useSelector(selectOnline);
  const nfc = useSelector(selectNfc);
  const button = useRequestAction(request);
  const receipt = useReceiptButton();
  const { recharges } = useSelector(selectWaiting);
  const { status, paying, remindedAt, card, amount, payerPhone } = request;

  const recharge = recharges.find(({ id }) => id === request.rechargeId);
  const held = status === 'PAID' && recharge && !awaitsTap(recharge);
  const stage = (paying && 'paying') || (held && 'held') || status;
  const notice = stage === 'SENT' && justSent ? 'justSent' : stage;

  const share = {
    icon: 'share-variant-outline',
    label: t('requests.share'),
    onPress: () =>
      shareText(shareWords(request)).catch(() =>
        toast(t('common.failed'), 'error'),
      ),
  };
  const loadNow = {
    icon: 'cellphone-nfc',
    label: t('requests.loadNow'),
    disabled: !online || nfc === 'UNSUPPORTED',
    onPress: () => navigation.navigate('Load', { id: request.rechargeId }),
  };
  const askAgain = {
    icon: 'refresh',
    label: t('requests.askAgain'),
    disabled: !online,
    onPress: () =>
      navigation.replace('NewRequest', {
        number: card.number,
        amount,
        payerPhone,
        message: request.message,
      }),
  };
  const main = {
    SENT: share,
    PAID: loadNow,
    held: receipt,
    LOADED: askAgain,
    DECLINED: askAgain,
    EXPIRED: askAgain,
  }[stage];
  const unanswered = stage === 'SENT';
  const lesser = unanswered
    ? button('withdraw')
    : request.rechargeId && !held && receipt;

  return (
    <RequestPage
      request={request}
      notices={
        <>
          {NOTICES[notice] && (
            <Notice
              {...NOTICES[notice]}
              title={t(`requests.sent.${notice}.title`)}
              message={t(`requests.sent.${notice}.message`)}
            />
          )}
          {stage === 'PAID' && <NfcNotice />}
        </>
      }
      actions={lesser && <Button {...lesser} compact kind="text" />}
      footer={
        main && (
          <ButtonPair
            main={main}
            lesser={unanswered && !remindedAt && button('remind')}
          />
        )
      }
    />
  );
}
