import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import {
  balanceAfterLoad,
  parseRechargeAmount,
  tryRule,
} from '../../../core/rules/index.js';
import { won } from '../../i18n';
import {
  AmountPanel,
  Button,
  CardChooser,
  confirm,
  DetailRows,
  FieldNote,
  NfcNotice,
  Panel,
  Screen,
} from '../../components';
import { space } from '../../constants';
import { isRechargeable, selectCard } from '../../store/cards';
import { selectNfc, selectOnline } from '../../store/device';
import { selectWaitingAmount } from '../../store/server/recharges';
import { refusalText } from '../../utils/forms';

// What an amount looks like on its way to being right.
const HALF_TYPED = [
  'REQUIRED',
  'AMOUNT_TOO_SMALL',
  'AMOUNT_STEP',
  'AMOUNT_NOT_WHOLE',
];

function orderOf(card, typed, waiting) {
  const amount = parseRechargeAmount(typed);
  const { lastBalance: balance, maxBalance } = card;
  return {
    card,
    amount,
    newBalance: balanceAfterLoad({ balance, maxBalance, waiting, amount }),
  };
}

export default function AmountStep({
  number,
  typed,
  onCard,
  onType,
  onContinue,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const online = useSelector(selectOnline);
  const nfc = useSelector(selectNfc);
  const saved = useSelector(state => selectCard(state, number));
  const waiting = useSelector(state => selectWaitingAmount(state, number));
  const [typing, setTyping] = useState(false);
  const card = saved && isRechargeable(saved) ? saved : null;
  const { value: order, refusal } = card
    ? tryRule(orderOf, card, typed, waiting)
    : {};
  const patient = typing && HALF_TYPED.includes(refusal?.code);

  const withOrder = act => () => order ? act() : setTyping(false);
  const acceptsNoNfc = () =>
    confirm({
      tone: 'pending',
      icon: 'nfc-variant-off',
      title: t(`recharge.noNfc.${nfc}.title`),
      message: t(`recharge.noNfc.${nfc}.message`),
      confirmLabel: t('recharge.noNfc.anyway'),
    });
  async function goOn() {
    if (!['OFF', 'UNSUPPORTED'].includes(nfc) || (await acceptsNoNfc())) {
      onContinue(order);
    }
  }

  return (
    <Screen
      needsNetwork
      title={t('recharge.title')}
      testID="recharge"
      contentStyle={styles.content}
      footer={
        <Button
          label={t('recharge.continue')}
          disabled={!online || !card}
          onPress={withOrder(goOn)}
        />
      }
    >
      <NfcNotice />
      <CardChooser value={number} onChange={onCard} />
      {card && (
        <>
          <AmountPanel
            value={typed}
            error={refusal && !patient ? refusalText(refusal) : undefined}
            onChange={text => {
              setTyping(true);
              onType(text);
            }}
            onBlur={() => setTyping(false)}
          />
          <Panel testID="new-balance" style={styles.after}>
            <DetailRows
              rows={[
                {
                  label: t('recharge.rows.newBalance'),
                  value: order ? won(order.newBalance) : '–',
                  strong: true,
                },
              ]}
            />
          </Panel>
          {waiting > 0 && order && (
            <FieldNote
              hint={t('recharge.afterWaiting', { amount: won(waiting) })}
            />
          )}
          <Button
            kind="text"
            compact
            icon="hand-coin-outline"
            label={t('recharge.ask')}
            disabled={!online}
            onPress={withOrder(() =>
              navigation.navigate('NewRequest', {
                number,
                amount: order.amount,
              }),
            )}
          />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.md },
  after: { paddingVertical: 2 },
});
