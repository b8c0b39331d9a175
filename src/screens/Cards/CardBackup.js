import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { MAX_BACKUP_BYTES } from '../../../core/card/backup.js';
import {
  BandedCard,
  Button,
  Notice,
  Screen,
  StorageNotice,
  Text,
} from '../../components';
import { pickTextFile, saveFile } from '../../device/files';
import { makeBackup, restoreBackup } from '../../store/cardFiles';
import { selectCards } from '../../store/cards';
import fileErrorText from './fileErrorText';

export default function CardBackup() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const cards = useSelector(selectCards).length;

  async function save() {
    const backup = await dispatch(makeBackup());
    const saved = await saveFile({ ...backup, type: 'application/json' });
    return saved && t('cards.backup.save.done', { cards });
  }

  async function restore() {
    const text = await pickTextFile({ maxBytes: MAX_BACKUP_BYTES });
    return (
      text !== null &&
      t('cards.backup.restore.done', await dispatch(restoreBackup(text)))
    );
  }

  return (
    <Screen title={t('cards.backup.title')} testID="card-backup">
      <StorageNotice />
      {cards > 0 && (
        <Task name="save" icon="tray-arrow-down" kind="primary" run={save} />
      )}
      <Task
        name="restore"
        icon="backup-restore"
        kind={cards > 0 ? 'outline' : 'primary'}
        run={restore}
      />
    </Screen>
  );
}

/** `run` resolves to the news of what it did, or to false if the user backed out. */
function Task({ name, icon, kind, run }) {
  const { t } = useTranslation();
  const [{ busy, news, error }, setProgress] = useState({});

  function start() {
    setProgress({ busy: true });
    run().then(
      words => setProgress({ news: words }),
      failure => setProgress({ error: fileErrorText(failure) }),
    );
  }

  return (
    <BandedCard icon={icon} title={t(`cards.backup.${name}.title`)}>
      <Text>{t(`cards.backup.${name}.message`)}</Text>
      <Button
        kind={kind}
        label={t(`cards.backup.${name}.action`)}
        busy={busy}
        onPress={start}
      />
      {news && <Notice tone="success" title={news} />}
      {error && <Notice tone="error" message={error} />}
    </BandedCard>
  );
}
