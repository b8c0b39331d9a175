import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { maskCardNumber } from '../../../core/rules/index.js';
import { CardFace, Gradient, Icon, Text, Touchable } from '../../components';
import { colors, gradients, radius, space } from '../../constants';
import { selectLastCard } from '../../store/cards';
import { selectNfc } from '../../store/device';
import { cardName } from '../../utils/cardWords';
import useLargeText from '../../utils/useLargeText';
import Balance from '../Cards/Balance';

export default function BalanceCard() {
  const navigation = useNavigation();
  const card = useSelector(selectLastCard);
  if (!card) {
    return <NoCard />;
  }
  return (
    <Touchable
      testID="last-card"
      onPress={() => navigation.navigate('CardDetail', { number: card.number })}
    >
      <Surface>
        <View style={styles.row}>
          <View style={styles.tag}>
            <Text
              variant="label"
              color={colors.gold}
              numberOfLines={1}
              maxFontSizeMultiplier={1.5}
            >
              {cardName(card)}
            </Text>
          </View>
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
        <View style={[styles.row, styles.wrap]}>
          <Balance card={card} />
          <CardFace type={card.type} width={84} style={styles.face} />
        </View>
      </Surface>
    </Touchable>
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
  wrap: { flexWrap: 'wrap' },
  words: { flex: 1, gap: space.xs },
  tag: {
    flexShrink: 1,
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.goldEdge,
  },
  number: { flexGrow: 1, flexShrink: 0 },
  face: { marginHorizontal: 2, transform: [{ rotate: '-8deg' }] },
});
