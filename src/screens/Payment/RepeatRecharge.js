import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { won } from '../../i18n';
import { Icon, Panel, Text } from '../../components';
import { colors, space } from '../../constants';
import useMoneyAction from '../../hooks/useMoneyAction';
import { selectOnline } from '../../store/device';
import { selectProfile } from '../../store/server/session';
import { selectLastAmountOf } from '../../store/settings';
import useOrder from './useOrder';
import useSavedMethods from './useSavedMethods';

/**
 * Offers this card's last recharge again, unless it would not fit, or money is still
 * on its way to the card. `dark` is for a navy or black ground.
 */
export default function RepeatRecharge({ card, ...look }) {
  const signedIn = useSelector(state => Boolean(selectProfile(state)));
  const amount = useSelector(state => selectLastAmountOf(state, card));
  const { order, incoming } = useOrder(card?.number, amount);
  const isAwaited = incoming.ready + incoming.unsure > 0;
  return signedIn && order && !isAwaited ? (
    <Offer {...order} {...look} />
  ) : null;
}

function Offer({ card, amount, dark, style }) {
  const { t } = useTranslation();
  const open = useMoneyAction();
  const online = useSelector(selectOnline);
  const { usual, lastMethod } = useSavedMethods();
  const accent = dark ? colors.gold : colors.goldText;
  return (
    <Panel
      testID="repeat-recharge"
      disabled={!online}
      onPress={() => open('Recharge', { number: card.number, repeat: true })}
      style={[styles.row, dark && styles.dark, style]}
    >
      <Icon name="repeat" color={accent} />
      <View style={styles.words}>
        <Text variant="strong" color={dark ? colors.white : colors.text}>
          {t('payment.repeat', { amount: won(amount) })}
        </Text>
        <Text
          variant="caption"
          color={dark ? colors.textSoftOnDark : colors.textSoft}
        >
          {usual?.label ?? t(`rules.methods.${lastMethod}`)}
        </Text>
      </View>
      <Icon name="chevron-right" color={accent} />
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
  dark: { borderColor: colors.goldEdge, backgroundColor: colors.glass },
  words: { flex: 1 },
});
