import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { BandedCard, Button, Text } from '../../components';
import { colors, space } from '../../constants';
import useMoneyAction from '../../hooks/useMoneyAction';
import { selectOnline } from '../../store/device';
import { stopAllowance } from '../../store/server/payees';
import AllowanceMeter from '../Requests/AllowanceMeter';

/** A payee's allowance as its payer sees it. `button` is from useActions. */
export default function AllowanceCard({ payee: { id, allowance }, button }) {
  const { t } = useTranslation();
  const open = useMoneyAction();
  const online = useSelector(selectOnline);
  const stop = button('stop', {
    thunk: stopAllowance(id),
    icon: 'stop-circle-outline',
    tone: 'error',
  });
  const look = { compact: true, kind: 'outline', style: styles.button };
  return (
    <BandedCard
      icon="calendar-sync-outline"
      title={t('payees.allowance.title')}
    >
      {allowance ? (
        <>
          <AllowanceMeter allowance={allowance} />
          <Text variant="small" color={colors.textSoft}>
            {t('payees.allowance.paidFrom', { label: allowance.label })}
          </Text>
        </>
      ) : (
        <Text>{t('payees.allowance.pitch')}</Text>
      )}
      <View style={styles.buttons}>
        {allowance && <Button {...look} {...stop} icon={null} />}
        <Button
          {...look}
          label={t(`payees.allowance.${allowance ? 'change' : 'set'}`)}
          disabled={!online}
          onPress={() => open('Allowance', { id })}
        />
      </View>
    </BandedCard>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1, flexBasis: 120 },
});
