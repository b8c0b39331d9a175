import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, {
  ClipPath,
  Defs,
  G,
  LinearGradient,
  Path,
  Rect,
  Stop,
} from 'react-native-svg';
import { cardColors, colors, radius, stickerColors } from '../../constants';
import Text from '../Text';
import { MOTIFS } from './motifs';

const OUTLINE = { width: 86, height: 54, rx: 7 };
const CHIP_LINES = 'M9 14.5h13M15.5 9v11';

/**
 * A drawing of a card of this `type`. Given its `number`, a sticker sets it apart
 * from others of the type. Decoration: name the card beside it.
 */
export default function CardFace({ type, number, width = 64, style }) {
  const id = useId().replace(/\W/g, '');
  const { from, to, accent } = cardColors[type] ?? cardColors.OTHER;
  const { faint, bold } = MOTIFS[type] ?? MOTIFS.OTHER;
  const height = (width * OUTLINE.height) / OUTLINE.width;
  return (
    <View aria-hidden style={style}>
      <Svg width={width} height={height} viewBox="0 0 86 54">
        <Defs>
          <LinearGradient id={`fill${id}`} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={from} />
            <Stop offset="1" stopColor={to} />
          </LinearGradient>
          <ClipPath id={`edge${id}`}>
            <Rect {...OUTLINE} />
          </ClipPath>
        </Defs>
        <Rect {...OUTLINE} fill={`url(#fill${id})`} />
        <G
          clipPath={`url(#edge${id})`}
          fill="none"
          stroke={accent}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          <Path d={faint} strokeWidth={6} opacity={0.18} />
          <Path d={bold} strokeWidth={1.5} opacity={0.9} />
          <Rect {...OUTLINE} strokeWidth={1.5} opacity={0.3} />
        </G>
        <Rect x={9} y={9} width={13} height={11} rx={2.5} fill={colors.gold} />
        <Path d={CHIP_LINES} stroke={to} strokeWidth={0.6} opacity={0.5} />
      </Svg>
      {number && <Sticker digits={number.slice(-4)} />}
    </View>
  );
}

function Sticker({ digits }) {
  const backgroundColor = stickerColors[digits % stickerColors.length];
  return (
    <View style={[styles.sticker, { backgroundColor }]}>
      <Text variant="label" color={colors.navy} maxFontSizeMultiplier={1}>
        {digits}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  sticker: {
    position: 'absolute',
    left: '8%',
    bottom: '12%',
    paddingHorizontal: 6,
    borderRadius: radius.pill,
  },
});
