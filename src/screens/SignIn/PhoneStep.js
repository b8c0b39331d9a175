import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { parsePhone } from '../../../core/rules/index.js';
import { Button, Field, Notice } from '../../components';
import { selectOnline } from '../../store/device';
import { selectSessionExpired } from '../../store/server/session';
import { errorText } from '../../utils/errorText';
import { validateWith } from '../../utils/forms';
import Page from './Page';

export default function PhoneStep({ typed, onSend }) {
  const { t } = useTranslation();
  const online = useSelector(selectOnline);
  const expired = useSelector(selectSessionExpired);
  const form = useForm({ defaultValues: { phone: typed } });
  const { field, fieldState } = useController({
    name: 'phone',
    control: form.control,
    rules: { validate: validateWith(parsePhone) },
  });
  const submit = form.handleSubmit(({ phone }) =>
    onSend(phone).catch(error =>
      form.setError('phone', { message: errorText(error) }),
    ),
  );

  return (
    <Page
      icon="cellphone-message"
      headline={t('signIn.headline')}
      lead={t('signIn.lead')}
      below={t('signIn.guest')}
      notice={
        expired && (
          <Notice
            tone="pending"
            icon="lock-clock"
            title={t('signIn.expired.title')}
            message={t('signIn.expired.message')}
          />
        )
      }
      footer={
        <Button
          label={t('signIn.send')}
          busy={form.formState.isSubmitting}
          disabled={!online}
          onPress={submit}
        />
      }
    >
      <Field
        {...field}
        autoFocus={!expired}
        label={t('signIn.phone')}
        icon="cellphone"
        placeholder="010-1234-5678"
        inputMode="tel"
        autoComplete="tel"
        error={fieldState.error?.message}
        onSubmitEditing={submit}
      />
    </Page>
  );
}
