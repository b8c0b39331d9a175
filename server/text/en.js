export default {
  refusals: {
    BAD_REQUEST: 'The request is not valid: {{cause}}.',
    BODY_TOO_LARGE: 'The request is too large.',
    BODY_TOO_DEEP: 'The request is nested more than {{limit}} levels deep.',
    NOT_FOUND: 'We could not find that.',
    SERVER_ERROR: 'Something went wrong on our side. Try again shortly.',
    TOO_MANY_CALLS: 'Too many requests. Wait a minute, then try again.',
    KEY_REQUIRED: 'This call needs an Idempotency-Key header.',
    KEY_REUSED: 'That Idempotency-Key was already used for another request.',
    KEY_IN_USE: 'This request is still being handled.',
    KEY_CLOSED: 'This request arrived too late and was not carried out.',

    SIGNED_OUT: 'Sign in again to go on.',
    CODE_TOO_SOON: 'We just sent a code. You can ask for another in a minute.',
    CODES_PER_NUMBER:
      'This number has had {{limit}} codes today. Try again tomorrow.',
    CODES_PER_ADDRESS:
      'Too many codes were asked for from this network today. Try another network.',
    TEXT_NOT_SENT: 'We could not send the text. Try again in a minute.',
    CODE_WRONG: 'That code is not right. Tries left: {{left}}.',
    CODE_LOCKED: 'Too many wrong tries. Ask for a new code.',
    CODE_EXPIRED: 'That code is no longer valid. Ask for a new one.',

    CARD_READ_ONLY: 'This card supports balance check only.',
    CARD_NOT_SERVED: "This card's issuer does not take payments from us yet.",
    CARD_NOT_SIMULATED:
      'This test server works only with simulated cards. Nothing was charged.',
    CARD_REPLY_INVALID:
      "The card's answer could not be verified. Hold the card again.",
    CARD_BUSY: 'This card is being written to. Hold it again.',
    CARD_FULL: 'The card has no room for this amount now.',
    ALREADY_PAID: 'This recharge is already paid.',
    PAYMENT_IN_PROGRESS: 'A payment for this recharge is still in progress.',
    NOT_PAID: 'This recharge is not waiting to be loaded.',
    BEING_REFUNDED: 'This recharge is being refunded, so it cannot be loaded.',
    TAP_TO_SETTLE:
      'This money may already be on the card. Hold the card to the phone first.',

    METHOD_DISABLED: 'Not available at the moment.',
    HAPPY_MONEY_SUSPENDED: 'These certificates are unusable since July 2024.',
    NO_REWARD_CASH: 'You have no reward cash yet.',
    BANK_DOWNTIME: 'Banks are closed from {{from}} to {{until}}, Seoul time.',
    BELOW_MINIMUM: 'For charges of {{min}} or more.',

    PAYMENT_DECLINED: 'The payment was declined. Try another method.',
    PAYMENT_CANCELLED: 'The payment was cancelled. Nothing was charged.',
    PAYMENT_TIMED_OUT:
      'The payment was not finished in time. Nothing was charged. Try again.',
    NOT_TEST_DETAILS:
      'This test server takes only its test payment details. Nothing was charged.',
    CREDIT_MINIMUM: 'Cards take ₩1,000 or more. Use less reward cash.',
    CREDIT_LIMIT: 'This card is over its limit. Try another card or method.',
    CREDIT_EXPIRED: 'This card has expired. Check the date or use another.',
    CREDIT_LOST:
      'This card is reported lost or stolen. Call the card company, or use another.',
    CREDIT_WRONG_PIN: 'The PIN or date of birth is wrong. Check both.',
    CREDIT_FOREIGN:
      'Cards issued abroad cannot be used. Try a Korean card or another method.',
    BILLING_MINOR:
      'Phone billing is for those aged 19 or over. Ask someone to pay, or try another method.',
    BILLING_BLOCKED:
      'Phone billing is blocked on this line. Ask your carrier, or try another method.',
    BILLING_LIMIT:
      "This would pass the line's monthly limit. Try a smaller amount or another method.",
    PAYMENT_CODE_WRONG: 'That code is not right. Check the text and try again.',
    PAYMENT_CODE_LOCKED: 'Too many wrong codes. Start the payment again.',
    POINTS_TOO_FEW:
      'Not enough points. Try a smaller amount or another method.',
    POINTS_UNREGISTERED:
      'This card is not registered. Register it with OK Cashbag first.',
    PASSWORD_WRONG: 'The password is wrong. Too many wrong tries will lock it.',
    PASSWORD_LOCKED:
      'Locked after too many wrong passwords. Ask its issuer to unlock it, or try another method.',
    ACCOUNT_FUNDS: 'The account has too little money. Try another account.',
    ACCOUNT_LIMIT:
      "This would pass the account's daily limit. Try tomorrow, or another method.",
    CERTIFICATE_INVALID: 'No certificate has this number. Check it again.',
    CERTIFICATE_USED: 'This certificate has been used up. Try another.',
    CERTIFICATE_TOO_LOW:
      'This certificate is worth less than the charge. Try a smaller amount or another.',
    CERTIFICATE_DAILY_CAP:
      "You have reached today's limit for these certificates. Try another method.",

    ASKING_YOURSELF: 'That is your own number. Choose someone else to ask.',
    PAYER_UNAVAILABLE: 'This person cannot take requests from you.',
    REQUEST_ALREADY_OPEN:
      'This card already has an open request. Load or withdraw it first.',
    REQUESTS_SENT: 'You can send {{limit}} requests and reminders a day.',
    REQUESTS_TO_PAYER: 'You can ask the same person {{limit}} times a day.',
    REQUESTS_RECEIVED:
      'This person has had too many requests today. Try tomorrow.',
    ALREADY_REMINDED: 'You can remind the payer only once.',
    REQUEST_BEING_PAID: 'This request is being paid right now.',
    REQUEST_EXPIRED: 'This request has expired.',
    REQUEST_CLOSED: 'This request is no longer open.',

    PRODUCT_GONE: 'This product is no longer on sale.',
    PRICE_CHANGED:
      'The price has changed. Nothing was charged. Check the shop again.',
    SOLD_OUT: 'This product is sold out, so the order was cancelled.',
    ORDER_LAPSED: 'The card was not charged, so the order was cancelled.',
    ADS_WATCHED: "You have had today's {{limit}} ad rewards.",
    AD_NOT_WATCHED: 'Watch the ad to its end to earn the reward.',
    CHECKED_IN: 'You have already checked in today.',
  },
  texts: {
    signInCode: '[Transit Card] Your sign-in code is {{code}}. Never share it.',
    refunded:
      '[Transit Card] Your {{amount}} recharge was not loaded, and has been refunded the way you paid.',
    request:
      '[Transit Card] {{requester}} asks you to pay for a {{amount}} transit card recharge. {{link}}',
    reminder:
      '[Transit Card] {{requester}} is still waiting for a {{amount}} transit card recharge. {{link}}',
    requestPaid:
      '[Transit Card] Your {{amount}} request was paid. Hold your card to your phone within 24 hours to load it.',
    youPaid:
      '[Transit Card] You paid {{amount}} for {{requester}}. If it is not loaded within 24 hours, you get it back. {{link}}',
    requestDeclined: '[Transit Card] Your {{amount}} request was declined.',
    youDeclined:
      '[Transit Card] You declined the {{amount}} request from {{requester}}.',
    requestRefunded:
      '[Transit Card] Your {{amount}} request was not loaded, so the payer was refunded.',
    gift: '[Transit Card] {{sender}} sent you a gift: {{product}}. Code {{code}}, valid until {{lastDay}}.',
    gift_unsigned:
      '[Transit Card] You have a gift: {{product}}. Code {{code}}, valid until {{lastDay}}.',
  },
};
