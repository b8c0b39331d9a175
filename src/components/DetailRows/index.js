import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../constants';
import Text from '../Text';

/**
 * `rows`: [{label, value, strong, color}]. A value is text or a node. Falsy
 * rows are skipped, so `condition && {…}` works.
 */
export default function DetailRows({ rows, style }) {
  return (
    <View style={style}>
      {rows.filter(Boolean).map(({ label, value, strong, color }, index) => (
        <View
          accessible
          key={label}
          style={[styles.row, index > 0 && styles.ruled]}
        >
          <Text variant="small" color={colors.textSoft}>
            {label}
          </Text>
          {typeof value === 'object' ? (
            value
          ) : (
            <Text
              variant={strong ? 'title' : 'strong'}
              color={color}
              style={styles.value}
            >
              {value}
            </Text>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.lg,
    paddingVertical: 10,
  },
  ruled: { borderTopWidth: 1, borderTopColor: colors.goldEdge },
  value: { flexGrow: 1, flexShrink: 1, maxWidth: '100%', textAlign: 'right' },
});
