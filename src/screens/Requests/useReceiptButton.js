import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

/** The props of a Button that has RequestPage show the receipt. */
export default function useReceiptButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return {
    kind: 'outline',
    icon: 'receipt-text-outline',
    label: t('requests.receipt'),
    onPress: () => navigation.setParams({ showReceipt: true }),
  };
}
