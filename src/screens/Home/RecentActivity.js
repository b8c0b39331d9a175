import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { SectionTitle } from '../../components';
import { space } from '../../constants';
import { selectLastCard } from '../../store/cards';
import TransactionRow from '../Cards/TransactionRow';

export default function RecentActivity() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const card = useSelector(selectLastCard);
  if (!card?.recent.length) {
    return null;
  }
  const seeAll = () =>
    navigation.navigate('CardDetail', { number: card.number });
  return (
    <View testID="recent-activity">
      <SectionTitle
        title={t('home.recent')}
        action={{ label: t('home.seeAll'), onPress: seeAll }}
      />
      <View style={styles.rows}>
        {card.recent.map(txn => (
          <TransactionRow key={txn.id} txn={txn} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ rows: { gap: space.sm } });
