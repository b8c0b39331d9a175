import { phone } from './previewPhone';

export const dial = async number => phone.record('dial', number);
