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
    BEING_REFUNDED:
      'This recharge was cancelled, so it cannot be loaded. Its receipt shows the refund.',
    RECHARGE_CANCELLED: 'This recharge was cancelled. Start a new one.',
    NO_REFUND_WAITING: 'This recharge has no refund waiting.',
    REFUND_UNDER_WAY:
      'This refund may still go back the way you paid. Check again in a few minutes.',
    TAP_TO_SETTLE:
      'This money may already be on the card. Hold the card to the phone first.',
  },
  texts: {
    refunded:
      '[Transit Card Balance] Your {{amount, won}} recharge was not loaded, and has been refunded the way you paid.',
    refunded_REWARD_CASH:
      '[Transit Card Balance] Your {{amount, won}} recharge was not loaded, and has been refunded as reward cash.',
    refunded_OUTSIDE:
      '[Transit Card Balance] Your {{amount, won}} recharge was not loaded, and Support has refunded it.',
    refundRefused:
      '[Transit Card Balance] Your {{amount, won}} recharge could not be refunded the way you paid. Take it as reward cash in the app, or contact support.',
    reviewLoaded:
      '[Transit Card Balance] We checked your {{amount, won}} recharge. It was loaded onto your card.',
    reviewNotCharged:
      '[Transit Card Balance] We checked the payment for your {{amount, won}} recharge. Nothing was charged.',
    reviewReversed:
      '[Transit Card Balance] We cancelled the payment for your {{amount, won}} recharge. If anything was charged, it has been returned.',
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
    NOT_PAID: '카드에 넣을 충전 금액이 없어요.',
    BEING_REFUNDED:
      '취소된 충전이에요. 환불 내역은 영수증에서 확인할 수 있어요.',
    RECHARGE_CANCELLED: '취소된 충전이에요. 처음부터 다시 충전해 주세요.',
    NO_REFUND_WAITING: '환불받을 금액이 없어요.',
    REFUND_UNDER_WAY:
      '결제한 수단으로 환불되는지 확인하고 있어요. 몇 분 뒤에 다시 확인해 주세요.',
    TAP_TO_SETTLE: '이미 카드에 충전됐을 수 있어요. 먼저 카드를 대 주세요.',
  },
  texts: {
    refunded:
      '[교통카드 잔액] 카드에 충전되지 않은 {{amount, won}}을 결제한 수단으로 환불했어요.',
    refunded_REWARD_CASH:
      '[교통카드 잔액] 카드에 충전되지 않은 {{amount, won}}을 적립금으로 환불했어요.',
    refunded_OUTSIDE:
      '[교통카드 잔액] 카드에 충전되지 않은 {{amount, won}}을 고객센터에서 직접 환불했어요.',
    refundRefused:
      '[교통카드 잔액] 충전 금액 {{amount, won}}을 결제한 수단으로 환불하지 못했어요. 앱에서 적립금으로 받거나 고객센터에 문의해 주세요.',
    reviewLoaded:
      '[교통카드 잔액] 확인해 보니 {{amount, won}}이 카드에 충전됐어요.',
    reviewNotCharged:
      '[교통카드 잔액] 확인해 보니 {{amount, won}} 충전은 결제되지 않았어요.',
    reviewReversed:
      '[교통카드 잔액] {{amount, won}} 충전 결제를 취소했어요. 결제된 금액이 있었다면 모두 환불됐어요.',
  },
};
