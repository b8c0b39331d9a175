import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { Button, confirmDiscard, Field, Sheet } from '../../components';
import { renamePayee } from '../../store/server/payees';
import { useContact } from '../../utils/contacts';
import { errorText } from '../../utils/errorText';
import { validateWith } from '../../utils/forms';
import { parseName } from '../Requests/useRequestForm';

export default function NameSheet({ payee, onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const contact = useContact(payee.phone);
  const { control, handleSubmit, setError, formState } = useForm({
    mode: 'onChange',
    defaultValues: { name: payee.name ?? '' },
  });
  const rules = { validate: validateWith(parseName) };
  const { field, fieldState } = useController({ control, name: 'name', rules });
  const { isDirty, isSubmitting } = formState;

  const save = handleSubmit(({ name }) =>
    dispatch(renamePayee(payee.id, parseName(name))).then(onClose, error =>
      setError('name', { message: errorText(error) }),
    ),
  );

  return (
    <Sheet
      visible
      title={t('payees.name.edit')}
      onClose={async () => (!isDirty || (await confirmDiscard())) && onClose()}
      footer={
        <Button label={t('common.save')} busy={isSubmitting} onPress={save} />
      }
    >
      <Field
        {...field}
        autoFocus
        label={t('payees.name.label')}
        hint={t('payees.name.hint')}
        placeholder={contact.name ?? contact.number}
        error={fieldState.error?.message}
        returnKeyType="done"
        onSubmitEditing={save}
      />
    </Sheet>
  );
}
