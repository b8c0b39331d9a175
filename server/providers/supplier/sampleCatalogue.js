// Every brand here is invented.
const BRANDS = {
  GIFT_CERTIFICATE: { ko: '누리샘', en: 'Nurisaem' },
  STORE_CODE: { ko: '별뜰 스토어', en: 'Byeoltteul Store' },
  CONVENIENCE: { ko: '모퉁이24', en: 'Motungi 24' },
  BAKERY: { ko: '밀구름', en: 'Milgureum' },
  COFFEE: { ko: '느린잔', en: 'Neurinjan' },
  DRINKS: { ko: '톡방울', en: 'Tokbangul' },
};

// prettier-ignore
const ITEMS = [
  ['certificate-5000', 'GIFT_CERTIFICATE', 5000, 365, '상품권 5천원', '₩5,000 certificate'],
  ['certificate-10000', 'GIFT_CERTIFICATE', 10000, 365, '상품권 1만원', '₩10,000 certificate'],
  ['store-5000', 'STORE_CODE', 5000, 365, '기프트 코드 5천원', '₩5,000 gift code'],
  ['store-30000', 'STORE_CODE', 30000, 365, '기프트 코드 3만원', '₩30,000 gift code'],
  ['gimbap', 'CONVENIENCE', 1500, 30, '참치마요 삼각김밥', 'Tuna mayo rice triangle'],
  ['lunch-box', 'CONVENIENCE', 4900, 30, '불고기 도시락', 'Bulgogi lunch box'],
  ['salt-bread', 'BAKERY', 2800, 60, '소금빵', 'Salt bread'],
  ['strawberry-cake', 'BAKERY', 29000, 60, '딸기 케이크', 'Strawberry cake'],
  ['americano', 'COFFEE', 3000, 90, '아메리카노', 'Americano'],
  ['latte', 'COFFEE', 4200, 90, '카페라떼', 'Caffè latte'],
  ['yuja-ade', 'DRINKS', 3500, 90, '유자 에이드', 'Yuja ade'],
  ['melon-soda', 'DRINKS', 1800, 90, '멜론 소다', 'Melon soda'],
];

export const SOLD_OUT_PRODUCT = 'melon-soda';

export const SAMPLE_CATALOGUE = ITEMS.map(
  ([id, category, price, validityDays, ko, en]) => ({
    id,
    category,
    price,
    validityDays,
    brands: BRANDS[category],
    names: { ko, en },
    soldOut: id === SOLD_OUT_PRODUCT,
  }),
);
