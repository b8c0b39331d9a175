import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BandedCard, Icon, Text } from '../../components';
import { colors, radius, space } from '../../constants';
import Expiry from './Expiry';
import { KIND_ICONS } from './kinds';

// No barcode is drawn here: it is slow, and a till could read the wrong one.
export default function ItemTile({ item, ...props }) {
  const { t } = useTranslation();
  return (
    <BandedCard
      title={t(`wallet.kinds.${item.kind}`)}
      icon={KIND_ICONS[item.kind]}
      testID="wallet-item"
      bodyStyle={styles.body}
      {...props}
    >
      <Text variant="heading" numberOfLines={2} style={styles.name}>
        {item.name}
      </Text>
      <View style={styles.code}>
        <Icon name={item.format === 'QR' ? 'qrcode' : 'barcode'} />
        <Text
          variant="caption"
          color={colors.textSoft}
          numberOfLines={1}
          style={styles.number}
        >
          {item.barcode}
        </Text>
      </View>
      <View style={styles.expiry}>
        <Expiry item={item} />
      </View>
    </BandedCard>
  );
}

const styles = StyleSheet.create({
  body: { flexGrow: 1, padding: space.md, gap: space.sm },
  name: { flexGrow: 1 },
  code: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    padding: space.sm,
    borderRadius: radius.well,
    backgroundColor: colors.white,
  },
  number: { flex: 1 },
  expiry: { minHeight: 23, flexDirection: 'row', alignItems: 'center' },
});
