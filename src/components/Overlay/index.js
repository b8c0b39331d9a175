import { Modal } from 'react-native';
import Scrim from './Scrim';

const stayOpen = () => {};

/**
 * A scrim over everything. A tap on it, or the back key, calls `onDismiss`.
 * iOS calls `onGone` once it has faded out.
 */
export default function Overlay({
  visible = true,
  label,
  onDismiss = stayOpen,
  onGone,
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
      onDismiss={onGone}
    >
      <Scrim onDismiss={onDismiss} style={style}>
        {children}
      </Scrim>
    </Modal>
  );
}
