import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import {
  acknowledgeDamage,
  selectJournalDamaged,
} from '../../store/money/index.js';
import {
  discardCorrupt,
  saveAgain,
  selectStorageTrouble,
} from '../../store/storageTrouble';
import { confirm } from '../Dialog';
import Notice from '../Notice';
import { toast } from '../Toast';

/** Tells of saved data that could not be read or written; otherwise draws nothing. */
export default function StorageNotice({ style }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const trouble = useSelector(selectStorageTrouble);
  const isJournalDamaged = useSelector(selectJournalDamaged);
  if (!trouble) {
    // Nothing has to be erased first: the server lists whatever the journal was for.
    return isJournalDamaged ? (
      <Notice
        tone="error"
        title={t('common.storage.CORRUPT.title')}
        message={t('recharge.journalDamaged')}
        action={{
          label: t('common.ok'),
          onPress: () => dispatch(acknowledgeDamage()),
        }}
        testID="storage-notice"
        style={style}
      />
    ) : null;
  }

  async function startAfresh() {
    const question = t('common.storage.discard', { returnObjects: true });
    if (await confirm({ ...question, tone: 'error' })) {
      dispatch(discardCorrupt()).catch(() =>
        toast(t('common.failed'), 'error'),
      );
    }
  }

  const onPress = {
    CORRUPT: startAfresh,
    UNSAVED: () => dispatch(saveAgain()),
  }[trouble];
  return (
    <Notice
      tone="error"
      title={t(`common.storage.${trouble}.title`)}
      message={t(`common.storage.${trouble}.message`)}
      action={
        onPress && { label: t(`common.storage.${trouble}.action`), onPress }
      }
      testID="storage-notice"
      style={style}
    />
  );
}
