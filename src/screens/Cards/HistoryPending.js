import { useTranslation } from 'react-i18next';
import { StateView } from '../../components';

/** Stands in for a history, or the older part of one, that is not open yet. */
export default function HistoryPending({ failed, retry }) {
  const { t } = useTranslation();
  return (
    <StateView
      state={failed ? 'error' : 'loading'}
      title={t('cards.historyFailed.title')}
      message={t('cards.historyFailed.message')}
      onRetry={retry}
    />
  );
}
