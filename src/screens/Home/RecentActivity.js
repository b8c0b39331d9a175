import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { SectionTitle } from '../../components';
import { space } from '../../constants';
import { useStops } from '../../hooks/useStops';
import { selectLastCard } from '../../store/cards';
import HoleRow from '../Cards/HoleRow';
import TransactionRow from '../Cards/TransactionRow';

const MOST_ROWS = 3;

export default function RecentActivity() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const card = useSelector(selectLastCard);
  // Given no rides it reads nothing from the disk, which start-up must not wait for.
  const { describe } = useStops();
  if (!card?.recent.length) {
    return null;
  }
  const seeAll = () =>
    navigation.navigate('CardDetail', { number: card.number });
  return (
    <View testID="recent-activity" style={styles.rows}>
      <SectionTitle
        title={t('home.recent')}
        action={{ label: t('home.seeAll'), onPress: seeAll }}
        style={styles.title}
      />
      {card.recent.slice(0, MOST_ROWS).map(row => {
        const Row = row.kind === 'HOLE' ? HoleRow : TransactionRow;
        return <Row key={row.id} row={row} describe={describe} />;
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: space.sm },
  title: { marginVertical: -space.sm },
});
