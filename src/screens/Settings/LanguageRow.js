import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { ChoiceSheet } from '../../components';
import { languageChosen } from '../../store/settings';
import { Row } from './Group';

export default function LanguageRow() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const chosen = useSelector(state => state.settings.language);
  const [isChoosing, setChoosing] = useState(false);
  const options = [
    { value: null, label: t('settings.followPhone') },
    { value: 'ko', label: '한국어' },
    { value: 'en', label: 'English' },
  ];
  return (
    <>
      <Row
        opens
        icon="translate"
        label={t('settings.language')}
        hint={options.find(({ value }) => value === chosen).label}
        onPress={() => setChoosing(true)}
      />
      <ChoiceSheet
        visible={isChoosing}
        title={t('settings.language')}
        options={options}
        value={chosen}
        onChoose={language => dispatch(languageChosen(language))}
        onClose={() => setChoosing(false)}
      />
    </>
  );
}
