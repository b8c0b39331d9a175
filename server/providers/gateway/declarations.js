import * as v from 'valibot';
import { PAYMENT_METHODS } from '../../../core/rules/index.js';

export const ENTRIES = ['TYPED', 'WINDOW'];
const SAVABLE = ['CREDIT_CARD', 'ACCOUNT_TRANSFER'];
const GATEWAY_METHODS = Object.keys(PAYMENT_METHODS).filter(
  method => method !== 'REWARD_CASH',
);

/**
 * How an adapter takes a method: `{ isOffered, entry, canSave }`. One that
 * declares no `methods` takes typed details for all, and saves none.
 */
export function declarationOf({ methods }, method) {
  const { entry = 'TYPED', canSave = false } = methods?.[method] ?? {};
  const isOffered = !methods || method in methods || method === 'REWARD_CASH';
  return { isOffered, entry, canSave };
}

/** Without `methods`, a look-up may say REFUNDED of an order that was closed unpaid. */
export const refundedMeansCharged = ({ methods }) => Boolean(methods);

/** A `methods` declaration of every method, saving all that can be saved. */
export const everyMethodBy = entry =>
  Object.fromEntries(
    GATEWAY_METHODS.map(method => [
      method,
      { entry, canSave: SAVABLE.includes(method) },
    ]),
  );

const methodsSchema = v.strictObject(
  Object.fromEntries(
    GATEWAY_METHODS.map(method => [
      method,
      v.optional(
        v.strictObject({
          entry: v.picklist(ENTRIES),
          canSave: v.optional(
            SAVABLE.includes(method) ? v.boolean() : v.literal(false),
          ),
        }),
      ),
    ]),
  ),
);

/** Throws, naming the fault, unless the adapter can do all that it declares. */
export function checkGatewayAdapter(adapter) {
  const { methods = {} } = adapter;
  const [issue] = v.safeParse(methodsSchema, methods).issues ?? [];
  if (issue) {
    const path = ['methods', v.getDotPath(issue)].filter(Boolean).join('.');
    throw new Error(`GATEWAY_ADAPTER has a bad ${path}. ${issue.message}.`);
  }
  const declared = Object.values(methods);
  const opensWindow = declared.some(({ entry }) => entry === 'WINDOW');
  const missing = [
    ...(opensWindow ? ['launch', 'readWebhook'] : []),
    ...(declared.some(({ canSave }) => canSave) ? ['endBillingKey'] : []),
  ].filter(name => typeof adapter[name] !== 'function');
  if (missing.length > 0) {
    throw new Error(
      `GATEWAY_ADAPTER lacks ${missing.join(', ')}, which its methods need.`,
    );
  }
}
