export const codedError = (code, cause) =>
  Object.assign(new Error(code), { code, cause });
