import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { maskCardNumber } from '../../../core/rules/index.js';
import {
  BandedCard,
  CardFace,
  Icon,
  IconButton,
  StatusBadge,
  Text,
  Touchable,
} from '../../components';
import { colors, space } from '../../constants';
import { cardLabel, cardTypeName } from '../../utils/cardWords';
import Balance from './Balance';

export default function CardItem({ card, onOpen, onRename, onForget }) {
  const { t } = useTranslation();
  const named = { card: cardLabel(card) };
  const actions = (
    <View style={styles.actions}>
      <IconButton
        kind="onDark"
        icon="pencil-outline"
        label={t('cards.list.renameCard', named)}
        onPress={onRename}
      />
      <IconButton
        kind="onDark"
        icon="trash-can-outline"
        label={t('cards.list.forgetCard', named)}
        onPress={onForget}
      />
    </View>
  );
  return (
    <BandedCard
      title={`${cardTypeName(card.type)}  ${maskCardNumber(card.number)}`}
      badge={actions}
      bodyStyle={styles.body}
      testID="saved-card"
    >
      <Touchable onPress={onOpen} style={styles.row}>
        <View style={styles.face}>
          <CardFace type={card.type} number={card.number} width={88} />
          {card.fareClass && (
            <StatusBadge
              tone={card.fareClass === 'ADULT' ? 'neutral' : 'success'}
              label={t(`cards.fareClasses.${card.fareClass}`)}
            />
          )}
        </View>
        <View style={styles.words}>
          {card.nickname ? (
            <Text variant="strong" maxFontSizeMultiplier={1.5}>
              {card.nickname}
            </Text>
          ) : null}
          <Balance card={card} dark={false} />
        </View>
        <Icon name="chevron-right" color={colors.goldText} />
      </Touchable>
    </BandedCard>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', margin: -space.sm, marginRight: -space.md },
  body: { padding: 0 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.lg,
    paddingRight: space.md,
  },
  face: { alignItems: 'center', gap: 6 },
  words: { flex: 1, marginLeft: 14 },
});
