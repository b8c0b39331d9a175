import { onPhoneEvent, phone } from './previewPhone';

export const getLaunchUrl = async () => phone.state.launchUrl;

export const onUrl = listener => onPhoneEvent('url', listener);

export async function openUrl(url) {
  phone.record('openUrl', url);
  phone.background();
  window.open(url, '_blank', 'noopener');
}

export const installWalletShortcut = title =>
  phone.saved.set({ shortcutTitle: title });
