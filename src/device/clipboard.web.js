import { phone } from './previewPhone';

export const copyText = async text => phone.record('copy', text);
