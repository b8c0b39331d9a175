import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { formatPhone } from '../../../core/rules/index.js';
import { Screen, StateView } from '../../components';
import { useRequest } from '../../hooks/useFollowed';
import { signOut } from '../../store/server/signOut';
import { useRequestRechargeQuery } from '../../store/server/requests';
import { selectProfile } from '../../store/server/session';
import RechargeReceipt from '../Recharge/RechargeReceipt';
import NotLoaded from './NotLoaded';
import ReceivedRequest from './ReceivedRequest';
import SentRequest from './SentRequest';

// The server answers alike for someone else's request and for none at all.
const isNotFound = error => ['NOT_FOUND', 'BAD_REQUEST'].includes(error?.code);

export default function Request({ route: { params } }) {
  return <OneRequest key={params.id} {...params} />;
}

function OneRequest({ id, justSent }) {
  const { t } = useTranslation();
  const { item: request, error, refresh } = useRequest(id);
  if (request?.kind === 'REQUEST') {
    const Side = request.role === 'PAYER' ? ReceivedRequest : SentRequest;
    return <Side request={request} justSent={justSent} />;
  }
  return (
    <Screen needsNetwork title={t('requests.one')} testID="request">
      {isNotFound(error) ? (
        <NoRequest id={id} />
      ) : (
        <NotLoaded
          query={{ error, refetch: refresh }}
          title={t('requests.openFailed')}
        />
      )}
    </Screen>
  );
}

/** A request goes with its requester's account, but what was paid for it stays. */
function NoRequest({ id }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const phone = useSelector(selectProfile)?.phone;
  const paid = useRequestRechargeQuery(id);
  if (paid.data) {
    return (
      <RechargeReceipt id={paid.data.id} onClose={() => navigation.goBack()} />
    );
  }
  if (!isNotFound(paid.error)) {
    return <NotLoaded query={paid} title={t('requests.openFailed')} />;
  }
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
