import {
  CachesDirectoryPath,
  exists,
  mkdir,
  readFile,
  stat,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  keepLocalCopy,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';
import { codedError } from './codedError';
import { openShareSheet } from './share';

// The share library can hand other apps a file only from the cache folder.
const outbox = () => `${CachesDirectoryPath}/outbox`;

const nullIfCancelled = error =>
  error.code === errorCodes.OPERATION_CANCELED ? null : Promise.reject(error);

/** Erases the copy of the last shared file. The app that took it may read it much later. */
export async function clearSharedFiles() {
  if (await exists(outbox())) {
    await unlink(outbox());
  }
}

async function writeToOutbox({ name, text }) {
  await clearSharedFiles();
  await mkdir(outbox());
  await writeFile(`${outbox()}/${name}`, text);
  return encodeURI(`file://${outbox()}/${name}`);
}

/** Offers `file`, {name, type, text}, to other apps. */
export async function shareFile(file) {
  const url = await writeToOutbox(file);
  await openShareSheet({ url, type: file.type });
}

/** Asks where to keep `file`. Resolves to whether it was saved. */
export async function saveFile(file) {
  const saved = await saveDocuments({
    sourceUris: [await writeToOutbox(file)],
    fileName: file.name,
    mimeType: file.type,
    copy: true,
  })
    .catch(nullIfCancelled)
    .finally(clearSharedFiles);
  // Android reports a failed write in the result.
  if (saved?.[0].error) {
    throw new Error(saved[0].error);
  }
  return Boolean(saved);
}

/** The text of a file that the user picks, or null. Rejects with FILE_TOO_LARGE unread. */
export async function pickTextFile({ maxBytes }) {
  function checkSize({ size }) {
    if (size > maxBytes) {
      throw codedError('FILE_TOO_LARGE');
    }
  }
  // Any type, since a messenger that carried the file may have relabelled it.
  const [picked] = (await pick().catch(nullIfCancelled)) ?? [];
  if (!picked) {
    return null;
  }
  checkSize(picked);
  const [copy] = await keepLocalCopy({
    files: [{ uri: picked.uri, fileName: 'picked' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(copy.copyError);
  }
  const path = decodeURI(copy.localUri);
  try {
    // A cloud drive may not have known the size.
    checkSize(await stat(path));
    return await readFile(path);
  } finally {
    await unlink(path);
  }
}
