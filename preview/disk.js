/** A corner of the browser's localStorage with one owner. */
export function createDisk(name) {
  const prefix = `preview/${name}/`;
  const removeItem = key => localStorage.removeItem(prefix + key);
  const getAllKeys = () =>
    Object.keys(localStorage)
      .filter(key => key.startsWith(prefix))
      .map(key => key.slice(prefix.length));
  return {
    getItem: key => localStorage.getItem(prefix + key),
    setItem: (key, value) => localStorage.setItem(prefix + key, value),
    removeItem,
    getAllKeys,
    clear: () => getAllKeys().forEach(removeItem),
  };
}
