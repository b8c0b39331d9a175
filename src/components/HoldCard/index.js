import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../constants';
import { cardHoldPosition } from '../../device/nfc';
import Icon from '../Icon';
import Text from '../Text';
import Drawing from './Drawing';

/**
 * Asks for the card. `state`: 'waiting' (with a countdown), 'reading', 'done'
 * or 'failed'. `children` sit between the drawing and the words, and
 * `compact` shrinks the drawing to make room for them.
 */
export default function HoldCard({
  state = 'waiting',
  title,
  hint,
  seconds = 30,
  cardType = 'TMONEY',
  compact = false,
  children,
}) {
  const { t } = useTranslation();
  const usual = {
    waiting: [
      `hold.${cardHoldPosition}.title`,
      `hold.${cardHoldPosition}.hint`,
    ],
    reading: ['hold.reading.title', 'hold.reading.hint'],
  }[state]?.map(key => t(`common.${key}`));
  const heading = title ?? usual?.[0];
  const advice = hint ?? usual?.[1];

  // With a card in one hand, nobody is exploring the screen by touch.
  useEffect(() => {
    if (heading) {
      AccessibilityInfo.announceForAccessibility(heading);
    }
  }, [heading]);

  return (
    <View testID="hold-card" style={styles.stack}>
      <View style={compact && styles.compact}>
        <Drawing
          state={state}
          position={cardHoldPosition}
          cardType={cardType}
        />
      </View>
      {children}
      <View style={styles.words}>
        <Text
          center
          variant="title"
          color={state === 'failed' ? colors.error : colors.navy}
        >
          {heading}
        </Text>
        {advice ? (
          <Text center color={colors.textSoft}>
            {advice}
          </Text>
        ) : null}
      </View>
      {state === 'waiting' && <Countdown seconds={seconds} />}
    </View>
  );
}

function Countdown({ seconds }) {
  const { t } = useTranslation();
  const [left, setLeft] = useState(seconds);
  useEffect(() => {
    const timer = setInterval(() => setLeft(n => Math.max(0, n - 1)), 1000);
    return () => clearInterval(timer);
  }, []);
  return (
    <View role="timer" style={styles.countdown}>
      <Icon name="timer-outline" color={colors.goldText} size={18} />
      <Text variant="amount" color={colors.goldText}>
        {t('common.hold.secondsLeft', { seconds: left })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 20,
  },
  compact: { marginVertical: -35, transform: [{ scale: 0.7 }] },
  words: { gap: 6, paddingHorizontal: space.sm },
  countdown: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderRadius: radius.pill,
    backgroundColor: colors.sand,
  },
});
