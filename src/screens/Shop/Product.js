import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { won } from '../../i18n';
import {
  BandedCard,
  Button,
  DetailRows,
  Screen,
  StateView,
  Text,
} from '../../components';
import { colors, space } from '../../constants';
import useMoneyAction from '../../hooks/useMoneyAction';
import { selectOnline } from '../../store/device';
import { selectProduct } from '../../store/server/shop';
import ProductPicture from './ProductPicture';

export default function Product({ route }) {
  const { t } = useTranslation();
  const open = useMoneyAction();
  const online = useSelector(selectOnline);
  const { productId } = route.params;
  const product = useSelector(state => selectProduct(state, productId));

  if (!product) {
    return (
      <Screen title={t('shop.title')} testID="product">
        <StateView icon="tag-off-outline" title={t('shop.gone')} />
      </Screen>
    );
  }

  const choice = (gift, look) => (
    <Button
      {...look}
      label={t(gift ? 'shop.sendAsGift' : 'shop.buyForMe')}
      disabled={!online}
      onPress={() => open('Purchase', { product, gift })}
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
    </Screen>
  );
}

const styles = StyleSheet.create({
  words: { gap: 2, paddingHorizontal: space.xs },
  facts: { paddingVertical: space.xs },
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  choice: { flexGrow: 1, minWidth: '40%', maxWidth: '100%' },
});
