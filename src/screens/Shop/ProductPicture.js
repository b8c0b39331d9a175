import { StyleSheet, View } from 'react-native';
import { Gradient, Icon, Text } from '../../components';
import { colors, productColors, radius } from '../../constants';

export const CATEGORY_ICONS = {
  GIFT_CERTIFICATE: 'wallet-giftcard',
  STORE_CODE: 'shopping-outline',
  CONVENIENCE: 'storefront-outline',
  BAKERY: 'food-croissant',
  COFFEE: 'coffee-outline',
  DRINKS: 'bottle-soda-classic-outline',
};

const WELL_HEIGHT = 116;

/** The catalogue has no photographs, so a product is drawn as its brand's ticket. */
export default function ProductPicture({ product, scale = 1 }) {
  const { from, to, wash } = productColors[product.category];
  const notch = { backgroundColor: wash };
  return (
    <View
      aria-hidden
      style={[
        styles.well,
        { height: WELL_HEIGHT * scale, backgroundColor: wash },
      ]}
    >
      <View style={{ transform: [{ scale }, { rotate: '-6deg' }] }}>
        <Gradient colors={[from, to]} style={styles.ticket}>
          <View style={styles.glow} />
          <Icon name={CATEGORY_ICONS[product.category]} {...EMBLEM} />
          <View style={styles.tear} />
          <Text
            variant="label"
            color={colors.white}
            numberOfLines={1}
            maxFontSizeMultiplier={1}
            style={styles.brand}
          >
            {product.brand}
          </Text>
        </Gradient>
        <View style={[styles.notch, styles.left, notch]} />
        <View style={[styles.notch, styles.right, notch]} />
      </View>
    </View>
  );
}

const EMBLEM = { size: 36, color: colors.sand };

const styles = StyleSheet.create({
  well: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.row,
    overflow: 'hidden',
  },
  ticket: {
    width: 112,
    height: 80,
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingTop: 9,
    paddingBottom: 4,
    borderRadius: 10,
    overflow: 'hidden',
  },
  glow: {
    position: 'absolute',
    top: -30,
    right: -22,
    width: 70,
    height: 70,
    borderRadius: radius.pill,
    backgroundColor: colors.glass,
  },
  tear: {
    position: 'absolute',
    top: 54,
    left: 10,
    right: 10,
    height: 1,
    backgroundColor: colors.goldEdge,
  },
  brand: { paddingHorizontal: 4, letterSpacing: -0.2 },
  notch: {
    position: 'absolute',
    top: 49,
    width: 11,
    height: 11,
    borderRadius: radius.pill,
  },
  left: { left: -6 },
  right: { right: -6 },
});
