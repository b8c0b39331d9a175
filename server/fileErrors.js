const CAUSES = {
  ENOENT: 'there is no such file or folder',
  EISDIR: 'this is a folder, not a file',
  EACCES: 'you may not open this file',
};

/** For `catch`: throws again, naming the file and the cause in plain words. */
export const naming = file => cause => {
  throw new Error(`${file}: ${CAUSES[cause.code] ?? cause.message}`, { cause });
};
