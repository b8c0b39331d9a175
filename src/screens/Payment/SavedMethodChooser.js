import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, StateView } from '../../components';
import { Choices } from '../../components/ChoiceSheet';
import { METHOD_ICONS } from './methodIcons';
import useSavedMethods from './useSavedMethods';

/** One of this sign-in's saved methods, by id. Without a usable `value` it chooses one. */
export default function SavedMethodChooser({ value, onChange, onSaveNew }) {
  const { t } = useTranslation();
  const { saved, isLoading, isError, refetch } = useSavedMethods();
  const usable = saved.filter(one => !one.expired);

  const choose = useEffectEvent(onChange);
  const offered = !usable.some(({ id }) => id === value) && usable[0]?.id;
  useEffect(() => {
    if (offered) {
      choose(offered);
    }
  }, [offered]);

  if (usable.length > 0) {
    return (
      <Choices
        titled
        title={t('payment.method.label')}
        value={value}
        options={usable.map(({ id, method, label }) => ({
          value: id,
          label,
          icon: METHOD_ICONS[method],
          hint: t(`payment.saved.kinds.${method}`),
        }))}
        onChoose={onChange}
      />
    );
  }
  return isLoading || isError ? (
    <StateView
      state={isError ? 'error' : 'loading'}
      title={t('payment.method.notLoaded')}
      onRetry={refetch}
    />
  ) : (
    <Notice
      icon="credit-card-plus-outline"
      title={t('payment.saved.none.title')}
      message={t('payment.saved.none.message')}
      action={{ label: t('payment.saved.none.action'), onPress: onSaveNew }}
    />
  );
}
