import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { won } from '../../i18n';
import { Icon, Text, Touchable } from '../../components';
import { colors, radius, space } from '../../constants';
import ProductPicture from './ProductPicture';

export default function ProductTile({ product, onPress, style }) {
  const { t } = useTranslation();
  const { brand, name, category, soldOut } = product;
  const price = soldOut ? t('shop.soldOut') : won(product.price);
  return (
    <Touchable
      aria-label={`${brand}, ${name}, ${price}`}
      testID="product-tile"
      onPress={onPress}
      style={[styles.tile, style]}
    >
      <ProductPicture product={product} />
      <View style={styles.words}>
        <Text variant="caption" color={colors.goldText}>
          {t(`shop.categories.${category}`)}
        </Text>
        <Text variant="strong" color={colors.navy}>
          {name}
        </Text>
      </View>
      <View style={styles.foot}>
        <Text
          variant="heading"
          color={soldOut ? colors.textSoft : undefined}
          style={styles.price}
        >
          {price}
        </Text>
        <View style={styles.bag}>
          <Icon name="chevron-right" color={colors.gold} size={20} />
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    gap: space.xs,
    padding: space.sm,
    borderRadius: 24,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.white,
  },
  words: { flexGrow: 1, paddingHorizontal: 6, paddingTop: space.xs },
  foot: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.xs,
    paddingLeft: 6,
  },
  price: { flex: 1 },
  bag: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.well,
    backgroundColor: colors.navy,
  },
});
