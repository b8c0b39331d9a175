import { onPhoneEvent, phone } from '../../src/device/previewPhone';

/** Makes the app's HTTP calls fail while the phone's network is off. */
export function followNetworkSwitch() {
  // The browser itself fails a request for a revoked address, and sends nothing.
  const nowhere = URL.createObjectURL(new Blob());
  URL.revokeObjectURL(nowhere);

  window.XMLHttpRequest = class extends XMLHttpRequest {
    open(method, url, ...rest) {
      super.open(method, phone.state.network ? url : nowhere, ...rest);
    }

    send(body) {
      // A call cut off on its way may still reach the server: only its reply is lost.
      const stopWatching = onPhoneEvent('network', online => {
        if (!online) {
          this.dispatchEvent(new ProgressEvent('error'));
          this.abort();
        }
      });
      this.addEventListener('loadend', stopWatching);
      super.send(body);
    }
  };
}
