/** A rule said no. `code` names a message in core/text; `values` fill it in. */
export class Refusal extends Error {
  constructor(code, values = {}) {
    super(code);
    this.name = 'Refusal';
    this.code = code;
    this.values = values;
  }
}

/** Runs a rule for a form: `{ value }`, or `{ refusal }` in place of a throw. */
export function tryRule(rule, ...input) {
  try {
    return { value: rule(...input) };
  } catch (error) {
    if (error instanceof Refusal) {
      return { refusal: error };
    }
    throw error;
  }
}
