import { PAYMENT_METHODS, TEXT_LIMITS } from '../../core/rules/index.js';

export const string = { type: 'string' };
export const integer = { type: 'integer' };
export const boolean = { type: 'boolean' };
export const instant = { type: 'string', format: 'date-time' };
export const id = {
  type: 'string',
  pattern: '^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$',
};
export const typed = { type: 'string', maxLength: TEXT_LIMITS.field };
export const won = { type: 'integer', minimum: 0, maximum: 10000000 };
export const typedAmount = { ...typed, type: ['number', 'string'] };
export const hex = { type: 'string', pattern: '^([0-9A-Fa-f]{2}){1,261}$' };

export const oneOf = values => ({ type: 'string', enum: values });
export const listOf = items => ({ type: 'array', items });
export const orNull = schema => ({
  ...schema,
  nullable: true,
  ...(schema.enum && { enum: [...schema.enum, null] }),
});
export const object = (required, optional = {}) => ({
  type: 'object',
  properties: { ...required, ...optional },
  required: Object.keys(required),
  additionalProperties: false,
});

export const byId = object({ id });
export const pageQuery = object({}, { before: id });
export const pageOf = item => object({ items: listOf(item), next: orNull(id) });
export const nothing = object({});
export const refusal = object(
  { code: string, message: string },
  { field: string },
);

export const method = oneOf(Object.keys(PAYMENT_METHODS));
export const details = {
  type: 'object',
  maxProperties: 8,
  additionalProperties: typed,
};
export const card = object(
  { number: typed, type: typed, balance: won },
  { maxBalance: orNull({ ...won, maximum: 2 ** 31 - 1 }) },
);
