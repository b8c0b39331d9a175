import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { seoulDay } from '../../../core/rules/index.js';
import { Button, CardFace, Text } from '../../components';
import { colors, motion, space } from '../../constants';
import useMoneyAction from '../../hooks/useMoneyAction';
import { isRechargeable } from '../../store/cards';
import { formatMonthOfYear } from '../../utils/dates';
import useLargeText from '../../utils/useLargeText';
import Balance from './Balance';
import NicknameInput from './NicknameInput';

export default function CardSummary({ card, folded }) {
  const { t } = useTranslation();
  const open = useMoneyAction();
  const largeText = useLargeText();
  const reducedMotion = useReducedMotion();
  const [fullHeight, setFullHeight] = useState();
  const { number, type, fareClass, expiresOn } = card;
  const expired = expiresOn < seoulDay(new Date());
  const facts = [
    fareClass && t(`cards.fareClasses.${fareClass}`),
    expiresOn &&
      t(expired ? 'cards.expired' : 'cards.expires', {
        month: formatMonthOfYear(expiresOn),
      }),
  ].filter(Boolean);

  const folding = {
    height: folded ? 0 : fullHeight,
    transitionProperty: 'height',
    transitionDuration: reducedMotion ? 0 : motion.quick,
  };

  return (
    <Animated.View style={[styles.window, folding]}>
      <View
        onLayout={event => setFullHeight(event.nativeEvent.layout.height)}
        style={[styles.summary, fullHeight && styles.measured]}
      >
        <View style={styles.row}>
          <CardFace type={type} width={88} />
          <View style={styles.words}>
            <NicknameInput card={card} />
            {facts.length > 0 && (
              <Text
                variant="caption"
                color={colors.textSoftOnDark}
                maxFontSizeMultiplier={1.3}
                style={styles.facts}
              >
                {facts.join(' · ')}
              </Text>
            )}
          </View>
        </View>
        <View style={[styles.row, styles.wrap]}>
          <Balance card={card} />
          {isRechargeable(card) && (
            <Button
              compact
              style={largeText && styles.wide}
              kind="gold"
              icon="plus"
              label={t('cards.recharge')}
              onPress={() => open('Recharge', { number })}
            />
          )}
        </View>
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  window: { overflow: 'hidden' },
  summary: { gap: 10, paddingHorizontal: space.lg, paddingBottom: space.xs },
  // Out of the flow, it keeps its own height while the window closes over it.
  measured: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  row: { flexDirection: 'row', alignItems: 'center', columnGap: 14 },
  wrap: { flexWrap: 'wrap', rowGap: space.sm },
  wide: { width: '100%' },
  words: { flex: 1 },
  facts: { marginTop: -10, marginBottom: 10, pointerEvents: 'none' },
});
