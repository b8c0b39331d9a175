import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { SectionTitle, Text } from '../../components';
import { colors, radius, space } from '../../constants';
import { selectLastCard } from '../../store/cards';
import TransactionRow from '../Cards/TransactionRow';

export default function RecentActivity() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const card = useSelector(selectLastCard);
  if (!card) {
    return (
      <View style={styles.rows}>
        <SectionTitle title={t('home.recent')} style={styles.emptyTitle} />
        <Text
          center
          variant="small"
          color={colors.textSoft}
          style={styles.empty}
        >
          {t('home.noActivity')}
        </Text>
      </View>
    );
  }
  if (card.recent.length === 0) {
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
          <TransactionRow key={txn.id} {...txn} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: space.sm },
  emptyTitle: { marginTop: space.sm },
  empty: {
    padding: space.xl,
    borderRadius: radius.row,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.gold,
  },
});
