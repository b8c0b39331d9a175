import { StyleSheet, View } from 'react-native';
import { colors } from '../../constants';
import Text from '../Text';

/** The words of a row: a label over an optional hint, filling its free width. */
export default function RowLabel({ label, hint, color }) {
  return (
    <View style={styles.words}>
      <Text variant="strong" color={color}>
        {label}
      </Text>
      {hint ? (
        <Text variant="caption" color={colors.textSoft}>
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ words: { flex: 1 } });
