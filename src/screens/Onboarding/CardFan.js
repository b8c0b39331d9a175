import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { CardFace, Gradient } from '../../components';
import { gradients, radius } from '../../constants';

const FAN = [
  { type: 'HANPAY', side: -1 },
  { type: 'CASHBEE', side: 1 },
  { type: 'TMONEY', side: 0 },
];
// What the words, the permissions and the button take of a phone's height.
const REST_OF_PAGE = 540;

export default function CardFan() {
  const {
    width: windowWidth,
    height: windowHeight,
    fontScale,
  } = useWindowDimensions();
  const room = windowHeight - REST_OF_PAGE * fontScale;
  const height = Math.min(210, Math.max(104, room));
  const width = Math.min(windowWidth * 0.42, 70 + height * 0.42);
  return (
    <Gradient
      colors={gradients.welcome}
      direction="down"
      style={[styles.stage, { height }]}
    >
      {FAN.map(({ type, side }) => {
        const transform = [
          { translateX: side * width * 0.48 },
          { translateY: side ? 8 : -2 },
          { rotate: `${side * 12}deg` },
          { scale: side ? 0.86 : 1 },
        ];
        return (
          <View key={type} style={[styles.card, { transform }]}>
            <CardFace type={type} width={width} />
          </View>
        );
      })}
    </Gradient>
  );
}

const styles = StyleSheet.create({
  stage: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sheet,
  },
  card: { position: 'absolute' },
});
