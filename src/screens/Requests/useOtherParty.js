import { useTranslation } from 'react-i18next';
import { useContact } from '../../utils/contacts';

/**
 * The person at the other end: {name, number, label, isContact}. A requester chooses
 * their own name, so `label` gives it only with the number they signed in with.
 */
export default function useOtherParty({ role, requester, payerPhone }) {
  const { t } = useTranslation();
  const asked = role === 'PAYER';
  const { name: saved, number = t('requests.formerUser') } = useContact(
    asked ? requester.phone : payerPhone,
  );
  const name = saved ?? (asked ? requester.displayName : null);
  return {
    name,
    number,
    label: saved ?? (name ? `${name} (${number})` : number),
    isContact: Boolean(saved),
  };
}
