import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isLow, journeysLeft } from '../../../core/card/index.js';
import { Text } from '../../components';
import { colors, space } from '../../constants';
import { balanceText } from '../../utils/cardWords';
import { formatAsOf } from '../../utils/dates';

const ON_DARK = {
  figure: 'money',
  ink: colors.white,
  soft: colors.textSoftOnDark,
  enough: colors.gold,
  low: colors.pendingOnDark,
};
const ON_LIGHT = {
  figure: 'title',
  ink: colors.navy,
  soft: colors.textSoft,
  enough: colors.goldText,
  low: colors.pending,
};

/** A card's last balance, when it was read, and how far it goes. `children` sit beside it. */
export default function Balance({ card, dark = true, style, children }) {
  const { t } = useTranslation();
  const look = dark ? ON_DARK : ON_LIGHT;
  const low = isLow(card);
  const journeys = journeysLeft(card);
  const reach = [
    low && t('cards.low'),
    journeys === 1 && t('cards.oneJourneyLeft'),
    journeys > 1 && t('cards.journeysLeft', { journeys }),
  ].filter(Boolean);
  return (
    <View style={[styles.balance, style]}>
      <View style={styles.line}>
        <Text
          variant={card.lastBalance === null ? 'heading' : look.figure}
          color={look.ink}
          maxFontSizeMultiplier={1.4}
          testID="balance"
          style={styles.words}
        >
          {balanceText(card)}
        </Text>
        {children}
      </View>
      <View accessible style={styles.line}>
        <Text
          variant="caption"
          color={look.soft}
          maxFontSizeMultiplier={1.5}
          style={styles.words}
        >
          {formatAsOf(card.lastReadAt)}
        </Text>
        {reach.length > 0 && (
          <Text
            variant={low ? 'label' : 'caption'}
            color={low ? look.low : look.enough}
            maxFontSizeMultiplier={1.5}
            testID="journeys-left"
            style={styles.words}
          >
            {reach.join(' · ')}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  balance: { gap: space.xs },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  words: { maxWidth: '100%' },
});
