import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { describeStop, operatorName } from '../../../core/card/index.js';
import { seoulTime } from '../../../core/rules/index.js';
import { won } from '../../i18n';
import { ActivityRow, Text } from '../../components';
import { colors, space } from '../../constants';
import { formatDateTime } from '../../utils/dates';
import useLargeText from '../../utils/useLargeText';
import { MODE_LOOKS } from './modeLooks';

function RideRow(ride) {
  const { t, i18n } = useTranslation();
  const { mode, boardAt, boardStop, alightAt, alightStop, fare } = ride;
  const { transportCode, balanceAfter } = ride;
  const at = boardAt ?? alightAt;

  // Other operators' names already say what they run.
  const operator = operatorName(transportCode, i18n.language);
  return (
    <ActivityRow
      testID="ride"
      {...MODE_LOOKS[mode]}
      title={
        mode === 'SUBWAY'
          ? `${t('cards.modes.SUBWAY')} · ${operator}`
          : operator
      }
      subtitle={at ? formatDateTime(at) : t('cards.noDate')}
      amount={fare !== null && won(-fare)}
      note={
        fare === null
          ? t('cards.noFare')
          : balanceAfter !== null &&
            t('cards.balanceAfter', { amount: won(balanceAfter) })
      }
    >
      <View style={styles.stops}>
        <Stop stop={boardStop} at={boardAt} boarding />
        <Stop stop={alightStop} at={alightAt} />
      </View>
    </ActivityRow>
  );
}

export default memo(RideRow);

function Stop({ stop, at, boarding = false }) {
  const { t, i18n } = useTranslation();
  const stacked = useLargeText();
  const { name, line, number } = stop ? describeStop(stop, i18n.language) : {};
  const untapped = boarding ? 'cards.noBoarding' : 'cards.noAlighting';
  const unnamed = stop
    ? t('cards.stopNumber', { number })
    : t(at ? 'cards.noStop' : untapped);
  return (
    <View style={styles.stop}>
      <View style={styles.track}>
        <View style={[styles.rail, !boarding && styles.laid]} />
        <View style={[styles.dot, !boarding && styles.filledDot]} />
        <View style={[styles.rail, boarding && styles.laid]} />
      </View>
      <View style={styles.words}>
        <Text
          variant={name ? 'strong' : 'small'}
          color={stop ? colors.text : colors.textSoft}
          style={styles.name}
        >
          {name ?? unnamed}
        </Text>
        {line ? (
          <Text variant="caption" color={colors.goldText}>
            {line}
          </Text>
        ) : null}
        {at ? (
          <Text
            variant="caption"
            color={colors.textSoft}
            style={stacked ? styles.timeBeneath : styles.time}
          >
            {t(boarding ? 'cards.boarded' : 'cards.alighted', {
              time: seoulTime(at),
            })}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stops: { marginTop: space.sm, marginBottom: -space.xs },
  stop: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  track: { width: 42, alignSelf: 'stretch', alignItems: 'center' },
  rail: { flex: 1, width: 2 },
  laid: { backgroundColor: colors.gold },
  dot: {
    width: 10,
    height: 10,
    borderRadius: 5,
    borderWidth: 2,
    borderColor: colors.goldText,
  },
  filledDot: { backgroundColor: colors.goldText },
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    paddingVertical: 3,
  },
  name: { maxWidth: '100%' },
  time: { marginLeft: 'auto' },
  timeBeneath: { width: '100%' },
});
