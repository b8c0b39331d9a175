import { StateView } from '../../components';
import { errorText } from '../../utils/errorText';

/** Stands in for a query's data: a spinner, or why it failed. */
export default function NotLoaded({ query, title }) {
  const { error, isFetching, refetch } = query;
  return (
    <StateView
      state={error && !isFetching ? 'error' : 'loading'}
      title={title}
      message={error && errorText(error)}
      onRetry={refetch}
    />
  );
}
