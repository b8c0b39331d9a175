import { useTranslation } from 'react-i18next';
import { useContact } from '../../utils/contacts';

/**
 * The person at the other end: {name, ownName, number, label}. `name` is the user's
 * for them. A requester chooses their `ownName`, so `label` gives it only with the number.
 */
export default function useOtherParty({ role, requester, payerPhone, payee }) {
  const { t } = useTranslation();
  const asked = role === 'PAYER';
  const { name, number = t('requests.formerUser') } = useContact(
    asked ? requester.phone : payerPhone,
    payee?.name,
  );
  const ownName = asked ? requester.displayName : null;
  const label = name ?? (ownName ? `${number} (${ownName})` : number);
  return { name, ownName, number, label };
}
