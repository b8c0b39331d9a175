import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Notice } from '../../components';
import { selectService } from '../../store/server/session';

export default function SandboxNotice() {
  const { t } = useTranslation();
  const { sandbox } = useSelector(selectService);
  return (
    sandbox && <Notice icon="flask-outline" message={t('payment.sandbox')} />
  );
}
