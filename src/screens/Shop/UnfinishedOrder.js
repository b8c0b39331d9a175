import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { won } from '../../i18n';
import {
  BandedCard,
  Button,
  Notice,
  StatusBadge,
  Text,
} from '../../components';
import { selectCard } from '../../store/cards';
import { selectOnline } from '../../store/device';
import { formatDateTime } from '../../utils/dates';
import { needsCard, unfinishedWords } from './orderWords';

/** A purchase that has, or may have, taken money and has no code yet. */
export default function UnfinishedOrder({ order }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const online = useSelector(selectOnline);
  const card = useSelector(state => selectCard(state, order.card?.number));
  const { badge, title, message } = unfinishedWords(order, card);
  return (
    <BandedCard
      testID="unfinished-order"
      title={formatDateTime(order.createdAt)}
      icon="clock-outline"
      badge={<StatusBadge label={badge} tone="pending" />}
    >
      <Text variant="heading">
        {order.name} · {won(order.amount)}
      </Text>
      <Notice tone="pending" title={title} message={message} />
      {order.withOperator && (
        <Button
          compact
          kind="outline"
          label={t('shop.vouchers.support')}
          onPress={() => navigation.navigate('Support')}
        />
      )}
      {needsCard(order) && (
        <Button
          compact
          icon="cellphone-nfc"
          label={t('shop.order.holdAgain')}
          disabled={!online}
          onPress={() =>
            // Paying needs a saved card; any scan finds out whether it was charged.
            card
              ? navigation.navigate('Order', { order })
              : navigation.navigate('Scan', { thenBack: true })
          }
        />
      )}
    </BandedCard>
  );
}
