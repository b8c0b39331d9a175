import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from '../../components';
import { clearLogs, logError, logFiles } from '../../device/log';
import { Row } from './Group';

const measure = () =>
  logFiles().then(
    files => files.reduce((sum, file) => sum + file.sizeBytes, 0),
    error => logError(error, 'log size'),
  );

export default function LogsRow() {
  const { t } = useTranslation();
  const [bytes, setBytes] = useState();
  useEffect(() => {
    measure().then(setBytes);
  }, []);

  async function clear() {
    await clearLogs().then(
      () => toast(t('settings.logs.cleared')),
      () => toast(t('settings.logs.failed'), 'error'),
    );
    setBytes(await measure());
  }

  return (
    <Row
      icon="broom"
      label={t('settings.logs.clear')}
      hint={
        bytes !== undefined &&
        t('settings.logs.size', { kilobytes: Math.ceil(bytes / 1024) })
      }
      onPress={clear}
    />
  );
}
