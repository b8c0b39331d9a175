import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from '../../components';
import { colors, space, tones } from '../../constants';
import { lineColors } from '../../constants/lineColors';
import { won } from '../../i18n';
import { MODE_LOOKS } from './modeLooks';
import {
  fromTo,
  joined,
  stopText,
  surchargeOf,
  timesText,
  transportText,
} from './words';

const ICON_SIZE = 16;

/** A ride in brief. `from` and `to` are its described stops; `alone` is a journey's only ride. */
export default function RideLine({ ride, from, to, alone }) {
  const { t } = useTranslation();
  const { icon, tone } = MODE_LOOKS[ride.mode];
  const transport = transportText(ride);
  const named = Boolean(from.name ?? to.name);
  const transfer = ride.transfers > 0;
  const surcharge = surchargeOf(ride);

  const fare = joined(
    transfer && t('cards.transfer'),
    !alone && ride.fare > 0 && won(ride.fare),
  );
  const caption = joined(
    fromTo(from.sign, to.sign),
    alone && named && (fromTo(from.line, to.line) || transport),
    alone && surcharge > 0 && t('cards.withSurcharge', { amount: surcharge }),
  );

  return (
    <View testID="ride">
      <View style={styles.line}>
        <View role="img" aria-label={t(`cards.modes.${ride.mode}`)}>
          <Icon name={icon} color={tones[tone].color} size={ICON_SIZE} />
        </View>
        <View style={[styles.line, styles.route]}>
          {named ? (
            <>
              <Stop lineId={from.lineId}>{stopText(ride, 'board', from)}</Stop>
              <Text variant="small" color={colors.textSoft}>
                →
              </Text>
              <Stop lineId={to.lineId}>{stopText(ride, 'alight', to)}</Stop>
            </>
          ) : (
            <>
              <Stop>{transport}</Stop>
              <Text variant="caption" color={colors.textSoft}>
                {!alone && timesText(ride.boardAt, ride.alightAt)}
              </Text>
            </>
          )}
        </View>
        <Text
          variant="caption"
          color={transfer ? colors.success : colors.textSoft}
        >
          {fare}
        </Text>
      </View>
      {caption ? (
        <Text
          variant="caption"
          color={colors.textSoft}
          numberOfLines={1}
          style={styles.caption}
        >
          {caption}
        </Text>
      ) : null}
    </View>
  );
}

function Stop({ lineId, children }) {
  return (
    <>
      {lineId && (
        <View
          testID="line-colour"
          style={[styles.dot, { backgroundColor: lineColors[lineId] }]}
        />
      )}
      <Text variant="small" numberOfLines={1} style={styles.name}>
        {children}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  route: { flex: 1, gap: space.xs },
  dot: { width: 8, height: 8, borderRadius: 4 },
  name: { flexShrink: 1 },
  caption: { marginLeft: ICON_SIZE + 6, marginTop: -2 },
});
