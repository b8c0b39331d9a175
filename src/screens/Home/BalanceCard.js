import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { maskCardNumber } from '../../../core/rules/index.js';
import { CardFace, Gradient, Icon, Text, Touchable } from '../../components';
import {
  colors,
  gradients,
  radius,
  space,
  TOUCH_TARGET,
} from '../../constants';
import { selectLastCard } from '../../store/cards';
import { selectNfc } from '../../store/device';
import { cardLabel, cardName } from '../../utils/cardWords';
import useLargeText from '../../utils/useLargeText';
import Balance from '../Cards/Balance';
import RechargeButton from '../Cards/RechargeButton';

export default function BalanceCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const largeText = useLargeText();
  const card = useSelector(selectLastCard);
  if (!card) {
    return <NoCard />;
  }
  return (
    <Surface>
      <Touchable
        testID="last-card"
        onPress={() =>
          navigation.navigate('CardDetail', { number: card.number })
        }
      >
        <View style={styles.row}>
          <CardFace type={card.type} width={34} />
          <Text
            variant="strong"
            color={colors.gold}
            numberOfLines={1}
            maxFontSizeMultiplier={1.5}
            style={styles.name}
          >
            {cardName(card)}
          </Text>
          <Text
            variant="caption"
            color={colors.textSoftOnDark}
            maxFontSizeMultiplier={1.5}
            style={styles.number}
          >
            {maskCardNumber(card.number)}
          </Text>
          <Icon name="chevron-right" color={colors.gold} />
        </View>
        <Balance card={card} style={styles.balance}>
          <View style={styles.roomForButton} />
        </Balance>
      </Touchable>
      <RechargeButton
        card={card}
        aria-label={t('home.rechargeCard', { card: cardLabel(card) })}
        style={!largeText && styles.besideBalance}
      />
    </Surface>
  );
}

function NoCard() {
  const { t } = useTranslation();
  const largeText = useLargeText();
  const canRead = useSelector(selectNfc) !== 'UNSUPPORTED';
  return (
    <Surface>
      <View style={styles.row}>
        <View accessible style={styles.words}>
          <Text
            variant="heading"
            color={colors.white}
            maxFontSizeMultiplier={1.5}
          >
            {t('home.noCard.title')}
          </Text>
          {canRead && (
            <Text
              variant="small"
              color={colors.textSoftOnDark}
              maxFontSizeMultiplier={1.5}
            >
              {t('home.noCard.message')}
            </Text>
          )}
        </View>
        {!largeText && <CardFace type="OTHER" width={84} style={styles.face} />}
      </View>
    </Surface>
  );
}

function Surface({ children }) {
  return (
    <Gradient colors={gradients.balanceCard} style={styles.surface}>
      <View style={[styles.circle, styles.goldCircle]} />
      <View style={[styles.circle, styles.paleCircle]} />
      {children}
    </Gradient>
  );
}

const styles = StyleSheet.create({
  surface: {
    minHeight: 116,
    justifyContent: 'center',
    gap: 14,
    padding: space.lg,
    paddingVertical: 14,
    borderRadius: 22,
    borderWidth: 1,
    borderColor: colors.goldEdge,
    overflow: 'hidden',
  },
  circle: { position: 'absolute', borderRadius: radius.pill },
  goldCircle: {
    top: -44,
    right: -32,
    width: 116,
    height: 116,
    backgroundColor: colors.goldWash,
  },
  paleCircle: {
    bottom: -64,
    left: -28,
    width: 130,
    height: 130,
    opacity: 0.6,
    backgroundColor: colors.glass,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: { flex: 1, gap: space.xs },
  name: { flexShrink: 1 },
  balance: { marginTop: space.sm },
  // The button lies over the card's own press area, since buttons cannot nest.
  roomForButton: { height: TOUCH_TARGET },
  besideBalance: { position: 'absolute', top: 42, right: space.lg },
  number: { flexGrow: 1, flexShrink: 0 },
  face: { marginHorizontal: 2, transform: [{ rotate: '-8deg' }] },
});
