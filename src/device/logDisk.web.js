import { phone } from './previewPhone';

const PATH = 'logs/preview.log';
const CHARACTERS_KEPT = 64 * 1024;

const readLog = () => JSON.parse(phone.storage.getItem(PATH));

export async function listLogFiles() {
  const log = readLog();
  return log
    ? [{ path: PATH, sizeBytes: new Blob([log.text]).size, createdAt: log.at }]
    : [];
}

export async function appendToLog(lines) {
  const { at, text } = readLog() ?? { at: new Date(), text: '' };
  const log = { at, text: (text + lines).slice(-CHARACTERS_KEPT) };
  phone.storage.setItem(PATH, JSON.stringify(log));
}

export const deleteLogFiles = async () => phone.storage.removeItem(PATH);
