import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import MoneyNotice from '../../components/MoneyNotice';
import { isBeingPaid, selectItem, tookMoney } from '../../store/money/index.js';

/** Why a payment was not sent: the earlier one, as it stands now. */
export default function EarlierPayment({ id, code }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const item = useSelector(state => selectItem(state, id));
  if (!item) {
    return null;
  }
  const paid = code === 'ALREADY_PAID' ? 'requestPaid' : 'paid';
  const topic = (tookMoney(item) && paid) || (isBeingPaid(item) && 'open');
  return (
    <MoneyNotice
      item={item}
      title={topic ? t(`recharge.earlier.${topic}`) : undefined}
      open={navigation.navigate}
      testID="refusal"
    />
  );
}
