import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { PRODUCT_CATEGORIES } from '../../../core/rules/index.js';
import { Button, Chips, List, Screen, StateView } from '../../components';
import { space } from '../../constants';
import useMoneyAction from '../../hooks/useMoneyAction';
import { selectOnline } from '../../store/device';
import { selectProducts, useProductsQuery } from '../../store/server/shop';
import { errorText } from '../../utils/errorText';
import useLargeText from '../../utils/useLargeText';
import { CATEGORY_ICONS } from './ProductPicture';
import ProductTile from './ProductTile';

const ALL = 'ALL';

export default function Shop({ navigation }) {
  const { t, i18n } = useTranslation();
  const open = useMoneyAction();
  const online = useSelector(selectOnline);
  const query = useProductsQuery(i18n.language, { skip: !online });
  const products = useSelector(selectProducts);
  const [category, setCategory] = useState(ALL);
  const columns = useLargeText() ? 1 : 2;

  const chips = [ALL, ...PRODUCT_CATEGORIES].map(value => ({
    value,
    label: t(`shop.categories.${value}`),
    icon: CATEGORY_ICONS[value],
  }));

  return (
    <Screen
      title={t('shop.title')}
      needsNetwork
      scroll={!products}
      testID="shop"
      footer={
        <Button
          kind="outline"
          icon="ticket-confirmation-outline"
          label={t('shop.vouchers.title')}
          onPress={() => open('Vouchers')}
        />
      }
    >
      {products ? (
        <>
          <Chips
            scroll
            label={t('shop.category')}
            options={chips}
            value={category}
            onChange={setCategory}
            style={styles.chips}
          />
          <List
            key={`${columns} ${category}`}
            data={products.filter(item =>
              [ALL, item.category].includes(category),
            )}
            numColumns={columns}
            contentContainerStyle={styles.grid}
            renderItem={({ item }) => (
              <View style={[styles.cell, columns > 1 && styles.half]}>
                <ProductTile
                  product={item}
                  style={styles.tile}
                  onPress={() =>
                    navigation.navigate('Product', { productId: item.id })
                  }
                />
              </View>
            )}
            ListEmptyComponent={
              <StateView
                icon="shopping-outline"
                title={t('shop.empty.title')}
                message={t('shop.empty.message')}
              />
            }
          />
        </>
      ) : (
        <NoCatalogue online={online} query={query} />
      )}
    </Screen>
  );
}

function NoCatalogue({ online, query: { error, isFetching, refetch } }) {
  const { t } = useTranslation();
  return online ? (
    <StateView
      state={error && !isFetching ? 'error' : 'loading'}
      title={t('shop.failed')}
      message={error && errorText(error)}
      onRetry={refetch}
    />
  ) : (
    <StateView
      icon="shopping-outline"
      title={t('shop.offline.title')}
      message={t('shop.offline.message')}
      action={{ label: t('shop.buy'), disabled: true }}
    />
  );
}

const HALF_GAP = 6;

const styles = StyleSheet.create({
  chips: { paddingHorizontal: space.lg, paddingVertical: space.md },
  grid: {
    gap: 2 * HALF_GAP,
    paddingTop: 0,
    paddingHorizontal: space.lg - HALF_GAP,
  },
  cell: { paddingHorizontal: HALF_GAP },
  half: { width: '50%' },
  tile: { flexGrow: 1 },
});
