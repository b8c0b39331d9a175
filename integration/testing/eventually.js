import { setTimeout as sleep } from 'node:timers/promises';

/** Runs `check` until it stops throwing, and resolves to what it returns. */
export async function eventually(check, timeout = 30000) {
  const deadline = Date.now() + timeout;
  while (Date.now() < deadline) {
    try {
      return await check();
    } catch {
      await sleep(100);
    }
  }
  return check();
}
