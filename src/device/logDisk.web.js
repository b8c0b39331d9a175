// A browser has no files, so the preview keeps one bounded log for the page's life.
const FILE_BYTES = 256 * 1024;

let file = null;

export async function listLogFiles() {
  if (!file) {
    return [];
  }
  const sizeBytes = new Blob([file.text]).size;
  return [{ path: 'preview.log', sizeBytes, createdAt: file.createdAt }];
}

export async function appendToLog(text) {
  file ??= { text: '', createdAt: new Date().toISOString() };
  file.text = (file.text + text).slice(-FILE_BYTES);
}

export async function deleteLogFiles() {
  file = null;
}
