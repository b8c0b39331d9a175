import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Header, IconButton } from '../../components';
import { space } from '../../constants';
import { selectNfc } from '../../store/device';
import Balance from './Balance';
import NicknameInput from './NicknameInput';
import RechargeButton from './RechargeButton';

/** Slim enough to stay in place above five journeys on a small phone. */
export default function CardHeader({ card }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const nfc = useSelector(selectNfc);
  const middle = (
    <View style={styles.middle}>
      <NicknameInput card={card} />
      <IconButton
        icon="information-variant"
        kind="glass"
        label={t('cards.info.title')}
        onPress={() => navigation.navigate('CardInfo', { number: card.number })}
      />
    </View>
  );
  return (
    <Header
      flush
      middle={middle}
      action={{
        icon: 'cellphone-nfc',
        label: t('cards.scanAgain'),
        disabled: nfc === 'UNSUPPORTED',
        onPress: () => navigation.navigate('Scan'),
      }}
    >
      <Balance card={card} style={styles.balance}>
        <RechargeButton card={card} />
      </Balance>
    </Header>
  );
}

const styles = StyleSheet.create({
  middle: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -space.sm,
  },
  balance: { paddingTop: space.xs, paddingHorizontal: space.lg },
});
