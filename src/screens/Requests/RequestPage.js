import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import {
  BandedCard,
  Notice,
  Screen,
  StatusBadge,
  Text,
} from '../../components';
import Timeline from '../../components/Timeline';
import { colors, space } from '../../constants';
import { selectCard } from '../../store/cards';
import RechargeReceipt from '../Recharge/RechargeReceipt';
import { labelOf } from '../../utils/moneyWords';
import Ask from './Ask';
import useOtherParty from './useOtherParty';
import { badgeOf, LOOKS, standingOf, stepsOf, timeLeft } from './words';

/** What both sides see of a request, around their own notices and lesser `actions`. */
export default function RequestPage({
  request,
  warning,
  notices,
  actions,
  ...screen
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showReceipt } = useRoute().params;
  const { role, stage, amount, message, card } = request;
  const person = useOtherParty(request);
  const saved = useSelector(state => selectCard(state, card.number));
  const countdown = stage === 'UNPAID' && (
    <Text variant="label" color={colors.white} maxFontSizeMultiplier={1.4}>
      {timeLeft(request)}
    </Text>
  );
  return (
    <Screen
      needsNetwork
      testID="request"
      title={t('requests.one')}
      contentStyle={styles.content}
      overlay={
        showReceipt &&
        request.rechargeId && (
          <RechargeReceipt
            id={request.rechargeId}
            onClose={() => navigation.setParams({ showReceipt: false })}
          />
        )
      }
      {...screen}
    >
      {warning}
      <Ask
        own={role === 'REQUESTER'}
        badge={<StatusBadge {...badgeOf(request)} />}
        person={person}
        amount={amount}
        message={message}
        card={{
          type: card.type,
          label: labelOf(request, saved),
        }}
      />
      {stage !== 'UNPAID' && (
        <Notice
          {...LOOKS[stage]}
          {...standingOf(request)}
          action={
            stage === 'IN_REVIEW' && {
              label: t('requests.support'),
              onPress: () => navigation.navigate('Support'),
            }
          }
        />
      )}
      {notices}
      <BandedCard
        icon="timeline-clock-outline"
        title={t('requests.progress')}
        badge={countdown}
      >
        <Timeline testID="timeline" steps={stepsOf(request)} />
      </BandedCard>
      {actions}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.md },
});
