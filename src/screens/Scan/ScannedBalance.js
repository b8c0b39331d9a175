import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { won } from '../../i18n';
import { Gradient, Text } from '../../components';
import { colors, gradients, radius, space } from '../../constants';
import { selectCard } from '../../store/cards';
import { cardLabel } from '../../utils/cardWords';

/** The balance, shown while the card's history is still being read. */
export default function ScannedBalance({ card }) {
  const { t } = useTranslation();
  const nickname = useSelector(
    state => selectCard(state, card.number)?.nickname,
  );
  const hasBalance = card.balance !== null;
  return (
    <Gradient
      accessible
      aria-live="assertive"
      colors={gradients.balanceCard}
      testID="scanned-balance"
      style={styles.panel}
    >
      <Text center variant="label" color={colors.gold}>
        {cardLabel({ ...card, nickname })}
      </Text>
      <Text
        center
        variant={hasBalance ? 'display' : 'title'}
        color={colors.white}
      >
        {hasBalance ? won(card.balance) : t('scan.noBalance')}
      </Text>
    </Gradient>
  );
}

const styles = StyleSheet.create({
  panel: {
    alignSelf: 'stretch',
    gap: 2,
    padding: space.lg,
    borderRadius: radius.card,
  },
});
