import { StyleSheet } from 'react-native';
import { colors } from '../../constants';
import Text from '../Text';

/** Small print, which takes no room when there is none. */
export default function Caption({ children }) {
  return children ? (
    <Text variant="caption" color={colors.textSoft} style={styles.caption}>
      {children}
    </Text>
  ) : null;
}

const styles = StyleSheet.create({ caption: { maxWidth: '100%' } });
