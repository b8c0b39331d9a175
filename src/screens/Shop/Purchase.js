import { useState } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { formatPhone, parsePhone } from '../../../core/rules/index.js';
import { won } from '../../i18n';
import {
  BandedCard,
  Button,
  confirm,
  Loader,
  Notice,
  PhoneField,
  Screen,
} from '../../components';
import { useKeptForm } from '../../hooks/kept';
import { selectOnline } from '../../store/device';
import { buyVoucher, selectOpenOrders } from '../../store/money/index.js';
import { refreshShop, selectProduct } from '../../store/server/shop';
import { cardLabel } from '../../utils/cardWords';
import { useContacts } from '../../utils/contacts';
import { errorText } from '../../utils/errorText';
import { validateWith } from '../../utils/forms';
import SandboxNotice from '../Payment/SandboxNotice';
import PayWith from './PayWith';
import ProductGone from './ProductGone';
import ProductLine from './ProductLine';
import { showOrder, useUnsentGiftNumber } from './steps';
import useSource from './useSource';

export default function Purchase({ navigation, route }) {
  const { productId, gift } = route.params;
  const product = useSelector(state => selectProduct(state, productId));
  return product ? (
    <PurchaseForm navigation={navigation} product={product} gift={gift} />
  ) : (
    <ProductGone />
  );
}

function PurchaseForm({ navigation, product, gift }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { name, price } = product;
  const online = useSelector(selectOnline);
  const unsettled = useSelector(selectOpenOrders).length > 0;
  const source = useSource(price);
  const { book } = useContacts();
  const { control, handleSubmit, formState } = useKeptForm({
    defaultValues: { recipient: useUnsentGiftNumber() },
  });
  const [paying, setPaying] = useState(false);
  const say = (key, values) => t(`shop.purchase.${key}`, values);
  const amount = won(price);

  function ask(phone) {
    const { payWith, card } = source;
    const saved = phone && book.nameOf(phone);
    const number = phone && formatPhone(phone);
    const recipient = saved ? `${saved} (${number})` : number;
    return confirm({
      icon: gift ? 'gift-outline' : 'shopping-outline',
      title: say(gift ? 'confirm.gift' : 'confirm.mine', { name, recipient }),
      message: [
        say(`confirm.${payWith}`, { amount, card: card && cardLabel(card) }),
        gift && say('confirm.final'),
      ]
        .filter(Boolean)
        .join(' '),
      confirmLabel: gift ? say('send') : t('shop.buy'),
    });
  }

  async function buy({ recipient }) {
    Keyboard.dismiss();
    const recipientPhone = gift ? parsePhone(recipient) : null;
    if (!(await ask(recipientPhone))) {
      return;
    }
    const { payWith, card } = source;
    const fields = {
      productId: product.id,
      name,
      expectedPrice: product.price,
      payWith,
      recipientPhone,
      card: card && {
        number: card.number,
        type: card.type,
        balance: card.lastBalance,
      },
    };
    setPaying(true);
    try {
      const { id } = await dispatch(buyVoucher(fields));
      showOrder(navigation, id, gift && formatPhone(recipientPhone));
    } catch (error) {
      confirm({
        tone: 'pending',
        icon: 'cart-off',
        title: t('shop.order.cancelled'),
        message: errorText(error),
        cancelLabel: null,
      });
    }
    // The order may have found another price, or no stock.
    dispatch(refreshShop());
    setPaying(false);
  }

  return (
    <Screen
      title={t(gift ? 'shop.sendAsGift' : 'shop.buyForMe')}
      needsNetwork
      testID="purchase"
      overlay={paying && <Loader caption={say('paying')} />}
      footer={
        <Button
          label={say('pay', { amount })}
          testID="purchase-pay"
          disabled={
            !online ||
            product.soldOut ||
            !source.canPay ||
            formState.isSubmitting
          }
          onPress={handleSubmit(buy)}
        />
      }
    >
      {unsettled && (
        <Notice
          tone="pending"
          title={say('unsettled.title')}
          message={say('unsettled.message')}
          action={{
            label: say('seeVouchers'),
            onPress: () => navigation.navigate('Vouchers'),
          }}
        />
      )}
      <ProductLine
        name={name}
        amount={price}
        subtitle={product.brand}
        gift={gift}
      />
      {gift && (
        <BandedCard title={t('shop.recipient')} icon="account-heart-outline">
          <Controller
            control={control}
            name="recipient"
            rules={{
              required: t('rules.refusals.REQUIRED'),
              validate: validateWith(parsePhone),
            }}
            render={({ field, fieldState }) => (
              <PhoneField
                {...field}
                label={say('number')}
                hint={say('byText')}
                error={fieldState.error?.message}
              />
            )}
          />
        </BandedCard>
      )}
      <PayWith source={source} price={price} />
      <SandboxNotice />
    </Screen>
  );
}
