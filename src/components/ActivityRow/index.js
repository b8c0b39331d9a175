import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../constants';
import IconWell from '../IconWell';
import Panel from '../Panel';
import Text from '../Text';

/**
 * Icon, title over subtitle, amount over note. `badge` is a node under the
 * amount, and `children` continue beneath the row.
 */
export default function ActivityRow({
  icon,
  tone,
  title,
  subtitle,
  amount,
  amountColor = colors.text,
  note,
  badge,
  children,
  ...props
}) {
  return (
    <Panel accessible {...props}>
      <View style={styles.row}>
        <IconWell icon={icon} tone={tone} />
        <View style={styles.columns}>
          <View style={styles.words}>
            <Text variant="strong">{title}</Text>
            <Caption>{subtitle}</Caption>
          </View>
          <View style={styles.figures}>
            {amount ? (
              <Text variant="amount" color={amountColor}>
                {amount}
              </Text>
            ) : null}
            <Caption>{note}</Caption>
            {badge}
          </View>
        </View>
      </View>
      {children}
    </Panel>
  );
}

function Caption({ children }) {
  return children ? (
    <Text variant="caption" color={colors.textSoft}>
      {children}
    </Text>
  ) : null;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  // With large text the figures drop under the words.
  columns: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: space.sm,
  },
  words: { flex: 1, minWidth: '48%', gap: 2 },
  figures: { maxWidth: '100%', alignItems: 'flex-end', gap: 2 },
});
