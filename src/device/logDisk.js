import {
  CachesDirectoryPath,
  appendFile,
  exists,
  mkdir,
  readDir,
  unlink,
} from '@dr.pogodin/react-native-fs';
import DeviceInfo from 'react-native-device-info';

const FILE_BYTES = 256 * 1024;
const FILES_KEPT = 4;
const folder = () => `${CachesDirectoryPath}/logs`;

// Whether a card reads depends on the phone model, so each file starts with it.
const heading = () =>
  `${DeviceInfo.getModel()}, ${DeviceInfo.getSystemName()} ${DeviceInfo.getSystemVersion()}, app ${DeviceInfo.getReadableVersion()}\n`;

/** Oldest first. A file is named after its creation time, which Android does not keep. */
export async function listLogFiles() {
  const entries = (await exists(folder())) ? await readDir(folder()) : [];
  return entries
    .filter(({ name }) => /^\d+\.log$/.test(name))
    .map(({ name, path, size }) => ({
      path,
      sizeBytes: size,
      createdAt: new Date(parseInt(name, 10)).toISOString(),
    }))
    .sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt));
}

export async function appendToLog(text) {
  const files = await listLogFiles();
  const newest = files[files.length - 1];
  if (newest?.sizeBytes < FILE_BYTES) {
    return appendFile(newest.path, text);
  }
  const surplus = files.slice(0, 1 - FILES_KEPT);
  await Promise.all(surplus.map(file => unlink(file.path)));
  // The system may empty the cache folder at any time.
  await mkdir(folder());
  // Still the newest when the clock has been set back.
  const createdAt = Math.max(
    Date.now(),
    newest ? Date.parse(newest.createdAt) + 1 : 0,
  );
  return appendFile(`${folder()}/${createdAt}.log`, heading() + text);
}

export async function deleteLogFiles() {
  if (await exists(folder())) {
    await unlink(folder());
  }
}
