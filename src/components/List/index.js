import { FlatList, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '../../constants';

/** A virtualised list with the page's gutters. Takes FlatList's props. */
export default function List({ contentContainerStyle, ...props }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <FlatList
      keyboardShouldPersistTaps="handled"
      windowSize={7}
      contentContainerStyle={[
        styles.content,
        { paddingBottom: space.lg + bottom },
        contentContainerStyle,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: space.lg, gap: space.sm },
});
