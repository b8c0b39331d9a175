/** Matches the recharges that a user owns or paid for, in the form that their indexes serve. */
export const involves = userId => eb =>
  eb('userId', '=', userId).or(
    eb('payerId', '=', userId).and('payerId', '<>', eb.ref('userId')),
  );
