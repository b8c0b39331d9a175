import { phone } from './previewPhone';

export const phoneLanguage = () => phone.state.language;
