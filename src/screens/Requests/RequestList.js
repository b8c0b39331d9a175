import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { OfflineBanner, PagedList } from '../../components';
import { space } from '../../constants';
import { poll } from '../../store/money/index.js';
import { useRequestsInfiniteQuery } from '../../store/server/requests';
import RequestCard from './RequestCard';

const EMPTY_ICONS = { sent: 'hand-coin-outline', received: 'inbox-outline' };
const renderItem = ({ item }) => <RequestCard row={item} />;

/** One tab of Requests. The route's name is the box: 'sent' or 'received'. */
export default function RequestList({ route: { name: box } }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [pulled, setPulled] = useState(false);
  const query = useRequestsInfiniteQuery({ box });

  async function pull() {
    setPulled(true);
    await Promise.all([query.refetch(), dispatch(poll())]);
    setPulled(false);
  }

  return (
    <>
      <OfflineBanner style={styles.banner} />
      <PagedList
        testID={`${box}-list`}
        query={query}
        renderItem={renderItem}
        initialNumToRender={5}
        refreshing={pulled}
        onRefresh={pull}
        contentContainerStyle={styles.list}
        failedTitle={t('requests.listFailed')}
        empty={{
          icon: EMPTY_ICONS[box],
          title: t(`requests.empty.${box}.title`),
          message: t(`requests.empty.${box}.message`),
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: space.lg, marginTop: space.sm },
  list: { gap: space.md },
});
