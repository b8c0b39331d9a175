import { phone } from './previewPhone';

export const readToken = async () => phone.keychain.getItem('token');
export const saveToken = async token => phone.keychain.setItem('token', token);
export const clearToken = async () => phone.keychain.removeItem('token');
