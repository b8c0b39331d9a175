import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { holdsCard } from '../../../core/rules/index.js';
import { Button, NfcNotice, Notice, toast } from '../../components';
import { shareText } from '../../device/share';
import { selectNfc, selectOnline } from '../../store/device';
import { awaitsCard } from '../../store/money/index.js';
import ButtonPair from './ButtonPair';
import RequestPage from './RequestPage';
import useReceiptButton from './useReceiptButton';
import useRequestButtons from './useRequestButtons';

const TEXT_LOOKS = {
  WAITING: { tone: 'info', icon: 'message-processing-outline' },
  SENT: { tone: 'success', icon: 'message-check-outline' },
  FAILING: { tone: 'pending', icon: 'message-alert-outline' },
  NOT_SENT: { tone: 'pending', icon: 'message-alert-outline' },
};

/** A request as the person who sent it sees it. */
export default function SentRequest({ request, justSent }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const online = useSelector(selectOnline);
  const nfc = useSelector(selectNfc);
  const { withdraw, remind } = useRequestButtons(request);
  const receipt = useReceiptButton();
  const { card, amount, payerPhone, message, link, rechargeId } = request;
  const unanswered = request.stage === 'UNPAID';
  const canLoad = awaitsCard(request);

  // An allowance that the gateway was slow over still goes straight on to the card.
  const goesOn = useIsFocused() && justSent && request.byAllowance && canLoad;
  useEffect(() => {
    if (goesOn) {
      navigation.replace('Load', { id: rechargeId });
    }
  }, [navigation, goesOn, rechargeId]);

  const share = unanswered && {
    icon: 'share-variant-outline',
    label: t('requests.share'),
    onPress: () =>
      shareText(t('requests.shareText', { amount, link })).catch(() =>
        toast(t('common.failed'), 'error'),
      ),
  };
  const loadNow = canLoad && {
    icon: 'cellphone-nfc',
    label: t(`requests.${request.stage === 'READY' ? 'loadNow' : 'holdAgain'}`),
    disabled: !online || nfc === 'UNSUPPORTED',
    onPress: () => navigation.navigate('Load', { id: rechargeId }),
  };
  const askAgain = !holdsCard(request) && {
    icon: 'refresh',
    label: t('requests.askAgain'),
    disabled: !online,
    onPress: () =>
      navigation.replace('NewRequest', {
        number: card.number,
        amount,
        payerPhone,
        message,
      }),
  };
  const main = share || loadNow || askAgain;
  const lesser = unanswered ? withdraw : rechargeId && receipt;

  return (
    <RequestPage
      request={request}
      notices={
        unanswered ? <TextNotice request={request} /> : canLoad && <NfcNotice />
      }
      actions={lesser && <Button {...lesser} compact kind="text" />}
      footer={
        main && (
          <ButtonPair
            main={main}
            lesser={unanswered && !request.remindedAt && remind}
          />
        )
      }
    />
  );
}

/** What is known of the text that brings the request to its payer. */
function TextNotice({ request: { text, byAllowance } }) {
  const { t } = useTranslation();
  return (
    <>
      {byAllowance && <Notice message={t('requests.allowanceFailed')} />}
      {text && (
        <Notice
          {...TEXT_LOOKS[text]}
          title={t(`requests.texts.${text}.title`)}
          message={t(`requests.texts.${text}.message`)}
        />
      )}
    </>
  );
}
