import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { SectionTitle } from '../../components';
import { space } from '../../constants';
import { usePayeesQuery } from '../../store/server/payees';
import { selectProfile } from '../../store/server/session';
import PayeeRow from './PayeeRow';

const MOST_SHOWN = 3;

/** Home's "People I pay for". It draws nothing until there are some. */
export default function PayeeStrip() {
  return useSelector(selectProfile) && <Strip />;
}

function Strip() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: payees = [] } = usePayeesQuery();
  return (
    payees.length > 0 && (
      <View style={styles.strip}>
        <SectionTitle
          title={t('payees.title')}
          action={
            payees.length > MOST_SHOWN && {
              label: t('home.seeAll'),
              onPress: () => navigation.navigate('Payees'),
            }
          }
        />
        {payees.slice(0, MOST_SHOWN).map(payee => (
          <PayeeRow key={payee.id} payee={payee} />
        ))}
      </View>
    )
  );
}

const styles = StyleSheet.create({
  strip: { gap: space.sm },
});
