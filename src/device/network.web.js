import { onPhoneEvent, phone } from './previewPhone';

export function onConnectionChange(listener) {
  // NetInfo tells a new listener the present state, too.
  listener(phone.state.network);
  return onPhoneEvent('network', listener);
}
