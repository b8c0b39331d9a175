import { useTranslation } from 'react-i18next';
import { Screen, StateView } from '../../components';

export default function ProductGone() {
  const { t } = useTranslation();
  return (
    <Screen title={t('shop.title')} testID="product">
      <StateView icon="tag-off-outline" title={t('shop.gone')} />
    </Screen>
  );
}
