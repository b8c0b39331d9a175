import { phone } from './previewPhone';

const NOT_ASKED = { phone: 'denied', contacts: 'denied', storage: 'denied' };

export const checkPermissions = async () => ({
  ...(phone.state.permissionsAsked ? phone.state.permissions : NOT_ASKED),
});

export function requestPermissions() {
  phone.saved.set({ permissionsAsked: true });
  phone.record('requestPermissions');
  return checkPermissions();
}

export const openSystemSettings = async () => phone.record('openSettings');
