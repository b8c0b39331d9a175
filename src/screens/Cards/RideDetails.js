import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { seoulTime } from '../../../core/rules/index.js';
import { Caption, IconWell, StatusBadge, Text } from '../../components';
import { colors, space } from '../../constants';
import { lineColors } from '../../constants/lineColors';
import { won } from '../../i18n';
import useLargeText from '../../utils/useLargeText';
import { MODE_LOOKS } from './modeLooks';
import {
  balanceAfterText,
  joined,
  stopText,
  surchargeOf,
  transportText,
} from './words';

const TRACK_WIDTH = 28;

/** All that the card says of a ride. `from` and `to` are its described stops. */
export default function RideDetails({ ride, from, to }) {
  const { t } = useTranslation();
  const { mode, fare, transfers, balanceAfter } = ride;
  const surcharge = surchargeOf(ride);
  const charges = joined(
    fare > surcharge && `${t('cards.kinds.FARE')} ${won(fare - surcharge)}`,
    surcharge > 0 && `${t('cards.kinds.SURCHARGE')} ${won(surcharge)}`,
  );
  return (
    <View testID="ride" style={styles.ride}>
      <View style={styles.row}>
        <IconWell {...MODE_LOOKS[mode]} size={TRACK_WIDTH} />
        <View style={styles.spread}>
          <Text variant="strong" style={styles.words}>
            {transportText(ride)}
          </Text>
          {transfers > 0 && (
            <StatusBadge tone="success" label={t('cards.transfer')} />
          )}
        </View>
      </View>
      <Stop ride={ride} end="board" stop={from} />
      <Stop ride={ride} end="alight" stop={to} />
      <View style={[styles.row, styles.money]}>
        <View style={styles.spread}>
          <Caption>
            {charges || t(fare === null ? 'cards.noFare' : 'cards.noCharge')}
          </Caption>
          <Caption>{balanceAfterText(balanceAfter)}</Caption>
        </View>
      </View>
    </View>
  );
}

function Stop({ ride, end, stop }) {
  const { t } = useTranslation();
  const stacked = useLargeText();
  const { name, sign, line, lineId, number } = stop;
  const boarding = end === 'board';
  const at = boarding ? ride.boardAt : ride.alightAt;
  const colour = lineColors[lineId] ?? colors.goldText;
  return (
    <View style={styles.row}>
      <View style={styles.track}>
        <View style={[styles.rail, !boarding && styles.laid]} />
        <View
          style={[
            styles.dot,
            { borderColor: colour },
            !boarding && { backgroundColor: colour },
          ]}
        />
        <View style={[styles.rail, boarding && styles.laid]} />
      </View>
      <View style={[styles.stop, !stacked && styles.row]}>
        <View style={!stacked && styles.names}>
          <Text variant="body" color={name ? colors.text : colors.textSoft}>
            {stopText(ride, end, stop)}
          </Text>
          <Caption>
            {name ? sign ?? line : number && t('cards.stop.number', { number })}
          </Caption>
        </View>
        <Caption>
          {at &&
            t(boarding ? 'cards.boarded' : 'cards.alighted', {
              time: seoulTime(at),
            })}
        </Caption>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ride: {
    marginTop: 6,
    paddingTop: 10,
    borderTopWidth: 1,
    borderTopColor: colors.rule,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  spread: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  words: { maxWidth: '100%' },
  money: { marginLeft: TRACK_WIDTH + space.sm, paddingVertical: space.xs },
  track: { width: TRACK_WIDTH, alignSelf: 'stretch', alignItems: 'center' },
  rail: { flex: 1, width: 2 },
  laid: { backgroundColor: colors.gold },
  dot: { width: 12, height: 12, borderRadius: 6, borderWidth: 3 },
  stop: { flex: 1, paddingVertical: 3 },
  names: { flex: 1 },
});
