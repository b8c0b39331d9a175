import { buildClient, refused, unanswered } from './client.js';
import records from './memoryRecords.js';

/**
 * The client interface over fixed records, for tests. It holds no rules. Set
 * `script[call]` to `{ delayMs }`, `{ fail: true }`, `{ refuse: { code, message } }`
 * or `{ reply }`; `sent` lists the calls made.
 */
export function createMemoryClient(script = {}) {
  const sent = [];
  const client = buildClient(async call => {
    const { delayMs, fail, refuse, reply } = script[call.name] ?? {};
    sent.push(call);
    if (delayMs) {
      await new Promise(resolve => setTimeout(resolve, delayMs));
    }
    if (fail || refuse) {
      throw fail ? unanswered() : refused(refuse);
    }
    return reply ?? records[call.name];
  });
  return { ...client, script, sent };
}
