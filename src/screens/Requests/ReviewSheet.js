import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { formatPhone } from '../../../core/rules/index.js';
import {
  Button,
  DetailRows,
  Notice,
  OfflineBanner,
  Sheet,
  Text,
} from '../../components';
import { colors } from '../../constants';
import { selectOnline } from '../../store/device';
import { usePayersQuery } from '../../store/server/payees';
import { askFor } from '../../store/server/requests';
import { selectProfile } from '../../store/server/session';
import { cardLabel } from '../../utils/cardWords';
import { useContact } from '../../utils/contacts';
import { sendingErrorText } from './afterSending';
import Ask from './Ask';

/** The last look at `draft`: {payerPhone, card, amount, message, displayName}. */
export default function ReviewSheet({ draft, onSent, onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const online = useSelector(selectOnline);
  const profile = useSelector(selectProfile);
  const payer = useContact(draft.payerPhone);
  const [{ sending, problem }, setProgress] = useState({});
  const { card, amount, message, displayName } = draft;
  const sender = [profile && formatPhone(profile.phone), displayName];
  const left = usePayersQuery().data?.find(
    one => one.phone === draft.payerPhone && one.card.number === card.number,
  )?.allowance?.left;

  async function send() {
    setProgress({ sending: true });
    try {
      onSent(await dispatch(askFor(draft)));
    } catch (error) {
      setProgress({
        problem: sendingErrorText(error),
      });
    }
  }

  return (
    <Sheet
      visible
      testID="request-review"
      title={t('requests.new.reviewTitle')}
      onClose={() => sending || onClose()}
      footer={
        <>
          {problem ? (
            <Notice tone="error" message={problem} />
          ) : (
            <OfflineBanner />
          )}
          <Button
            icon="send-outline"
            label={t('requests.new.send')}
            busy={sending}
            disabled={!online}
            onPress={send}
          />
        </>
      }
    >
      <Ask
        own
        person={payer}
        amount={amount}
        message={message}
        card={{ type: card.type, label: cardLabel(card) }}
      />
      <DetailRows
        rows={[
          {
            label: t('requests.new.shownAs'),
            value: sender.filter(Boolean).join('\n'),
          },
        ]}
      />
      {amount > left && (
        <Notice message={t('requests.new.overAllowance', { left })} />
      )}
      <Text variant="small" color={colors.textSoft}>
        {t(`requests.new.${amount <= left ? 'withinAllowance' : 'terms'}`, {
          left,
        })}
      </Text>
    </Sheet>
  );
}
