import { useTranslation } from 'react-i18next';
import { formatPhone } from '../../../core/rules/index.js';
import { Button, Screen } from '../../components';
import ProductLine from './ProductLine';

/** The frame of each step of an order. `action` is the footer Button's props. */
export default function OrderPage({ order, action, children }) {
  const { t } = useTranslation();
  const { brand, name, amount, recipientPhone } = order ?? {};
  return (
    <Screen
      title={t('shop.order.title')}
      needsNetwork
      testID="order"
      footer={action && <Button {...action} />}
    >
      {name && (
        <ProductLine
          name={name}
          amount={amount}
          gift={Boolean(recipientPhone)}
          subtitle={
            recipientPhone
              ? `${t('shop.recipient')} ${formatPhone(recipientPhone)}`
              : brand
          }
        />
      )}
      {children}
    </Screen>
  );
}
