export const statusCodes = {
  REQUESTS_SENT: 429,
  REQUESTS_RECEIVED: 429,
  REQUESTS_TO_PAYER: 429,
};

export const en = {
  refusals: {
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
  },
  texts: {
    request:
      '[Transit Card] {{requester}} asks you to pay for a {{amount, won}} transit card recharge. {{link}}',
    reminder:
      '[Transit Card] {{requester}} is still waiting for a {{amount, won}} transit card recharge. {{link}}',
    requestPaid:
      '[Transit Card] Your {{amount, won}} request was paid. Hold your card to your phone within 24 hours to load it.',
    youPaid:
      '[Transit Card] You paid {{amount, won}} for {{requester}}. If it is not loaded within 24 hours, you get it back. {{link}}',
    requestDeclined:
      '[Transit Card] Your {{amount, won}} request was declined.',
    youDeclined:
      '[Transit Card] You declined the {{amount, won}} request from {{requester}}.',
    requestRefunded:
      '[Transit Card] Your {{amount, won}} request was not loaded, so the payer was refunded.',
  },
};

export const ko = {
  refusals: {
    ASKING_YOURSELF: '내 번호예요. 다른 분께 요청해 주세요.',
    PAYER_UNAVAILABLE: '이분께는 요청을 보낼 수 없어요.',
    REQUEST_ALREADY_OPEN:
      '이 카드에 진행 중인 요청이 있어요. 먼저 충전하거나 취소해 주세요.',
    REQUESTS_SENT: '요청과 알림은 하루 {{limit}}번까지 보낼 수 있어요.',
    REQUESTS_TO_PAYER: '같은 분께는 하루 {{limit}}번까지 보낼 수 있어요.',
    REQUESTS_RECEIVED: '이분이 오늘 받은 요청이 너무 많아요. 내일 보내 주세요.',
    ALREADY_REMINDED: '다시 알림은 한 번만 보낼 수 있어요.',
    REQUEST_BEING_PAID: '지금 결제가 진행 중인 요청이에요.',
    REQUEST_EXPIRED: '만료된 요청이에요.',
    REQUEST_CLOSED: '이미 끝난 요청이에요.',
  },
  texts: {
    request:
      '[교통카드 잔액] {{requester}}님이 교통카드 {{amount, won}} 충전을 부탁했어요. {{link}}',
    reminder:
      '[교통카드 잔액] {{requester}}님이 교통카드 {{amount, won}} 충전을 기다리고 있어요. {{link}}',
    requestPaid:
      '[교통카드 잔액] 요청한 {{amount, won}}이 결제됐어요. 24시간 안에 휴대폰에 카드를 대면 충전돼요.',
    youPaid:
      '[교통카드 잔액] {{requester}}님 대신 {{amount, won}}을 결제했어요. 24시간 안에 충전되지 않으면 환불돼요. {{link}}',
    requestDeclined: '[교통카드 잔액] {{amount, won}} 충전 요청이 거절됐어요.',
    youDeclined:
      '[교통카드 잔액] {{requester}}님의 {{amount, won}} 충전 요청을 거절했어요.',
    requestRefunded:
      '[교통카드 잔액] 요청한 {{amount, won}}이 충전되지 않아 결제한 분께 환불했어요.',
  },
};
