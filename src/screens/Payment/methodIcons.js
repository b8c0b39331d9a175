export const METHOD_ICONS = {
  CREDIT_CARD: 'credit-card-outline',
  PHONE_BILLING: 'cellphone-text',
  OK_CASHBAG: 'alpha-p-circle-outline',
  ACCOUNT_TRANSFER: 'bank-outline',
  CULTURELAND: 'ticket-confirmation-outline',
  BOOKNLIFE: 'book-open-page-variant-outline',
  SMART_MUNSANG: 'ticket-outline',
  HAPPY_MONEY: 'emoticon-happy-outline',
  MOBILE_PAY: 'cellphone-check',
  REWARD_CASH: 'star-four-points-outline',
};
