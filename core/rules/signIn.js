/** A new code was refused, but an earlier one is good or on its way, and needs its field. */
export const codeMayArrive = refusal =>
  ['CODE_TOO_SOON', 'CODE_DELAYED'].includes(refusal?.code);
