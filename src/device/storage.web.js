import { phone } from './previewPhone';

export const storage = {
  getItem: async key => phone.storage.getItem(key),
  setItem: async (key, value) => phone.storage.setItem(key, value),
  removeItem: async key => phone.storage.removeItem(key),
  getAllKeys: async () => phone.storage.getAllKeys(),
};
