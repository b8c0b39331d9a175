import { won } from '../../i18n';
import { ActivityRow } from '../../components';

/** What is being paid for, at the top of each step of buying. */
export default function ProductLine({ name, amount, subtitle, gift }) {
  return (
    <ActivityRow
      icon={gift ? 'gift-outline' : 'ticket-confirmation-outline'}
      title={name}
      subtitle={subtitle}
      amount={won(amount)}
    />
  );
}
