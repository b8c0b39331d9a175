import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { won } from '../../i18n';
import { ActivityRow, PagedList, Screen, StatusBadge } from '../../components';
import { colors } from '../../constants';
import { selectCard } from '../../store/cards';
import { useListRechargesInfiniteQuery } from '../../store/server/recharges';
import { formatDateTime } from '../../utils/dates';
import { labelOf, lookOf } from './looks';
import RechargeReceipt from './RechargeReceipt';

/** Every recharge, newest first. The param `id` is the one whose receipt is open. */
export default function Recharges({ navigation, route }) {
  const { t } = useTranslation();
  const query = useListRechargesInfiniteQuery();
  const openId = route.params?.id;
  const show = id => navigation.setParams({ id });
  const listed = id =>
    query.data?.pages.flatMap(page => page.items).find(one => one.id === id);
  return (
    <Screen
      needsNetwork
      scroll={false}
      title={t('recharge.list.title')}
      testID="recharges"
    >
      <PagedList
        query={query}
        renderItem={({ item }) => (
          <Row recharge={item} onPress={() => show(item.id)} />
        )}
        empty={{
          icon: 'receipt-text-outline',
          title: t('recharge.list.empty.title'),
          message: t('recharge.list.empty.message'),
          action: {
            label: t('recharge.title'),
            onPress: () => navigation.navigate('Recharge'),
          },
        }}
      />
      {openId && (
        <RechargeReceipt
          id={openId}
          known={listed(openId)}
          onClose={() => show(undefined)}
        />
      )}
    </Screen>
  );
}

function Row({ recharge, onPress }) {
  const { t } = useTranslation();
  const card = useSelector(state => selectCard(state, recharge.card.number));
  const { state, tone, icon } = lookOf(recharge);
  const { role, method, amount, createdAt } = recharge;
  const how = t(
    role === 'SELF' ? `rules.methods.${method}` : `recharge.list.roles.${role}`,
  );
  return (
    <ActivityRow
      icon={icon}
      tone={tone}
      title={labelOf(recharge, card)}
      amount={won(amount)}
      amountColor={
        ['FAILED', 'REFUNDED'].includes(state) ? colors.textSoft : colors.text
      }
      subtitle={`${how}\n${formatDateTime(createdAt)}`}
      badge={
        <StatusBadge tone={tone} label={t(`recharge.states.${state}.badge`)} />
      }
      testID="recharge-row"
      onPress={onPress}
    />
  );
}
