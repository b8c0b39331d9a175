import { onPhoneEvent, phone } from './previewPhone';

export const getLaunchUrl = async () => phone.state.launchUrl;

export const onUrl = listener => onPhoneEvent('url', listener);

export const openUrl = async url => phone.openBrowser(url);

export const installWalletShortcut = title =>
  phone.saved.set({ shortcutTitle: title });
