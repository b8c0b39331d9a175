import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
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
import { selectNfc, selectOnline } from '../../store/device';
import { refusalText } from '../../utils/forms';
import useOrder from '../Payment/useOrder';

// What an amount looks like on its way to being right.
const HALF_TYPED = [
  'REQUIRED',
  'AMOUNT_TOO_SMALL',
  'AMOUNT_STEP',
  'AMOUNT_NOT_WHOLE',
];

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
  const { card, order, refusal, incoming } = useOrder(number, typed);
  const [typing, setTyping] = useState(false);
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
          {['ready', 'unsure'].map(
            kind =>
              order &&
              incoming[kind] > 0 && (
                <FieldNote
                  key={kind}
                  hint={t(`payment.incoming.${kind}`, {
                    amount: incoming[kind],
                  })}
                />
              ),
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
