import { phone } from './previewPhone';

export const shareText = async text => phone.record('share', text);
