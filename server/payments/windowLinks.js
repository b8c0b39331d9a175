export const APP_RETURN_URL = 'transitcard://payment-return';

/** A browser has no sign-in, so a payment's pages are guarded by a token in their address. */
export const windowTokenOf = (ctx, paymentId) =>
  ctx.keyedHash('window', paymentId);

export const launchUrlOf = (ctx, id) =>
  `${ctx.settings.PUBLIC_URL}/gateway/orders/${id}/${windowTokenOf(ctx, id)}`;
