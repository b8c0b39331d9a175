import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { colors } from '../../constants';

const stayOpen = () => {};

/** A scrim over everything. A tap on it, or the back key, calls `onDismiss`. */
export default function Overlay({
  visible = true,
  label,
  onDismiss = stayOpen,
  style,
  children,
}) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={label}
      visible={visible}
      onRequestClose={onDismiss}
    >
      <View style={[styles.scrim, style]}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onDismiss}
          style={StyleSheet.absoluteFill}
        />
        {children}
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'center', backgroundColor: colors.scrim },
});
