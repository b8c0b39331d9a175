import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { won } from '../../i18n';
import {
  BandedCard,
  Button,
  DetailRows,
  Notice,
  Screen,
  Text,
} from '../../components';
import BusinessDetails from '../../components/BusinessDetails';
import { colors, space } from '../../constants';
import useMoneyAction from '../../hooks/useMoneyAction';
import { selectOnline } from '../../store/device';
import { selectProduct } from '../../store/server/shop';
import ProductGone from './ProductGone';
import ProductPicture from './ProductPicture';

export default function Product({ route }) {
  const { t } = useTranslation();
  const open = useMoneyAction();
  const online = useSelector(selectOnline);
  const { productId } = route.params;
  const product = useSelector(state => selectProduct(state, productId));

  if (!product) {
    return <ProductGone />;
  }

  const choice = (gift, look) => (
    <Button
      {...look}
      label={t(gift ? 'shop.sendAsGift' : 'shop.buyForMe')}
      disabled={!online || product.soldOut}
      onPress={() => open('Purchase', { productId, gift })}
      style={styles.choice}
    />
  );

  return (
    <Screen
      title={t(`shop.categories.${product.category}`)}
      needsNetwork
      testID="product"
      footer={
        <View style={styles.choices}>
          {choice(true, { kind: 'outline' })}
          {choice(false)}
        </View>
      }
    >
      <ProductPicture product={product} scale={1.9} />
      <View style={styles.words}>
        <Text variant="strong" color={colors.goldText}>
          {product.brand}
        </Text>
        <Text role="heading" aria-level={2} variant="title">
          {product.name}
        </Text>
        <Text variant="money" color={colors.navy}>
          {won(product.price)}
        </Text>
      </View>
      {product.soldOut && <Notice tone="pending" title={t('shop.soldOut')} />}
      <BandedCard
        title={t('shop.facts.title')}
        icon="information-outline"
        bodyStyle={styles.facts}
      >
        <DetailRows
          rows={[
            {
              label: t('shop.facts.validity'),
              value: t('shop.facts.days', { days: product.validityDays }),
            },
            { label: t('shop.facts.useAt'), value: product.brand },
            { label: t('shop.facts.delivery'), value: t('shop.facts.asCode') },
          ]}
        />
      </BandedCard>
      <BusinessDetails />
    </Screen>
  );
}

const styles = StyleSheet.create({
  words: { gap: 2, paddingHorizontal: space.xs },
  facts: { paddingVertical: space.xs },
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  choice: { flexGrow: 1, minWidth: '40%', maxWidth: '100%' },
});
