import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { seoulDay } from '../../../core/rules/index.js';
import { Text } from '../../components';
import { colors, space } from '../../constants';
import { formatDayHeading } from '../../utils/dates';

/** Puts a DAY row before each journey that is on another day than the last one. */
export function withDayHeadings(rows) {
  let lastDay;
  return rows.flatMap(row => {
    const day = row.at ? seoulDay(row.at) : null;
    if (row.kind !== 'JOURNEY' || day === lastDay) {
      return row;
    }
    lastDay = day;
    return [{ kind: 'DAY', id: `day:${row.id}`, at: row.at }, row];
  });
}

export default function DayHeading({ row: { at } }) {
  const { t } = useTranslation();
  return (
    <Text
      role="heading"
      aria-level={2}
      variant="label"
      color={colors.goldText}
      testID="day"
      style={styles.heading}
    >
      {at ? formatDayHeading(at) : t('cards.noDate')}
    </Text>
  );
}

const styles = StyleSheet.create({
  heading: { paddingLeft: space.xs, paddingTop: space.xs, marginBottom: -2 },
});
