import { useController, useForm } from 'react-hook-form';
import { parsePhone } from '../../../core/rules/index.js';
import { errorText } from '../../utils/errorText';
import { validateWith } from '../../utils/forms';

/** A form of one mobile number. `submit(send)` shows a failure of `send(typed)` beside it. */
export default function usePhoneForm(typed = '') {
  const form = useForm({ defaultValues: { phone: typed } });
  const { field, fieldState } = useController({
    name: 'phone',
    control: form.control,
    rules: { validate: validateWith(parsePhone) },
  });
  const submit = send =>
    form.handleSubmit(async ({ phone }) => {
      try {
        await send(phone);
      } catch (error) {
        form.setError('phone', { message: errorText(error) });
      }
    })();
  return {
    field,
    submit,
    error: fieldState.error?.message,
    busy: form.formState.isSubmitting,
  };
}
