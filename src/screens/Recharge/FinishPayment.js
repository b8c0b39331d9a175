import { useTranslation } from 'react-i18next';
import { Screen, StateView } from '../../components';
import { useRecharge } from '../../hooks/useFollowed';
import { awaitsCard } from '../../store/money/index.js';
import { errorText } from '../../utils/errorText';
import PendingStep from '../Payment/PendingStep';
import usePayment from '../Payment/usePayment';
import RechargeReceipt from './RechargeReceipt';

/** Takes up the code or the approval that the recharge `id` is waiting for. */
export default function FinishPayment({ navigation, route }) {
  const { t } = useTranslation();
  const { id } = route.params;
  const { item, error, refresh } = useRecharge(id);
  const progress = usePayment({
    resumeId: id,
    onPaid: paid => awaitsCard(paid) && navigation.replace('Load', { id }),
  });
  const title = t('recharge.paying.title');
  const goBack = () => navigation.goBack();

  if (progress.pending) {
    return <PendingStep title={title} progress={progress} onBack={goBack} />;
  }
  return (
    <Screen needsNetwork title={title}>
      {!item && (
        <StateView
          state={error ? 'error' : 'loading'}
          message={errorText(error)}
          onRetry={refresh}
        />
      )}
      {item && !awaitsCard(item) && (
        <RechargeReceipt id={id} onClose={goBack} />
      )}
    </Screen>
  );
}
