import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Screen, StateView } from '../../components';
import { usePayeesQuery } from '../../store/server/payees';
import RechargeReceipt from '../Recharge/RechargeReceipt';
import NotLoaded from '../Requests/NotLoaded';

/**
 * Draws `Page` for the route's payee, once that is known. Params: {id}, and `receipt`,
 * the id of a recharge whose receipt is open over the page.
 */
export default function WithPayee({ title, Page }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, receipt } = useRoute().params;
  const query = usePayeesQuery();
  const payee = query.data?.find(one => one.id === id);
  if (payee) {
    return (
      <>
        <Page key={id} payee={payee} />
        {receipt && (
          <RechargeReceipt
            id={receipt}
            onClose={() => navigation.setParams({ receipt: undefined })}
          />
        )}
      </>
    );
  }
  return (
    <Screen needsNetwork title={title}>
      {query.data ? (
        <StateView
          icon="account-off-outline"
          title={t('payees.gone.title')}
          message={t('payees.gone.message')}
        />
      ) : (
        <NotLoaded query={query} />
      )}
    </Screen>
  );
}
