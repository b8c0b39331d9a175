import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../constants';
import useLargeText from '../../utils/useLargeText';
import Caption from '../Caption';
import IconWell from '../IconWell';
import Panel from '../Panel';
import Text from '../Text';

/**
 * Title and amount over subtitle and note, beside an icon. `detail` follows the title,
 * `badge` is a node that ends the last line, and `children` continue beneath the row.
 */
export default function ActivityRow({
  icon,
  tone,
  title,
  detail,
  subtitle,
  amount,
  amountColor = colors.text,
  note,
  badge,
  children,
  ...props
}) {
  const stacked = useLargeText();
  const line = stacked ? styles.stack : styles.line;
  return (
    <Panel accessible {...props}>
      <View style={[styles.row, stacked && styles.stack]}>
        <IconWell icon={icon} tone={tone} />
        <View style={styles.lines}>
          <View style={line}>
            <Text variant="strong" style={!stacked && styles.title}>
              {title}
            </Text>
            {amount ? (
              <Text variant="amount" color={amountColor}>
                {amount}
              </Text>
            ) : null}
          </View>
          <Caption>{detail}</Caption>
          <View style={[line, !stacked && styles.wrap]}>
            <Caption>{subtitle}</Caption>
            <Caption>{note}</Caption>
            {badge}
          </View>
        </View>
      </View>
      {children}
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  lines: { flex: 1, gap: 2 },
  line: { flexDirection: 'row', columnGap: space.sm },
  wrap: {
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  stack: { alignItems: 'flex-start' },
  title: { flex: 1 },
});
