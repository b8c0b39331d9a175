import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { MINUTE, SECOND } from '../../../core/rules/index.js';
import { won } from '../../i18n';
import {
  Header,
  PagedList,
  Screen,
  SectionTitle,
  Text,
} from '../../components';
import { colors, space } from '../../constants';
import { useRewardsInfiniteQuery } from '../../store/server/rewards';
import { selectProfile } from '../../store/server/session';
import Earn from './Earn';
import EntryRow from './EntryRow';

const renderEntry = ({ item }) => <EntryRow {...item} />;

// The offers return at midnight. A long timer drifts while the phone sleeps, so none is over a minute.
function useRewards() {
  const query = useRewardsInfiniteQuery();
  const { data, isFetching, refetch } = query;
  const untilReset = data?.pages[0].resetsInSeconds * SECOND;
  useEffect(() => {
    if (untilReset && !isFetching) {
      const timer = setTimeout(refetch, Math.min(untilReset, MINUTE));
      return () => clearTimeout(timer);
    }
  }, [untilReset, isFetching, refetch]);
  return query;
}

export default function Rewards() {
  const { t } = useTranslation();
  const query = useRewards();
  const today = query.data?.pages[0];
  const lastKnown = useSelector(state => selectProfile(state)?.rewardCash);
  return (
    <Screen
      needsNetwork
      scroll={false}
      testID="rewards"
      header={
        <Header title={t('rewards.title')}>
          <Balance amount={today?.rewardCash ?? lastKnown} />
        </Header>
      }
    >
      <PagedList
        testID="reward-list"
        query={query}
        failedTitle={t('rewards.failed')}
        renderItem={renderEntry}
        empty={{
          icon: 'star-four-points-circle-outline',
          title: t('rewards.empty.title'),
          message: t('rewards.empty.message'),
        }}
        ListHeaderComponent={
          today && (
            <View style={styles.top}>
              <Earn offers={today} />
              <SectionTitle title={t('rewards.history')} />
            </View>
          )
        }
      />
    </Screen>
  );
}

function Balance({ amount }) {
  const { t } = useTranslation();
  return (
    <View accessible aria-live="polite" style={styles.balance}>
      <Text
        center
        variant="display"
        color={colors.white}
        testID="reward-balance"
      >
        {won(amount)}
      </Text>
      <Text
        center
        variant="small"
        color={colors.gold}
        maxFontSizeMultiplier={1.4}
      >
        {t('rewards.uses')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  top: { gap: space.lg },
  balance: { paddingHorizontal: space.lg, paddingBottom: 20 },
});
