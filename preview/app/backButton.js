import { onPhoneEvent, phone } from '../../src/device/previewPhone';

const handlers = new Set();

export const BackHandler = {
  exitApp: () => phone.background(),
  addEventListener(_event, handler) {
    handlers.add(handler);
    return { remove: () => handlers.delete(handler) };
  },
};

// Android's order: an open Modal, then the newest handler, then leave the app.
onPhoneEvent('back', () => {
  if (document.querySelector('[aria-modal="true"]')) {
    document.dispatchEvent(new KeyboardEvent('keyup', { key: 'Escape' }));
  } else if (![...handlers].reverse().some(handler => handler())) {
    BackHandler.exitApp();
  }
});
