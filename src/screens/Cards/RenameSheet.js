import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { parseNickname } from '../../../core/card/index.js';
import { Button, confirmDiscard, Field, Sheet } from '../../components';
import { cardRenamed } from '../../store/cards';
import { cardTypeName } from '../../utils/cardWords';
import { validateWith } from '../../utils/forms';

export default function RenameSheet({ card, onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { control, handleSubmit } = useForm({
    mode: 'onChange',
    defaultValues: { nickname: card.nickname ?? '' },
  });
  const { field, fieldState } = useController({
    control,
    name: 'nickname',
    rules: { validate: validateWith(parseNickname) },
  });
  const { isDirty, error } = fieldState;

  const save = handleSubmit(({ nickname }) => {
    dispatch(cardRenamed(card.number, nickname));
    onClose();
  });

  async function close() {
    if (!isDirty || (await confirmDiscard())) {
      onClose();
    }
  }

  return (
    <Sheet
      visible
      title={t('cards.list.rename')}
      onClose={close}
      footer={<Button label={t('common.save')} onPress={save} />}
    >
      <Field
        {...field}
        autoFocus
        label={t('cards.nickname')}
        placeholder={cardTypeName(card.type)}
        error={error?.message}
        returnKeyType="done"
        onSubmitEditing={save}
      />
    </Sheet>
  );
}
