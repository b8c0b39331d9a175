import { useMemo } from 'react';
import { errorText } from '../../utils/errorText';
import List from '../List';
import StateView from '../StateView';

/**
 * A List of a `pagedList` query's items, which fetches more at its end. `empty`
 * is StateView's props for a list with nothing in it.
 */
export default function PagedList({ query, empty, failedTitle, ...props }) {
  const { data, error, isFetching, hasNextPage, fetchNextPage } = query;
  const items = useMemo(() => data?.pages.flatMap(page => page.items), [data]);
  const notYet = retry => (
    <StateView
      state={error && !isFetching ? 'error' : 'loading'}
      title={failedTitle}
      message={error && errorText(error)}
      onRetry={retry}
    />
  );
  return (
    <List
      data={items}
      onEndReached={() => hasNextPage && !error && fetchNextPage()}
      ListEmptyComponent={
        data ? empty && <StateView {...empty} /> : notYet(query.refetch)
      }
      ListFooterComponent={hasNextPage ? notYet(fetchNextPage) : null}
      {...props}
    />
  );
}
