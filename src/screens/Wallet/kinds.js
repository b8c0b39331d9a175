export const KIND_ICONS = {
  MEMBERSHIP: 'card-account-details-outline',
  COUPON: 'ticket-percent-outline',
};
