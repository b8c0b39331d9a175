import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../constants';
import Icon from '../Icon';
import Text from '../Text';
import Touchable from '../Touchable';

/** A heading within a page, with an optional link: `action` {label, onPress}. */
export default function SectionTitle({ title, action, style }) {
  return (
    <View style={[styles.row, styles.section, style]}>
      <Text
        role="heading"
        aria-level={2}
        variant="heading"
        style={styles.title}
      >
        {title}
      </Text>
      {action && (
        <Touchable onPress={action.onPress} style={styles.row}>
          <Text variant="strong" color={colors.goldText}>
            {action.label}
          </Text>
          <Icon name="chevron-right" color={colors.goldText} size={20} />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  section: { paddingLeft: space.xs, gap: space.sm },
  title: { flex: 1 },
});
