import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, gradients, radius, tones } from '../../constants';
import CardFace from '../CardFace';
import Gradient from '../Gradient';
import Icon from '../Icon';
// Metro loads a named import on first use, so a card that is already on the
// phone is read without waiting for Reanimated, which Approach needs.
import { Approach } from './Approach';
import { AWAY, HELD } from './poses';

const SIZE = 236;
const CARD_TOP = { BACK: 72, TOP: 8 };
const MARKS = {
  waiting: {
    icon: 'contactless-payment',
    ink: colors.gold,
    fill: colors.glass,
  },
  reading: { ink: colors.navy, fill: colors.gold },
  done: { icon: 'check-bold', ink: colors.success, fill: tones.success.tint },
  failed: {
    icon: 'exclamation-thick',
    ink: colors.error,
    fill: tones.error.tint,
  },
};

export default function Drawing({ state, position, cardType }) {
  const { icon, ink, fill } = MARKS[state];
  const { x, y, angle } = state === 'failed' ? AWAY : HELD;
  const transform = [
    { translateX: x },
    { translateY: y },
    { rotate: `${angle}deg` },
  ];
  const Card = state === 'waiting' ? Approach : View;
  return (
    <View aria-hidden style={[styles.stage, styles.center]}>
      <Card style={[styles.card, { top: CARD_TOP[position], transform }]}>
        <CardFace type={cardType} width={138} />
      </Card>
      <Gradient colors={gradients.navy} style={[styles.phone, styles.center]}>
        <View style={styles.speaker} />
        <View style={[styles.mark, styles.center, { backgroundColor: fill }]}>
          {icon ? (
            <Icon name={icon} color={ink} size={32} />
          ) : (
            <ActivityIndicator color={ink} />
          )}
        </View>
      </Gradient>
    </View>
  );
}

const styles = StyleSheet.create({
  center: { alignItems: 'center', justifyContent: 'center' },
  stage: {
    width: SIZE,
    height: SIZE,
    borderRadius: SIZE / 2,
    backgroundColor: colors.sand,
  },
  card: { position: 'absolute' },
  phone: {
    width: 96,
    height: 176,
    marginRight: 36,
    borderRadius: radius.card,
    borderWidth: 3,
    borderColor: colors.nearBlack,
  },
  speaker: {
    position: 'absolute',
    top: 8,
    width: 26,
    height: 5,
    borderRadius: 3,
    backgroundColor: colors.goldEdge,
  },
  mark: { width: 56, height: 56, borderRadius: radius.pill },
});
