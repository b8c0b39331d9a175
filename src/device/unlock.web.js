import { phone } from './previewPhone';

const ANSWERS = { pass: 'UNLOCKED', cancel: 'CANCELLED', none: 'NO_LOCK' };

export const hasScreenLock = async () => phone.state.unlock !== 'none';

export async function unlock({ title }) {
  if (await hasScreenLock()) {
    phone.record('unlock', title);
  }
  return ANSWERS[phone.state.unlock];
}
