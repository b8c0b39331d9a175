import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Panel, Text } from '../../components';
import { colors, space } from '../../constants';
import { won } from '../../i18n';
import useLargeText from '../../utils/useLargeText';
import RideDetails from './RideDetails';
import RideLine from './RideLine';
import { balanceAfterText, sumText, timesText } from './words';

/** One total over a line for each ride. A press opens the rides in full. */
function JourneyRow({ row: { at, rides, fare, whole }, describe }) {
  const { t } = useTranslation();
  const [opened, setOpened] = useState(false);
  // In large text a single line has no room for two stops.
  const alwaysOpen = useLargeText();
  const Ride = opened || alwaysOpen ? RideDetails : RideLine;
  const legs = [...rides].reverse();
  const [last] = rides;
  const fareKnown = whole ? fare !== null : fare > 0;
  const pressing = {
    'aria-expanded': opened,
    onPress: () => setOpened(!opened),
  };

  return (
    <Panel
      accessible
      testID="journey"
      style={styles.journey}
      {...(!alwaysOpen && pressing)}
    >
      <View style={styles.heading}>
        <Text variant="amount">
          {timesText(legs[0].boardAt, last.alightAt) ??
            timesText(at, null) ??
            t('cards.noTime')}
        </Text>
        <Text variant="caption" color={colors.textSoft} style={styles.balance}>
          {Ride === RideLine && balanceAfterText(last.balanceAfter)}
        </Text>
        {fareKnown ? (
          <Text variant="amount">
            {whole ? won(-fare) : sumText(fare, false)}
          </Text>
        ) : (
          <Text variant="caption" color={colors.textSoft}>
            {t('cards.noFare')}
          </Text>
        )}
        {!alwaysOpen && (
          <Icon
            name={opened ? 'chevron-up' : 'chevron-down'}
            color={colors.goldText}
            size={18}
            style={styles.chevron}
          />
        )}
      </View>
      {legs.map(ride => (
        <Ride
          key={ride.id}
          ride={ride}
          from={describe(ride.boardStop)}
          to={describe(ride.alightStop)}
          alone={legs.length === 1}
        />
      ))}
    </Panel>
  );
}

export default memo(JourneyRow);

const styles = StyleSheet.create({
  journey: { paddingVertical: space.sm, paddingHorizontal: space.md, gap: 1 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
  },
  balance: { flexGrow: 1 },
  chevron: { marginLeft: -6, marginRight: -space.xs },
});
