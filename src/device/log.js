import { catchUnhandledErrors, reportError } from './crashReports';
import { appendToLog, deleteLogFiles, listLogFiles } from './logDisk';
import { REMOVED, scrub, scrubError } from './scrub';

const LINES_IN_MEMORY = 200;
const LINE_LENGTH = 2000;
const PRIVATE_FIELD =
  /phone|number|token|secret|password|pin|birth|expiry|otp/i;

let unwritten = [];
let storageAllowed = false;
let diskWork = Promise.resolve();

function enqueue(task) {
  const result = diskWork.then(task);
  diskWork = result.catch(() => {});
  return result;
}

// Lines stay in memory when the disk refuses them, and go with the next write.
async function flush() {
  const lines = [...unwritten];
  if (storageAllowed && lines.length > 0) {
    await appendToLog(lines.map(line => `${line.text}\n`).join(''));
    unwritten = unwritten.filter(line => !lines.includes(line));
  }
}

function write(entry) {
  const text = `${new Date().toISOString()} ${entry.slice(0, LINE_LENGTH)}`;
  unwritten = [...unwritten, { text }].slice(-LINES_IN_MEMORY);
  enqueue(flush);
}

// An object could be a payment form or a profile, so only plain values pass.
function describeField([name, value]) {
  const hidden = PRIVATE_FIELD.test(name) || Object(value) === value;
  return `${name}=${hidden ? REMOVED : JSON.stringify(scrub(value))}`;
}

export function logEvent(name, fields) {
  const described = Object.entries(fields ?? {}).map(describeField);
  write(scrub([name, ...described].join(' ')));
}

export function logError(error, where = 'app') {
  const safeError = scrubError(error);
  const place = scrub(where);
  write(`error in ${place}: ${safeError.message}\n${safeError.stack}`);
  reportError(safeError, place);
}

/** Until this is called with true, the log is kept in memory only. */
export function setLogStorage(allowed) {
  storageAllowed = allowed;
  enqueue(flush);
}

export const logFiles = () => enqueue(listLogFiles);

export function clearLogs() {
  unwritten = [];
  return enqueue(deleteLogFiles);
}

export const startCrashReports = () => catchUnhandledErrors(logError);
