import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import {
  confirm,
  FieldNote,
  IconButton,
  IconWell,
  Panel,
  RowLabel,
  Screen,
  StateView,
  toast,
} from '../../components';
import { space } from '../../constants';
import { selectOnline } from '../../store/device';
import {
  useListSavedMethodsQuery,
  useRemoveSavedMethodMutation,
} from '../../store/server/paymentMethods';
import { errorText } from '../../utils/errorText';
import { METHOD_ICONS } from './methodIcons';

/** The account's saved methods, whichever sign-in saved them, to be removed. */
export default function SavedMethods() {
  const { t } = useTranslation();
  const { data: methods, isError, refetch } = useListSavedMethodsQuery();
  return (
    <Screen
      needsNetwork
      title={t('payment.saved.title')}
      testID="saved-methods"
      contentStyle={styles.content}
    >
      {!methods && (
        <StateView
          state={isError ? 'error' : 'loading'}
          title={t('payment.method.notLoaded')}
          onRetry={refetch}
        />
      )}
      {methods?.length === 0 && (
        <StateView
          icon="credit-card-plus-outline"
          title={t('payment.saved.none.title')}
          message={t('payment.saved.none.message')}
        />
      )}
      {methods?.map(method => (
        <SavedMethod key={method.id} {...method} />
      ))}
      {methods?.length > 0 && <FieldNote hint={t('payment.saved.safety')} />}
    </Screen>
  );
}

function SavedMethod({ id, method, label, usable, expired }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'payment.saved' });
  const online = useSelector(selectOnline);
  const [remove, { isLoading: removing }] = useRemoveSavedMethodMutation();
  const fault = (expired && 'expired') || (!usable && 'elsewhere');

  async function askToRemove() {
    const sure = await confirm({
      tone: 'error',
      icon: 'credit-card-remove-outline',
      title: t('remove.title'),
      message: t('remove.message', { label }),
      confirmLabel: t('remove.action'),
    });
    if (sure) {
      await remove(id)
        .unwrap()
        .then(
          () => toast(t('remove.done')),
          error => toast(errorText(error), 'error'),
        );
    }
  }

  return (
    <Panel style={styles.row}>
      <IconWell icon={METHOD_ICONS[method]} tone={fault ? 'neutral' : 'gold'} />
      <RowLabel label={label} hint={t(fault || `kinds.${method}`)} />
      <IconButton
        icon="trash-can-outline"
        label={`${t('remove.action')}, ${label}`}
        disabled={!online || removing}
        onPress={askToRemove}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: 10,
    paddingRight: space.xs,
  },
});
