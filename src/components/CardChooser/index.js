import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { colors, space } from '../../constants';
import { isRechargeable, selectCards } from '../../store/cards';
import { selectNfc } from '../../store/device';
import { balanceText, cardLabel } from '../../utils/cardWords';
import { formatAsOf } from '../../utils/dates';
import { onCardHeld } from '../../utils/heldCard';
import useLargeText from '../../utils/useLargeText';
import Button from '../Button';
import CardFace from '../CardFace';
import ChoiceSheet from '../ChoiceSheet';
import { FieldNote } from '../Field';
import Icon from '../Icon';
import Panel from '../Panel';
import Text from '../Text';

/**
 * One of the saved cards that can be recharged, by number. Without a usable
 * `value` it chooses the last one read, and it chooses any card that is
 * scanned from it or held to the phone.
 */
export default function CardChooser({ value, onChange, error }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const cards = useSelector(selectCards);
  const nfc = useSelector(selectNfc);
  const roomy = !useLargeText();
  const [open, setOpen] = useState(false);
  const [scanOpenedAt, setScanOpenedAt] = useState();
  const usable = cards.filter(isRechargeable);
  const card = usable.find(({ number }) => number === value);
  const scanned = cards.find(({ lastReadAt }) => lastReadAt > scanOpenedAt);

  const choose = useEffectEvent(number => {
    setScanOpenedAt(undefined);
    onChange(number);
  });
  const offered = [scanned, !card && usable[0]].find(one =>
    usable.includes(one),
  )?.number;
  useEffect(() => {
    if (offered) {
      choose(offered);
    }
  }, [offered]);

  function scan(params) {
    setOpen(false);
    setScanOpenedAt(new Date().toISOString());
    navigation.navigate('Scan', { thenBack: true, ...params });
  }
  const readHeld = useEffectEvent(() => scan({ presentedAt: Date.now() }));
  const focused = useIsFocused();
  useEffect(
    () => (focused ? onCardHeld(() => readHeld()) : undefined),
    [focused],
  );

  const scanButton = (
    <Button
      kind={card ? 'outline' : 'primary'}
      icon="cellphone-nfc"
      label={t(card ? 'payment.card.scanAnother' : 'payment.card.scan')}
      disabled={nfc === 'UNSUPPORTED'}
      onPress={() => scan()}
    />
  );

  return (
    <View testID="card-chooser" style={styles.stack}>
      {card ? (
        <Panel
          accessibilityHint={t('payment.card.change')}
          onPress={() => setOpen(true)}
          style={styles.row}
        >
          {roomy && <CardFace type={card.type} width={72} />}
          <View style={styles.words}>
            <Text variant="strong">{cardLabel(card)}</Text>
            <Text variant="title" color={colors.navy}>
              {balanceText(card)}
            </Text>
            <Text variant="caption" color={colors.textSoft}>
              {formatAsOf(card.lastReadAt)}
            </Text>
          </View>
          <Icon name="chevron-down" color={colors.goldText} />
        </Panel>
      ) : (
        <Panel style={styles.empty}>
          <Text color={colors.textSoft}>
            {t(
              nfc === 'UNSUPPORTED'
                ? 'errors.NFC_UNSUPPORTED'
                : 'payment.card.none',
            )}
          </Text>
          {scanButton}
        </Panel>
      )}
      <FieldNote
        error={scanned && !offered ? t('payment.card.readOnly') : error}
      />
      <ChoiceSheet
        visible={open}
        title={t('payment.card.choose')}
        value={value}
        options={usable.map(one => ({
          value: one.number,
          label: cardLabel(one),
          hint: `${balanceText(one)} · ${formatAsOf(one.lastReadAt)}`,
          leading: <CardFace type={one.type} width={52} />,
        }))}
        footer={scanButton}
        onChoose={number => {
          setScanOpenedAt(undefined);
          onChange(number);
        }}
        onClose={() => setOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: space.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
  empty: { gap: space.md },
});
