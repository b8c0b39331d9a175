import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { StatusBadge, Text } from '../../components';
import { colors, space } from '../../constants';
import { balanceText, isLow } from '../../utils/cardWords';
import { formatAsOf } from '../../utils/dates';

/** A card's last balance, never without its "as of". */
export default function Balance({ card, dark = true }) {
  const { t } = useTranslation();
  const figure = dark ? 'money' : 'title';
  return (
    <View accessible style={styles.balance}>
      <Text
        variant={card.lastBalance === null ? 'heading' : figure}
        color={dark ? colors.white : colors.navy}
        maxFontSizeMultiplier={dark ? 1.3 : 1.6}
        testID="balance"
      >
        {balanceText(card)}
      </Text>
      <Text
        variant="caption"
        color={dark ? colors.textSoftOnDark : colors.textSoft}
        maxFontSizeMultiplier={1.5}
      >
        {formatAsOf(card.lastReadAt)}
      </Text>
      {isLow(card) && (
        <StatusBadge tone="pending" label={t('cards.low')} style={styles.low} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  balance: { flexGrow: 1, maxWidth: '100%' },
  low: { alignSelf: 'flex-start', marginTop: space.xs },
});
