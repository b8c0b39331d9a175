import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { List, OfflineBanner, StateView } from '../../components';
import { space } from '../../constants';
import { refreshServerData } from '../../store/server/account';
import { itemsOf, useRequestsInfiniteQuery } from '../../store/server/requests';
import { errorText } from '../../utils/errorText';
import RequestCard from './RequestCard';

const EMPTY_ICONS = { sent: 'hand-coin-outline', received: 'inbox-outline' };
const renderItem = ({ item }) => <RequestCard request={item} />;

/** One tab of Requests. The route's name is the box: 'sent' or 'received'. */
export default function RequestList({ route: { name: box } }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [pulled, setPulled] = useState(false);
  const { data, error, hasNextPage, fetchNextPage, isFetching, refetch } =
    useRequestsInfiniteQuery({ box });
  const requests = useMemo(() => itemsOf(data), [data]);

  async function pull() {
    setPulled(true);
    await dispatch(refreshServerData());
    setPulled(false);
  }

  const trouble = retry => (
    <StateView
      state={error && !isFetching ? 'error' : 'loading'}
      title={t('requests.listFailed')}
      message={error && errorText(error)}
      onRetry={retry}
    />
  );
  const empty = (
    <StateView
      icon={EMPTY_ICONS[box]}
      title={t(`requests.empty.${box}.title`)}
      message={t(`requests.empty.${box}.message`)}
    />
  );

  return (
    <>
      <OfflineBanner style={styles.banner} />
      <List
        testID={`${box}-list`}
        data={requests}
        renderItem={renderItem}
        initialNumToRender={5}
        refreshing={pulled}
        onRefresh={pull}
        onEndReached={() => hasNextPage && !error && fetchNextPage()}
        contentContainerStyle={styles.list}
        ListEmptyComponent={data ? empty : trouble(refetch)}
        ListFooterComponent={hasNextPage ? trouble(fetchNextPage) : null}
      />
    </>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: space.lg, marginTop: space.sm },
  list: { gap: space.md },
});
