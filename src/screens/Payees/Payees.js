import { useTranslation } from 'react-i18next';
import { Screen, SectionTitle, StateView } from '../../components';
import { usePayeesQuery, usePayersQuery } from '../../store/server/payees';
import NotLoaded from '../Requests/NotLoaded';
import PayeeRow from './PayeeRow';
import PayerRow from './PayerRow';

/** The people whom the user pays for, and those who pay for the user. */
export default function Payees() {
  const { t } = useTranslation();
  const payees = usePayeesQuery();
  const payers = usePayersQuery();
  const missing = [payees, payers].find(query => !query.data);
  return (
    <Screen needsNetwork testID="payees" title={t('payees.both')}>
      {missing ? (
        <NotLoaded query={missing} title={t('payees.listFailed')} />
      ) : (
        <Lists payees={payees.data} payers={payers.data} />
      )}
    </Screen>
  );
}

function Lists({ payees, payers }) {
  const { t } = useTranslation();
  if (payees.length + payers.length === 0) {
    return (
      <StateView
        icon="account-heart-outline"
        title={t('payees.empty.title')}
        message={t('payees.empty.message')}
      />
    );
  }
  return (
    <>
      {payees.length > 0 && <SectionTitle title={t('payees.title')} />}
      {payees.map(payee => (
        <PayeeRow key={payee.id} payee={payee} />
      ))}
      {payers.length > 0 && <SectionTitle title={t('payees.payers')} />}
      {payers.map(payer => (
        <PayerRow key={payer.id} payer={payer} />
      ))}
    </>
  );
}
