import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { PagedList, Screen } from '../../components';
import { space } from '../../constants';
import { refreshServerData } from '../../store/server/account';
import { selectWaiting } from '../../store/server/session';
import { useVouchersInfiniteQuery } from '../../store/server/shop';
import useEvery from '../../utils/useEvery';
import UnfinishedOrder from './UnfinishedOrder';
import VoucherCard from './VoucherCard';

const ASK_EVERY_MS = 4000;
const renderVoucher = ({ item }) => <VoucherCard {...item} />;

export default function Vouchers({ navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const query = useVouchersInfiniteQuery();
  const { orders } = useSelector(selectWaiting);
  const issuing = orders.some(order => order.status === 'PAID');

  useEvery(issuing && ASK_EVERY_MS, () => dispatch(refreshServerData()));

  const empty = {
    icon: 'ticket-confirmation-outline',
    title: t('shop.vouchers.empty.title'),
    message: t('shop.vouchers.empty.message'),
    action: {
      label: t('shop.vouchers.empty.action'),
      onPress: () => navigation.popTo('Shop'),
    },
  };

  return (
    <Screen
      title={t('shop.vouchers.title')}
      needsNetwork
      scroll={false}
      testID="vouchers"
    >
      <PagedList
        query={query}
        failedTitle={t('shop.vouchers.failed')}
        renderItem={renderVoucher}
        empty={orders.length > 0 ? null : empty}
        initialNumToRender={4}
        contentContainerStyle={styles.cards}
        ListHeaderComponent={
          orders.length > 0 ? (
            <View style={styles.cards}>
              {orders.map(order => (
                <UnfinishedOrder key={order.id} order={order} />
              ))}
            </View>
          ) : null
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ cards: { gap: space.md } });
