import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { parseWords, TEXT_LIMITS } from '../../../core/rules/index.js';
import { Button, confirmDiscard, Field, Sheet } from '../../components';
import { setDisplayName } from '../../store/server/signIn';
import { errorText } from '../../utils/errorText';
import { Row } from './Group';

export default function NameRow({ name }) {
  const { t } = useTranslation();
  const [isEditing, setEditing] = useState(false);
  return (
    <>
      <Row
        opens
        icon="account-edit-outline"
        label={t('settings.name.label')}
        hint={name ?? t('settings.name.none')}
        onPress={() => setEditing(true)}
      />
      {isEditing && <NameSheet name={name} onClose={() => setEditing(false)} />}
    </>
  );
}

function NameSheet({ name, onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const form = useForm({ defaultValues: { typed: name ?? '' } });
  const { field, fieldState } = useController({
    control: form.control,
    name: 'typed',
  });
  const { isDirty, isSubmitting } = form.formState;

  const save = form.handleSubmit(async ({ typed }) => {
    try {
      await dispatch(setDisplayName(parseWords(typed, TEXT_LIMITS.name)));
      onClose();
    } catch (error) {
      form.setError('typed', { message: errorText(error) });
    }
  });
  const close = async () => (!isDirty || (await confirmDiscard())) && onClose();

  return (
    <Sheet
      visible
      title={t('settings.name.title')}
      onClose={close}
      footer={
        <Button
          label={t('common.save')}
          busy={isSubmitting}
          onPress={() => save()}
        />
      }
    >
      <Field
        {...field}
        autoFocus
        autoComplete="name"
        label={t('settings.name.label')}
        hint={t('settings.name.hint')}
        error={fieldState.error?.message}
        onSubmitEditing={() => save()}
      />
    </Sheet>
  );
}
