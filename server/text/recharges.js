export const statusCodes = {};

export const en = {
  refusals: {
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
  },
  texts: {
    refunded:
      '[Transit Card] Your {{amount, won}} recharge was not loaded, and has been refunded the way you paid.',
  },
};

export const ko = {
  refusals: {
    CARD_READ_ONLY: '잔액 조회만 할 수 있는 카드예요.',
    CARD_NOT_SERVED: '아직 충전과 결제를 지원하지 않는 발행사의 카드예요.',
    CARD_NOT_SIMULATED:
      '테스트 서버에서는 가상 카드만 쓸 수 있어요. 결제된 금액은 없어요.',
    CARD_REPLY_INVALID: '카드 응답을 확인하지 못했어요. 카드를 다시 대 주세요.',
    CARD_BUSY: '이 카드에 다른 거래가 진행 중이에요. 다시 대 주세요.',
    CARD_FULL: '지금은 카드 잔액 한도를 넘어서 충전할 수 없어요.',
    ALREADY_PAID: '이미 결제한 충전이에요.',
    PAYMENT_IN_PROGRESS: '이 충전의 결제가 아직 진행 중이에요.',
    NOT_PAID: '충전 대기 중인 건이 아니에요.',
    BEING_REFUNDED: '환불 중인 건이라 충전할 수 없어요.',
    TAP_TO_SETTLE: '이미 카드에 충전됐을 수 있어요. 먼저 카드를 대 주세요.',
  },
  texts: {
    refunded:
      '[교통카드 잔액] 카드에 충전되지 않은 {{amount, won}}을 결제하신 수단으로 환불했어요.',
  },
};
