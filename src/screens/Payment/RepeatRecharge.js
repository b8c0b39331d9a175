import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { won } from '../../i18n';
import { Icon, Panel, RowLabel } from '../../components';
import { colors, space } from '../../constants';
import useMoneyAction from '../../hooks/useMoneyAction';
import { selectOnline } from '../../store/device';
import { selectProfile } from '../../store/server/session';
import { selectLastAmountOf } from '../../store/settings';
import useOrder from './useOrder';
import useSavedMethods from './useSavedMethods';

/**
 * Offers this card's last recharge again, unless it would not fit, or money is still
 * on its way to the card.
 */
export default function RepeatRecharge({ card }) {
  const signedIn = useSelector(state => Boolean(selectProfile(state)));
  const amount = useSelector(state => selectLastAmountOf(state, card));
  const { order, incoming } = useOrder(card?.number, amount);
  const isAwaited = incoming.ready + incoming.unsure > 0;
  return signedIn && order && !isAwaited ? <Offer {...order} /> : null;
}

function Offer({ card, amount }) {
  const { t } = useTranslation();
  const open = useMoneyAction();
  const online = useSelector(selectOnline);
  const { usual, lastMethod } = useSavedMethods();
  return (
    <Panel
      testID="repeat-recharge"
      disabled={!online}
      onPress={() => open('Recharge', { number: card.number, repeat: true })}
      style={styles.row}
    >
      <Icon name="repeat" color={colors.goldText} />
      <RowLabel
        label={t('payment.repeat', { amount: won(amount) })}
        hint={usual?.label ?? t(`rules.methods.${lastMethod}`)}
      />
      <Icon name="chevron-right" color={colors.goldText} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.sm,
  },
});
