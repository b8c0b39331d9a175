import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, radius, space, tones } from '../../constants';
import useLargeText from '../../utils/useLargeText';
import Icon from '../Icon';
import Text from '../Text';

const DOT = 22;
const MOST_DOT_SCALE = 1.6;
const LOOKS = {
  done: { icon: 'check', fill: tones.success.color },
  stopped: { icon: 'close', fill: tones.neutral.color },
  current: { fill: colors.white, edge: tones.pending.color, ring: 6 },
  ahead: { fill: colors.clear, edge: colors.fieldEdge, ring: 1.5 },
};

/**
 * `steps`: [{title, note, time, state}], oldest first. A state is 'done', 'current',
 * 'ahead' or 'stopped'; the title must say as much, since the dots are not read out.
 */
export default function Timeline({ steps, ...props }) {
  return (
    <View role="list" {...props}>
      {steps.map((step, index) => (
        <Step key={step.title} {...step} next={steps[index + 1]} />
      ))}
    </View>
  );
}

function Step({ title, note, time, state, next }) {
  const { fontScale } = useWindowDimensions();
  const stacked = useLargeText();
  const size = DOT * Math.min(fontScale, MOST_DOT_SCALE);
  const { icon, fill, edge = fill, ring = 0 } = LOOKS[state];
  return (
    <View accessible role="listitem" style={styles.step}>
      <View style={styles.rail}>
        <View
          style={[
            styles.dot,
            { width: size, height: size },
            { backgroundColor: fill, borderColor: edge, borderWidth: ring },
          ]}
        >
          {icon && <Icon name={icon} color={colors.white} size={size - 8} />}
        </View>
        {next && (
          <View style={[styles.line, next.state === 'done' && styles.passed]} />
        )}
      </View>
      <View style={[styles.words, next && styles.spaced]}>
        <View style={!stacked && styles.titleRow}>
          <Text
            variant={state === 'ahead' ? 'body' : 'strong'}
            color={state === 'ahead' ? colors.textSoft : colors.text}
            style={!stacked && styles.title}
          >
            {title}
          </Text>
          {time ? (
            <Text variant="caption" color={colors.textSoft}>
              {time}
            </Text>
          ) : null}
        </View>
        {note ? (
          <Text variant="small" color={colors.textSoft}>
            {note}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: space.md },
  rail: { alignItems: 'center' },
  dot: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  line: { flex: 1, width: 2, backgroundColor: colors.gold },
  passed: { backgroundColor: tones.success.color },
  words: { flex: 1, gap: 2, paddingTop: 1 },
  spaced: { paddingBottom: space.lg },
  titleRow: { flexDirection: 'row', alignItems: 'baseline', gap: space.sm },
  title: { flex: 1 },
});
