import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import {
  Gradient,
  Icon,
  IconWell,
  Panel,
  Text,
  Touchable,
} from '../../components';
import { colors, gradients, radius, space } from '../../constants';
import useMoneyAction from '../../hooks/useMoneyAction';
import { selectNfc } from '../../store/device';
import { selectToAnswer, selectToLoad } from '../../store/server/requests';
import useLargeText from '../../utils/useLargeText';

export default function Tiles() {
  const navigation = useNavigation();
  const open = useMoneyAction();
  const waiting = useSelector(selectToAnswer) + useSelector(selectToLoad);
  return (
    <Panel style={styles.grid}>
      <Tile name="Recharge" icon="credit-card-plus-outline" onOpen={open} />
      <Tile name="Shop" icon="gift-outline" onOpen={navigation.navigate} />
      <Tile
        name="Requests"
        icon="hand-coin-outline"
        badge={waiting}
        onOpen={open}
      />
      <Tile name="Wallet" icon="wallet-outline" onOpen={open} />
    </Panel>
  );
}

export function ScanTile() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const nfc = useSelector(selectNfc);
  return (
    <Touchable
      aria-label={t('home.tiles.Scan')}
      disabled={nfc === 'UNSUPPORTED'}
      onPress={() => navigation.navigate('Scan')}
    >
      <Gradient colors={gradients.gold} direction="across" style={styles.scan}>
        <View style={styles.scanWell}>
          <Icon name="cellphone-nfc" color={colors.gold} size={24} />
        </View>
        <View style={styles.words}>
          <Text variant="heading" color={colors.navy}>
            {t('home.tiles.Scan')}
          </Text>
          <Text variant="caption" color={colors.navy}>
            {t('home.scanHint')}
          </Text>
        </View>
        <Icon name="arrow-right" />
      </Gradient>
    </Touchable>
  );
}

/** `badge` counts what waits behind the tile. */
function Tile({ name, icon, badge, onOpen }) {
  const { t } = useTranslation();
  const largeText = useLargeText();
  const label = t(`home.tiles.${name}`);
  return (
    <Touchable
      aria-label={badge ? t('home.badge', { label, badge }) : label}
      onPress={() => onOpen(name)}
      style={[styles.tile, largeText && styles.wideTile]}
    >
      <View>
        <IconWell icon={icon} size={40} />
        {badge ? (
          <Text
            center
            variant="label"
            color={colors.white}
            maxFontSizeMultiplier={1.3}
            style={styles.badge}
          >
            {badge}
          </Text>
        ) : null}
      </View>
      <Text center variant="label">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  scan: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: 9,
    paddingHorizontal: space.md,
    borderRadius: radius.row,
    borderWidth: 1,
    borderColor: colors.gold,
  },
  scanWell: {
    width: 42,
    height: 42,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.button,
    backgroundColor: colors.navy,
  },
  words: { flex: 1 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', padding: space.xs },
  tile: {
    width: '25%',
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: 6,
  },
  wideTile: { width: '50%' },
  badge: {
    position: 'absolute',
    top: -5,
    right: -7,
    minWidth: 18,
    paddingHorizontal: 5,
    borderRadius: 9,
    overflow: 'hidden',
    backgroundColor: colors.error,
  },
});
