import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { maskCardNumber } from '../../../core/rules/index.js';
import { CardChooser, Notice } from '../../components';
import { isRechargeable, selectCard } from '../../store/cards';
import { selectRequestHolding } from '../../store/server/requests';
import { cardLabel } from '../../utils/cardWords';

/** The card chooser, and why the `wanted` or the chosen card cannot be asked for. */
export default function CardToAskFor({ wanted, value, error, onChange }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const saved = useSelector(state => selectCard(state, wanted));
  const open = useSelector(state => selectRequestHolding(state, value));
  return (
    <>
      {wanted && !(saved && isRechargeable(saved)) ? (
        <Notice
          tone="pending"
          icon="credit-card-off-outline"
          title={saved ? cardLabel(saved) : maskCardNumber(wanted)}
          message={t(saved ? 'payment.card.readOnly' : 'requests.new.notSaved')}
        />
      ) : null}
      <CardChooser
        value={value}
        error={open ? undefined : error}
        onChange={onChange}
      />
      {open && (
        <Notice
          tone="pending"
          title={t('requests.new.alreadyOpen.title')}
          message={t('requests.new.alreadyOpen.message')}
          action={{
            label: t('requests.new.alreadyOpen.action'),
            onPress: () => navigation.navigate('Request', { id: open.id }),
          }}
        />
      )}
    </>
  );
}
