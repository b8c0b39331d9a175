export default {
  greeting: {
    morning: '좋은 아침이에요',
    afternoon: '좋은 오후예요',
    evening: '오늘도 수고하셨어요',
  },
  appName: '교통카드 잔액',
  support: '고객센터',
  noCard: {
    title: '아직 조회한 카드가 없어요',
    message: '조회한 잔액이 여기에 보여요.',
  },
  tiles: {
    Scan: '카드 조회',
    Recharge: '충전',
    Shop: '쇼핑',
    Requests: '충전 요청',
    Wallet: '지갑',
  },
  scanHint: '잔액, 거래 내역, 승하차 내역',
  badge: '{{label}}, {{badge}}건 대기 중',
  rewardCash: '적립금',
  signIn: '로그인',
  signInHint: '적립금 모으기',
  recent: '최근 이용 내역',
  noActivity: '카드를 조회하면 요금과 충전 내역이 여기에 보여요.',
  seeAll: '전체 보기',
  bar: { Home: '홈', Cards: '내 카드', Recharges: '내역', Settings: '설정' },
};
