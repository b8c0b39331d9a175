import { codedError } from './codedError';
import { openShareSheet } from './share';

// The browser's downloads stand for the phone's files and for the app shared to.
function download({ name, type, text }) {
  const href = URL.createObjectURL(new Blob([text], { type }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  URL.revokeObjectURL(href);
}

export const clearSharedFiles = async () => {};

export async function shareFile(file) {
  await openShareSheet({ url: file.name });
  download(file);
}

export async function saveFile(file) {
  download(file);
  return true;
}

export async function pickTextFile({ maxBytes }) {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
  });
  await new Promise(resolve => {
    input.onchange = input.oncancel = resolve;
    input.click();
  });
  const [file] = input.files;
  if (file?.size > maxBytes) {
    throw codedError('FILE_TOO_LARGE');
  }
  return file ? file.text() : null;
}
