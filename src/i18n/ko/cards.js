export default {
  fareClasses: { ADULT: '일반', YOUTH: '청소년', CHILD: '어린이' },
  noBalance: {
    PASS: '잔액 없이 쓰는 정기권',
    POSTPAID: '잔액 없이 쓰는 후불 카드',
    PREPAID: '잔액을 확인할 수 없어요',
  },
  expires: '{{month}}까지',
  expired: '{{month}} 만료',
  low: '잔액 부족',
  readOnly: '잔액 조회만 지원하는 카드예요',
  viewOnly: '이 앱에서는 충전할 수 없는 카드예요',
  recharge: '충전',
  scanAgain: '카드 다시 조회',
  nickname: '카드 별명',
  addNickname: '별명 추가',
  tabs: { Transactions: '거래 내역', Rides: '승하차 내역' },
  kinds: { RECHARGE: '충전', PAYMENT: '결제' },
  modes: { BUS: '버스', SUBWAY: '지하철', OTHER: '기타 교통' },
  noDate: '날짜 기록 없음',
  balanceAfter: '잔액 {{amount}}',
  boarded: '{{time}} 승차',
  alighted: '{{time}} 하차',
  stopNumber: '정류장 {{number}}',
  noStop: '정류장 기록 없음',
  noBoarding: '승차 기록 없음',
  noAlighting: '하차 기록 없음',
  noFare: '요금 기록 없음',
  spending: {
    thisMonth: '이번 달 사용 금액',
    chart: '월별 사용 금액: {{months}}',
    undated: '날짜 기록이 없는 {{amount}} 제외',
  },
  empty: {
    txns: {
      title: '거래 내역이 없어요',
      message:
        '충전하거나 결제한 뒤 다시 조회해 보세요. 내역을 남기지 않는 카드도 있어요.',
    },
    rides: {
      title: '승하차 내역이 없어요',
      message:
        '버스나 지하철을 탄 뒤 다시 조회해 보세요. 내역을 남기지 않는 카드도 있어요.',
    },
  },
  limit: {
    txns: '카드에는 최근 20건만 남으니 자주 조회해 주세요. 휴대폰에는 거래 내역을 {{limit}}건까지 보관해요.',
    rides:
      '카드에는 최근 승하차 태그 20건만 남으니 자주 조회해 주세요. 휴대폰에는 승하차 내역을 {{limit}}건까지 보관해요.',
  },
  historyFailed: {
    title: '이용 내역을 열지 못했어요',
    message: '저장된 내역은 그대로 있어요.',
  },
  gone: {
    title: '이 휴대폰에 없는 카드예요',
    message: '카드를 조회하면 다시 추가돼요.',
  },
  list: {
    title: '내 카드',
    add: '카드 추가',
    emptyTitle: '아직 카드가 없어요',
    emptyMessage: '조회한 카드는 이용 내역과 함께 여기에 보관돼요.',
    rename: '별명 바꾸기',
    renameCard: '{{card}} 별명 바꾸기',
    forget: '삭제',
    forgetCard: '{{card}} 삭제',
    forgetTitle: '{{card}} 카드를 삭제할까요?',
    forgetMessage:
      '이 휴대폰에 저장된 별명과 이용 내역이 지워져요. 카드 잔액에는 영향이 없어요.',
    forgotten: '카드를 삭제했어요',
    forgetFailed: '카드를 삭제하지 못했어요. 다시 시도해 주세요.',
  },
};
