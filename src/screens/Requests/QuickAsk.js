import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { withinAllowance } from '../../../core/rules/index.js';
import {
  Button,
  Icon,
  IconWell,
  Panel,
  RowLabel,
  toast,
  Touchable,
} from '../../components';
import { colors, space } from '../../constants';
import { isRechargeable } from '../../store/cards';
import { selectOnline, selectRefused } from '../../store/device';
import { selectIncoming } from '../../store/money/index.js';
import { usePayersQuery } from '../../store/server/payees';
import {
  askFor,
  nameUsedWith,
  selectRequestHolding,
  useLatestSent,
} from '../../store/server/requests';
import { selectProfile } from '../../store/server/session';
import { useContact } from '../../utils/contacts';
import { routeAfterSending, sendingErrorText } from './afterSending';

/**
 * Beneath a saved card's balance: what is left of its allowance and, when the balance
 * is `low`, one tap that uses it or else repeats the last request.
 */
export default function QuickAsk({ card, low }) {
  const canAsk = useSelector(
    state => Boolean(selectProfile(state)) && !selectRefused(state, 'phone'),
  );
  return canAsk && isRechargeable(card) && <Offers card={card} low={low} />;
}

/** Whom to ask and for how much: within an allowance if one has room, or as last time. */
function nextRequest(sent, giver) {
  const last = sent.find(({ payerPhone }) => payerPhone);
  const allowed =
    giver && withinAllowance(giver.lastAmount, giver.allowance.left);
  if (allowed) {
    return { payerPhone: giver.phone, amount: allowed, byAllowance: true };
  }
  return last && { payerPhone: last.payerPhone, amount: last.amount };
}

function Offers({ card, low }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: payers = [] } = usePayersQuery();
  const sent = useLatestSent();
  const isOnItsWay = useSelector(
    state =>
      Boolean(selectRequestHolding(state, card.number)) ||
      selectIncoming(state, card.number).ready > 0,
  );

  const isThisCard = one => one.card.number === card.number;
  const [giver] = payers
    .filter(payer => isThisCard(payer) && payer.allowance)
    .sort((a, b) => b.allowance.left - a.allowance.left);
  const { name, number } = useContact(giver?.phone);
  const next = nextRequest([...sent.filter(isThisCard), ...sent], giver);
  const button = low && next && !isOnItsWay && (
    <AskButton {...next} card={card} sent={sent} />
  );

  if (!giver) {
    return button;
  }
  return (
    <Panel testID="allowance-offer" style={styles.panel}>
      <Touchable
        style={styles.row}
        onPress={() => navigation.navigate('Payees')}
      >
        <IconWell icon="calendar-sync-outline" />
        <RowLabel
          label={t('payees.allowance.left', { left: giver.allowance.left })}
          hint={t('payees.allowance.from', { who: name ?? number })}
        />
        <Icon name="chevron-right" color={colors.goldText} />
      </Touchable>
      {button}
    </Panel>
  );
}

function AskButton({ byAllowance, sent, ...fields }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const online = useSelector(selectOnline);
  const { payerPhone, amount } = fields;
  const { name, number } = useContact(payerPhone);
  const [sending, setSending] = useState(false);

  async function send() {
    setSending(true);
    try {
      const displayName = nameUsedWith(sent, payerPhone);
      const request = await dispatch(askFor({ ...fields, displayName }));
      navigation.navigate(...routeAfterSending(request));
    } catch (error) {
      toast(sendingErrorText(error), 'error');
    }
    setSending(false);
  }

  return (
    <Button
      compact
      kind={byAllowance ? 'primary' : 'outline'}
      icon={byAllowance ? 'lightning-bolt' : 'hand-coin-outline'}
      label={t(`requests.quick.${byAllowance ? 'allowance' : 'again'}`, {
        who: name ?? number,
        amount,
      })}
      busy={sending}
      disabled={!online}
      onPress={send}
    />
  );
}

const styles = StyleSheet.create({
  panel: { gap: space.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
});
