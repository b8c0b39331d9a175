import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Button } from '../../components';
import useMoneyAction from '../../hooks/useMoneyAction';
import { isRechargeable } from '../../store/cards';
import { selectOnboarded } from '../../store/settings';

/** Draws nothing for a card that cannot be recharged. */
export default function RechargeButton({ card, ...props }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const open = useMoneyAction();
  const onboarded = useSelector(selectOnboarded);
  // A card can be read from the welcome screen, before any permission is asked for.
  const recharge = () =>
    onboarded
      ? open('Recharge', { number: card.number })
      : navigation.popTo('Onboarding');
  return (
    isRechargeable(card) && (
      <Button
        compact
        kind="gold"
        icon="plus"
        label={t('cards.recharge')}
        onPress={recharge}
        {...props}
      />
    )
  );
}
