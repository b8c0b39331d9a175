export const statusCodes = { TOO_MANY_ORDERS: 429, SHOP_UNAVAILABLE: 503 };

export const en = {
  refusals: {
    PRODUCT_GONE: 'This product is no longer on sale.',
    PRICE_CHANGED: 'The price is now {{price, won}}. Nothing was charged.',
    SOLD_OUT: 'This product is sold out, so the order was cancelled.',
    ORDER_LAPSED: 'The card was not charged, so the order was cancelled.',
    ORDER_NOT_ISSUED:
      'The supplier could not issue the voucher. Its price was added to your reward cash.',
    ORDER_REPAID:
      'The supplier could not issue the voucher, so Support repaid you directly.',
    TOO_MANY_ORDERS:
      'You have {{limit}} unpaid orders. Finish one, or try again in 15 minutes.',
    SHOP_UNAVAILABLE: 'The supplier is not answering. Try again in a moment.',
    ADS_WATCHED: "You have had today's {{limit}} ad rewards.",
    AD_NOT_WATCHED: 'Watch the ad to its end to earn the reward.',
    CHECKED_IN: 'You have already checked in today.',
  },
  texts: {
    gift: '[Transit Card Balance] {{sender}} sent you a gift: {{product}}. Code {{code}}, valid until {{lastDay}}.',
    gift_unsigned:
      '[Transit Card Balance] You have a gift: {{product}}. Code {{code}}, valid until {{lastDay}}.',
    voucher:
      '[Transit Card Balance] The voucher you bought: {{product}}. Code {{code}}, valid until {{lastDay}}.',
    orderNotCharged:
      '[Transit Card Balance] Your card was not charged for {{product}}, so the order is cancelled.',
    orderRefunded:
      '[Transit Card Balance] We could not issue {{product}}. {{amount, won}} was added to your reward cash.',
    orderRepaid:
      '[Transit Card Balance] We could not issue {{product}}. Support repaid {{amount, won}} to you directly.',
  },
};

export const ko = {
  refusals: {
    PRODUCT_GONE: '판매가 끝난 상품이에요.',
    PRICE_CHANGED: '가격이 {{price, won}}으로 바뀌어 결제하지 않았어요.',
    SOLD_OUT: '품절되어 주문을 취소했어요.',
    ORDER_LAPSED: '카드에서 결제되지 않아 주문을 취소했어요.',
    ORDER_NOT_ISSUED: '교환권을 발급하지 못해 적립금으로 돌려드렸어요.',
    ORDER_REPAID: '교환권을 발급하지 못해 고객센터에서 직접 환불해 드렸어요.',
    TOO_MANY_ORDERS:
      '결제하지 않은 주문이 {{limit}}건 있어요. 결제를 마치거나 15분 뒤에 다시 시도해 주세요.',
    SHOP_UNAVAILABLE: '판매처가 응답하지 않아요. 잠시 후 다시 시도해 주세요.',
    ADS_WATCHED: '오늘 광고 적립 {{limit}}번을 모두 받았어요.',
    AD_NOT_WATCHED: '광고를 끝까지 봐야 적립돼요.',
    CHECKED_IN: '오늘은 이미 출석했어요.',
  },
  texts: {
    gift: '[교통카드 잔액] {{sender}}님이 선물을 보냈어요: {{product}}. 교환권 번호 {{code}}, {{lastDay}}까지 쓸 수 있어요.',
    gift_unsigned:
      '[교통카드 잔액] 선물이 도착했어요: {{product}}. 교환권 번호 {{code}}, {{lastDay}}까지 쓸 수 있어요.',
    voucher:
      '[교통카드 잔액] 구매한 교환권이에요: {{product}}. 교환권 번호 {{code}}, {{lastDay}}까지 쓸 수 있어요.',
    orderNotCharged:
      '[교통카드 잔액] 카드에서 결제되지 않아 {{product}} 주문을 취소했어요.',
    orderRefunded:
      '[교통카드 잔액] {{product}} 교환권을 발급하지 못해 {{amount, won}}을 적립금으로 돌려드렸어요.',
    orderRepaid:
      '[교통카드 잔액] {{product}} 교환권을 발급하지 못해 고객센터에서 {{amount, won}}을 직접 환불해 드렸어요.',
  },
};
