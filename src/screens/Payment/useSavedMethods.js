import { useSelector } from 'react-redux';
import { useListSavedMethodsQuery } from '../../store/server/paymentMethods';
import { selectLastMethod, selectLastSavedId } from '../../store/settings';

/**
 * `saved` are the methods that this sign-in saved, and `usual` is the one to start on:
 * the last used, or else the newest of the kind last used.
 */
export default function useSavedMethods() {
  const { data = [], isLoading, isError, refetch } = useListSavedMethodsQuery();
  const lastMethod = useSelector(selectLastMethod);
  const lastSavedId = useSelector(selectLastSavedId);
  const saved = data.filter(one => one.usable);
  const usual =
    saved.find(one => one.id === lastSavedId) ??
    saved.find(one => one.method === lastMethod);
  return { saved, usual, lastMethod, isLoading, isError, refetch };
}
