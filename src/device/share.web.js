import { phone } from './previewPhone';

export const openShareSheet = async ({ message, url }) =>
  phone.record('share', message ?? url);

export const shareText = message => openShareSheet({ message });
