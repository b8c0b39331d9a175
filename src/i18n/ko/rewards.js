export default {
  title: '적립금',
  uses: '충전과 쇼핑에 쓸 수 있어요.',
  earn: '오늘의 적립',
  resets: '매일 자정(한국 시간)에 다시 적립할 수 있어요.',
  earned: '{{amount, won}} 적립했어요',
  checkIn: {
    title: '출석 체크',
    terms: '하루 한 번 {{amount, won}}',
    action: '출석하기',
    spent: '출석 완료',
  },
  ads: {
    title: '광고 보고 적립',
    terms: '회당 {{amount, won}} · {{left}}/{{limit}}회 남음',
    action: '광고 보기',
    spent: '적립 완료',
  },
  ad: {
    label: '광고',
    placeholder: '광고가 들어갈 자리예요',
    secondsLeft: '{{seconds}}초 뒤에 적립돼요',
    leave: '적립하지 않고 나가기',
    paidLater: '인터넷에 다시 연결되면 적립돼요.',
    leftEarly: '광고를 끝까지 봐야 적립돼요.',
  },
  history: '적립·사용 내역',
  failed: '적립 내역을 불러오지 못했어요',
  reasons: {
    AD: '광고 시청',
    CHECKIN: '출석 체크',
    SPEND: '사용',
    REFUND: '환불',
  },
  empty: {
    title: '아직 내역이 없어요',
    message: '출석 체크나 광고 보기로 적립금을 모아 보세요.',
  },
};
