import { useEffectEvent, useLayoutEffect } from 'react';
import { Modal as WebModal } from 'react-native-web';
import { onPhoneEvent, phone } from '../../src/device/previewPhone';

const handlers = new Set();
const openModals = new Set();

export const BackHandler = {
  exitApp: () => phone.background(),
  addEventListener(_event, handler) {
    handlers.add(handler);
    return { remove: () => handlers.delete(handler) };
  },
};

/** Takes the back key from the moment it opens. The web's own ignores keys while it fades in. */
export function Modal({ visible = true, ...props }) {
  const requestClose = useEffectEvent(() => props.onRequestClose?.());
  useLayoutEffect(() => {
    const close = () => requestClose();
    if (visible) {
      openModals.add(close);
    }
    return () => openModals.delete(close);
  }, [visible]);
  return <WebModal visible={visible} {...props} />;
}

// Android's order: the newest Modal, then the newest handler, then leave the app.
onPhoneEvent('back', () => {
  if (openModals.size > 0) {
    [...openModals].at(-1)();
  } else if (![...handlers].reverse().some(handler => handler())) {
    BackHandler.exitApp();
  }
});
