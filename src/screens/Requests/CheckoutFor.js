import { useTranslation } from 'react-i18next';
import Checkout from '../Payment/Checkout';
import { labelOf } from '../../utils/moneyWords';

/** Checkout for someone else's `card`. `person` is {name, number}. */
export default function CheckoutFor({ person, card, ...checkout }) {
  const { t } = useTranslation();
  const who = [person.name, person.number].filter(Boolean).join('\n');
  const cardName = labelOf({ card });
  const summary = [
    { label: t('requests.checkout.for'), value: who },
    { label: t('requests.checkout.card'), value: cardName },
  ];
  return (
    <Checkout
      confirmAtOnce
      detail={`${person.name ?? person.number}\n${cardName}`}
      summary={summary}
      {...checkout}
    />
  );
}
