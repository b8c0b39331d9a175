import { Refusal } from '../../core/rules/index.js';

const MAX_DEPTH = 8;

const isDeeperThan = (depth, value) =>
  typeof value === 'object' &&
  value !== null &&
  (depth === 0 ||
    Object.values(value).some(inner => isDeeperThan(depth - 1, inner)));

export async function limitNesting({ body }) {
  if (isDeeperThan(MAX_DEPTH, body)) {
    throw new Refusal('BODY_TOO_DEEP', { limit: MAX_DEPTH });
  }
}
