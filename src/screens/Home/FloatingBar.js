import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import { Gradient, Icon, Text, Touchable } from '../../components';
import { colors, gradients, radius, space } from '../../constants';
import useMoneyAction from '../../hooks/useMoneyAction';
import { selectLastCard } from '../../store/cards';
import { selectProfile } from '../../store/server/session';

/** Drawn on Home only: its other items push screens. */
export default function FloatingBar({ onLayout }) {
  const { navigate } = useNavigation();
  const open = useMoneyAction();
  const { bottom } = useSafeAreaInsets();
  const guestCard = useSelector(state =>
    selectProfile(state) ? null : selectLastCard(state),
  );
  // A guest has no recharges to list, but their rides are on the phone.
  const openHistory = () =>
    guestCard
      ? navigate('CardDetail', { number: guestCard.number })
      : open('Recharges');
  return (
    <View
      onLayout={onLayout}
      style={[styles.dock, { paddingBottom: bottom + space.sm }]}
    >
      <Gradient
        colors={gradients.pageEnd}
        direction="down"
        style={styles.fade}
      />
      <View style={styles.bar}>
        <Item name="Home" icon="home-variant" current onOpen={navigate} />
        <Item
          name="Cards"
          icon="credit-card-multiple-outline"
          onOpen={navigate}
        />
        <Item
          name="Recharges"
          icon="receipt-text-outline"
          onOpen={openHistory}
        />
        <Item name="Settings" icon="cog-outline" onOpen={navigate} />
      </View>
    </View>
  );
}

function Item({ name, icon, current = false, onOpen }) {
  const { t } = useTranslation();
  const ink = current ? colors.gold : colors.textSoftOnDark;
  return (
    <Touchable onPress={() => onOpen(name)} style={styles.item}>
      {current ? (
        <Gradient colors={gradients.gold} style={styles.slot}>
          <Icon name={icon} color={colors.black} size={20} />
        </Gradient>
      ) : (
        <View style={styles.slot}>
          <Icon name={icon} color={ink} />
        </View>
      )}
      <Text
        variant={current ? 'label' : 'caption'}
        color={ink}
        numberOfLines={1}
        maxFontSizeMultiplier={1.4}
      >
        {t(`home.bar.${name}`)}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  dock: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingTop: space.lg,
    paddingHorizontal: space.lg,
    pointerEvents: 'box-none',
  },
  // The page fades out behind the bar, so that no row runs into the home bar.
  fade: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  bar: {
    flexDirection: 'row',
    paddingHorizontal: space.sm,
    borderRadius: radius.hero,
    borderWidth: 1,
    borderColor: colors.barEdge,
    backgroundColor: colors.nearBlack,
  },
  item: {
    flex: 1,
    alignItems: 'center',
    gap: 1,
    paddingTop: 8,
    paddingBottom: 6,
  },
  slot: {
    width: 44,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.button,
  },
});
