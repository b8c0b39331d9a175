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
import { sendRequest } from '../../store/server/requests';
import { selectProfile } from '../../store/server/session';
import { cardLabel } from '../../utils/cardWords';
import { useContact } from '../../utils/contacts';
import { errorText } from '../../utils/errorText';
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
  const sender = [displayName, profile && formatPhone(profile.phone)];

  async function send() {
    setProgress({ sending: true });
    try {
      onSent(await dispatch(sendRequest(draft)));
    } catch (error) {
      setProgress({
        problem: error.unanswered ? t('requests.new.unsure') : errorText(error),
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
      <Text variant="small" color={colors.textSoft}>
        {t('requests.new.terms')}
      </Text>
    </Sheet>
  );
}
