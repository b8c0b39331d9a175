import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActivityRow } from '../../components';
import { colors } from '../../constants';
import { periodText } from './words';

/** Money that moved in records which rolled off the card unread. */
export default function HoleRow({ row }) {
  const { t } = useTranslation();
  const sums = ['spent', 'recharged']
    .filter(part => row[part] > 0)
    .map(part =>
      t(`cards.hole.${row.exact ? 'exact' : 'atLeast'}.${part}`, {
        amount: row[part],
      }),
    )
    .join(', ');
  return (
    <ActivityRow
      testID="hole"
      icon="eye-off-outline"
      tone="neutral"
      title={sums ? t('cards.hole.title', { sums }) : t('cards.hole.noSum')}
      subtitle={periodText(row)}
      style={styles.hole}
    />
  );
}

const styles = StyleSheet.create({
  hole: {
    borderStyle: 'dashed',
    borderColor: colors.fieldEdge,
    backgroundColor: colors.clear,
  },
});
