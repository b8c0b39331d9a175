export const statusCodes = {};

export const en = {
  refusals: {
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
    gift: '[Transit Card] {{sender}} sent you a gift: {{product}}. Code {{code}}, valid until {{lastDay}}.',
    gift_unsigned:
      '[Transit Card] You have a gift: {{product}}. Code {{code}}, valid until {{lastDay}}.',
  },
};

export const ko = {
  refusals: {
    PRODUCT_GONE: '판매가 끝난 상품이에요.',
    PRICE_CHANGED:
      '가격이 바뀌어 결제하지 않았어요. 상품을 다시 확인해 주세요.',
    SOLD_OUT: '품절되어 주문을 취소했어요.',
    ORDER_LAPSED: '카드에서 결제되지 않아 주문을 취소했어요.',
    ADS_WATCHED: '오늘 광고 적립 {{limit}}번을 모두 받았어요.',
    AD_NOT_WATCHED: '광고를 끝까지 봐야 적립돼요.',
    CHECKED_IN: '오늘은 이미 출석했어요.',
  },
  texts: {
    gift: '[교통카드 잔액] {{sender}}님이 선물을 보냈어요: {{product}}. 쿠폰 번호 {{code}}, {{lastDay}}까지 쓸 수 있어요.',
    gift_unsigned:
      '[교통카드 잔액] 선물이 도착했어요: {{product}}. 쿠폰 번호 {{code}}, {{lastDay}}까지 쓸 수 있어요.',
  },
};
