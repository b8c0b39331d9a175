import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { List, Notice, PagedList, Screen } from '../../components';
import MoneyNotice from '../../components/MoneyNotice';
import { space } from '../../constants';
import useMoneyAction from '../../hooks/useMoneyAction';
import { selectOnline } from '../../store/device';
import { selectOpenOrders } from '../../store/money/index.js';
import { useVouchersInfiniteQuery } from '../../store/server/shop';
import { selectKeptVouchers } from '../../store/server/vouchers';
import VoucherCard from './VoucherCard';

const renderVoucher = ({ item }) => <VoucherCard {...item} />;

export default function Vouchers({ navigation }) {
  const { t } = useTranslation();
  const open = useMoneyAction();
  const query = useVouchersInfiniteQuery();
  const orders = useSelector(selectOpenOrders);
  const kept = useSelector(selectKeptVouchers);
  const online = useSelector(selectOnline);
  // At a till, a code should not wait for a slow connection.
  const showsKept = !query.data && kept.length > 0;
  const isOld = kept.length > 0 && (!online || query.isError);

  const empty = {
    icon: 'ticket-confirmation-outline',
    title: t('shop.vouchers.empty.title'),
    message: t('shop.vouchers.empty.message'),
    action: {
      label: t('shop.vouchers.empty.action'),
      onPress: () => navigation.popTo('Shop'),
    },
  };
  const list = {
    renderItem: renderVoucher,
    initialNumToRender: 4,
    contentContainerStyle: styles.cards,
    ListHeaderComponent:
      isOld || orders.length > 0 ? (
        <View style={styles.cards}>
          {isOld && <Notice message={t('shop.vouchers.kept')} />}
          {orders.map(order => (
            <MoneyNotice
              key={order.id}
              item={order}
              open={open}
              testID="unfinished-order"
            />
          ))}
        </View>
      ) : null,
  };

  return (
    <Screen
      title={t('shop.vouchers.title')}
      needsNetwork
      scroll={false}
      testID="vouchers"
    >
      {showsKept ? (
        <List data={kept} {...list} />
      ) : (
        <PagedList
          query={query}
          failedTitle={t('shop.vouchers.failed')}
          empty={orders.length > 0 ? null : empty}
          {...list}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ cards: { gap: space.md } });
