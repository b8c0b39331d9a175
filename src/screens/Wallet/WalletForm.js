import { usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import {
  Button,
  confirm,
  confirmDiscard,
  Screen,
  toast,
} from '../../components';
import { useKeptForm } from '../../hooks/kept';
import {
  deleteWalletItem,
  saveWalletItem,
  selectWalletItem,
} from '../../store/wallet';
import ItemFields from './ItemFields';

const typedFrom = item => ({
  kind: item?.kind ?? 'MEMBERSHIP',
  name: item?.name ?? '',
  format: item?.format ?? 'CODE128',
  barcode: item?.barcode ?? '',
  expiry: item?.expiry ?? '',
});

/** Adds an item, or edits `params.id`. */
export default function WalletForm({ navigation, route }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const stored = useSelector(state =>
    selectWalletItem(state, route.params?.id),
  );
  // As it was on opening, so that another phone's change meanwhile is not overwritten.
  const [item] = useState(stored);
  const form = useKeptForm({
    mode: 'onTouched',
    defaultValues: typedFrom(item),
  });
  const { isDirty } = form.formState;
  const isFinished = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    if (isFinished.current || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });

  // Once only: a second tap can land before the screen has gone.
  function finish(change, news) {
    if (!isFinished.current) {
      isFinished.current = true;
      dispatch(change);
      toast(t(news));
      navigation.popTo('Wallet');
    }
  }

  const save = form.handleSubmit(typed =>
    isDirty
      ? finish(saveWalletItem(typed, item), 'wallet.saved')
      : navigation.popTo('Wallet'),
  );

  async function remove() {
    const confirmed = await confirm({
      tone: 'error',
      icon: 'trash-can-outline',
      title: t('wallet.delete.title'),
      message: t('wallet.delete.message', { name: item.name }),
      confirmLabel: t('wallet.delete.action'),
    });
    if (confirmed) {
      finish(deleteWalletItem(item), 'wallet.delete.done');
    }
  }

  return (
    <Screen
      title={t(item ? 'wallet.edit' : 'wallet.add')}
      action={
        item && {
          icon: 'trash-can-outline',
          label: t('wallet.delete.action'),
          onPress: remove,
        }
      }
      testID="wallet-form"
      footer={<Button label={t('common.save')} onPress={() => save()} />}
    >
      <ItemFields form={form} />
    </Screen>
  );
}
