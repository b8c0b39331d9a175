export const flowError = (code, facts) =>
  Object.assign(new Error(code), { code, ...facts });
