import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { formatPhone } from '../../../core/rules/index.js';
import { Screen, StateView } from '../../components';
import { refreshServerData, signOut } from '../../store/server/account';
import { useRequestQuery } from '../../store/server/requests';
import { selectProfile } from '../../store/server/session';
import { errorText } from '../../utils/errorText';
import ReceivedRequest from './ReceivedRequest';
import SentRequest from './SentRequest';
import useWhileWatched from './useWhileWatched';

const REFRESH_MS = { SENT: 4000, PAID: 8000 };
// The server answers alike for someone else's request and for none at all.
const NOT_THEIRS = ['NOT_FOUND', 'BAD_REQUEST'];

export default function Request({ route: { params } }) {
  return <OneRequest key={params.id} {...params} />;
}

function OneRequest({ id, justSent }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { data, error, isFetching, refetch } = useRequestQuery(id);
  const notTheirs = NOT_THEIRS.includes(error?.code);
  const request = notTheirs ? undefined : data;
  const status = request?.status;
  useWhileWatched(REFRESH_MS[status], refetch);

  // The lists and Home's badge follow what this screen has just learnt.
  const shown = useRef(status);
  useEffect(() => {
    if (shown.current && shown.current !== status) {
      dispatch(refreshServerData());
    }
    shown.current = status;
  }, [dispatch, status]);

  if (request) {
    const Side = request.role === 'PAYER' ? ReceivedRequest : SentRequest;
    return <Side request={request} justSent={justSent} />;
  }
  return (
    <Screen needsNetwork title={t('requests.one')} testID="request">
      {notTheirs ? (
        <NotTheirs />
      ) : (
        <StateView
          state={error && !isFetching ? 'error' : 'loading'}
          title={t('requests.openFailed')}
          message={error && errorText(error)}
          onRetry={refetch}
        />
      )}
    </Screen>
  );
}

function NotTheirs() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const phone = useSelector(selectProfile)?.phone;
  return (
    <StateView
      icon="account-lock-outline"
      title={t('requests.notTheirs.title')}
      message={t('requests.notTheirs.message', {
        phone: phone && formatPhone(phone),
      })}
      action={{
        kind: 'outline',
        label: t('requests.notTheirs.action'),
        onPress: () => dispatch(signOut()),
      }}
    />
  );
}
