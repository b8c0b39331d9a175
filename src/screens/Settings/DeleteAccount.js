import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Button, confirm, Loader, Screen, StateView } from '../../components';
import { selectOnline } from '../../store/device';
import {
  deleteAccount,
  useDeletionStakesQuery,
} from '../../store/server/deletion';
import { errorText } from '../../utils/errorText';
import Stakes from './Stakes';

export default function DeleteAccount({ navigation }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'settings.deletion' });
  const dispatch = useDispatch();
  const online = useSelector(selectOnline);
  const { data, error, refetch } = useDeletionStakesQuery();
  const [isDeleting, setDeleting] = useState(false);
  const isUnsettled = data?.unconfirmed > 0;

  async function remove() {
    const confirmed = await confirm({
      tone: 'error',
      title: t('question'),
      message: t(isUnsettled ? 'finalUnsettled' : 'final', {
        amount: data.unconfirmed,
      }),
      confirmLabel: t('confirm'),
    });
    if (!confirmed) {
      return;
    }
    setDeleting(true);
    try {
      await dispatch(deleteAccount());
    } catch (failure) {
      setDeleting(false);
      await confirm({
        tone: 'pending',
        title: t('failed'),
        message: failure.unanswered ? t('unconfirmed') : errorText(failure),
        cancelLabel: null,
      });
    }
  }

  return (
    <Screen
      needsNetwork
      title={t('title')}
      testID="delete-account"
      overlay={<Loader visible={isDeleting} caption={t('busy')} />}
      footer={
        <>
          {isUnsettled && (
            <Button
              icon="cellphone-nfc"
              label={t('unsettled.action')}
              disabled={!online}
              onPress={() => navigation.navigate('Scan', { thenBack: true })}
            />
          )}
          <Button
            kind={isUnsettled ? 'outline' : 'danger'}
            label={t('title')}
            disabled={!online || !data}
            onPress={remove}
          />
        </>
      }
    >
      {data ? (
        <Stakes stakes={data} />
      ) : (
        <StateView
          state={error ? 'error' : 'loading'}
          title={t('unfetched')}
          message={error && errorText(error)}
          onRetry={refetch}
        />
      )}
    </Screen>
  );
}
