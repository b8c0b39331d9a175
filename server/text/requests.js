export const statusCodes = {
  REQUESTS_SENT: 429,
  REQUESTS_RECEIVED: 429,
  REQUESTS_TO_PAYER: 429,
  ALLOWANCE_CHANGED: 409,
};

// A text may go out late, so it names the time and never "24 hours".
const DEADLINE =
  '{{deadline, datetime(month: short; day: numeric; hour: 2-digit; minute: 2-digit; hourCycle: h23; timeZone: Asia/Seoul)}}';
const MONTH = '{{at, datetime(month: long; timeZone: Asia/Seoul)}}';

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
    PAYEE_BLOCKED: 'You blocked this number. Unblock it in Settings first.',
    ALLOWANCE_USES: 'An allowance pays {{limit}} times a day.',
    ALLOWANCE_CHANGED:
      'This allowance was changed meanwhile. Check it, and save again.',
  },
  texts: {
    request:
      '[Transit Card Balance] {{requester}} asks you to pay for a {{amount, won}} transit card recharge. {{link}}',
    reminder:
      '[Transit Card Balance] {{requester}} is still waiting for a {{amount, won}} transit card recharge. {{link}}',
    allowanceFailed:
      '[Transit Card Balance] We could not charge your saved method for the {{amount, won}} that {{requester}} asked for. You can pay it here. {{link}}',
    requestDeclined:
      '[Transit Card Balance] Your {{amount, won}} request was declined.',
    youDeclined:
      '[Transit Card Balance] You declined the {{amount, won}} request from {{requester}}.',
    requestWithdrawn:
      '[Transit Card Balance] {{requester}} has withdrawn the {{amount, won}} request. You do not need to pay it.',
    requestExpired:
      '[Transit Card Balance] Your {{amount, won}} request was not paid within 72 hours, and has expired.',
    requestClosed:
      '[Transit Card Balance] Your {{amount, won}} request was closed, because the person you asked deleted their account.',
    requestPaid: `[Transit Card Balance] Your {{amount, won}} request was paid. Hold your card to your phone by ${DEADLINE} KST to load it.`,
    youPaid: `[Transit Card Balance] You paid {{amount, won}} for {{who}}. If it is not loaded by ${DEADLINE} KST, you get it back. {{link}}`,
    rechargeSent: `[Transit Card Balance] {{payer}} sent {{amount, won}} for your card ending {{card}}. Hold it to your phone by ${DEADLINE} KST to load it.`,
    allowanceUsed: `[Transit Card Balance] The allowance you set paid {{amount, won}} for {{who}}. That left {{left, won}} for ${MONTH}.`,
    allowanceLastUsed:
      '[Transit Card Balance] The allowance you set paid {{amount, won}} for {{who}}. That payment began before the allowance ended.',
    loadedForThem:
      '[Transit Card Balance] The {{amount, won}} you paid for {{who}} was loaded on the card ending {{card}}.',
    notLoadedInTime:
      '[Transit Card Balance] {{amount, won}} for your card ending {{card}} was not loaded in time, so the payer was refunded.',
    cancelledByPayer:
      '[Transit Card Balance] The payer cancelled {{amount, won}} for your card ending {{card}}, and was refunded.',
    returnedToPayer:
      '[Transit Card Balance] {{amount, won}} for your card ending {{card}} was refunded to the payer.',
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
    PAYEE_BLOCKED: '차단한 번호예요. 먼저 설정에서 차단을 해제해 주세요.',
    ALLOWANCE_USES: '용돈은 하루 {{limit}}번까지 쓸 수 있어요.',
    ALLOWANCE_CHANGED:
      '그사이 용돈 설정이 바뀌었어요. 확인하고 다시 저장해 주세요.',
  },
  texts: {
    request:
      '[교통카드 잔액] {{requester}}님이 교통카드 {{amount, won}} 충전을 부탁했어요. {{link}}',
    reminder:
      '[교통카드 잔액] {{requester}}님이 교통카드 {{amount, won}} 충전을 기다리고 있어요. {{link}}',
    allowanceFailed:
      '[교통카드 잔액] {{requester}}님이 요청한 {{amount, won}}을 저장한 결제 수단으로 결제하지 못했어요. 링크에서 직접 결제할 수 있어요. {{link}}',
    requestDeclined: '[교통카드 잔액] {{amount, won}} 충전 요청이 거절됐어요.',
    youDeclined:
      '[교통카드 잔액] {{requester}}님의 {{amount, won}} 충전 요청을 거절했어요.',
    requestWithdrawn:
      '[교통카드 잔액] {{requester}}님이 {{amount, won}} 충전 요청을 취소했어요. 결제하지 않아도 돼요.',
    requestExpired:
      '[교통카드 잔액] {{amount, won}} 충전 요청이 72시간 동안 결제되지 않아 만료됐어요.',
    requestClosed:
      '[교통카드 잔액] 결제할 분이 탈퇴해서 {{amount, won}} 충전 요청이 종료됐어요.',
    requestPaid: `[교통카드 잔액] 요청한 {{amount, won}}이 결제됐어요. ${DEADLINE}까지 휴대폰에 카드를 대면 충전돼요.`,
    youPaid: `[교통카드 잔액] {{who}}님 대신 {{amount, won}}을 결제했어요. ${DEADLINE}까지 충전되지 않으면 환불돼요. {{link}}`,
    rechargeSent: `[교통카드 잔액] {{payer}}님이 {{amount, won}}을 보냈어요. ${DEADLINE}까지 휴대폰에 카드(끝자리 {{card}})를 대면 충전돼요.`,
    allowanceUsed: `[교통카드 잔액] {{who}}님의 교통비 용돈 {{amount, won}}이 결제됐어요. 결제 후 남은 ${MONTH} 한도는 {{left, won}}이에요.`,
    allowanceLastUsed:
      '[교통카드 잔액] {{who}}님의 교통비 용돈 {{amount, won}}이 결제됐어요. 용돈이 중단되기 전에 시작된 결제예요.',
    loadedForThem:
      '[교통카드 잔액] {{who}}님의 카드(끝자리 {{card}})에 {{amount, won}}이 충전됐어요.',
    notLoadedInTime:
      '[교통카드 잔액] 기한 안에 카드(끝자리 {{card}})에 충전하지 않아 {{amount, won}}을 결제한 분께 환불했어요.',
    cancelledByPayer:
      '[교통카드 잔액] 결제한 분이 카드(끝자리 {{card}})의 {{amount, won}} 충전을 취소하고 환불받았어요.',
    returnedToPayer:
      '[교통카드 잔액] 카드(끝자리 {{card}})에 충전할 {{amount, won}}을 결제한 분께 환불했어요.',
  },
};
