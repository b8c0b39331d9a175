export default {
  fareClasses: { ADULT: '일반', YOUTH: '청소년', CHILD: '어린이' },
  noBalance: {
    PASS: '잔액 없이 쓰는 정기권',
    POSTPAID: '잔액 없이 쓰는 후불 카드',
    PREPAID: '잔액을 확인할 수 없어요',
  },
  expired: '{{month}}에 유효기간이 끝난 카드예요',
  low: '잔액 부족',
  oneJourneyLeft: '1번 탈 수 있어요',
  journeysLeft: '약 {{journeys}}번 탈 수 있어요',
  readOnly: '잔액 조회만 지원하는 카드예요',
  viewOnly: '이 앱에서는 충전할 수 없는 카드예요',
  recharge: '충전',
  scanAgain: '카드 다시 조회',
  nickname: '카드 별명',
  addNickname: '별명 추가',
  tabs: { Transactions: '거래 내역', Rides: '승하차 내역' },
  kinds: {
    RECHARGE: '충전',
    PAYMENT: '결제',
    FARE: '요금',
    SURCHARGE: '추가 요금',
  },
  modes: { BUS: '버스', SUBWAY: '지하철', OTHER: '기타 교통' },
  noDate: '날짜 기록 없음',
  noTime: '시각 없음',
  balanceAfter: '잔액 {{amount, won}}',
  boarded: '{{time}} 승차',
  alighted: '{{time}} 하차',
  stop: {
    unnamed: '이름 정보 없음',
    number: '코드 {{number}}',
    unrecorded: '정류장 기록 없음',
    noTap: { board: '승차 기록 없음', alight: '하차 기록 없음' },
  },
  transfer: '환승',
  withSurcharge: '추가 요금 {{amount, won}} 포함',
  noFare: '요금 기록 없음',
  noCharge: '요금 없음',
  atLeast: '최소 {{amount, won}}',
  notKnown: '알 수 없음',
  period: {
    between: '{{from}} ~ {{to}}',
    from: '{{from}}부터',
    upTo: '{{to}}까지',
  },
  hole: {
    title: '조회하지 못한 내역: {{sums}}',
    noSum: '조회하지 못한 내역이 있어요',
    exact: { spent: '{{amount, won}} 사용', recharged: '{{amount, won}} 충전' },
    atLeast: {
      spent: '최소 {{amount, won}} 사용',
      recharged: '최소 {{amount, won}} 충전',
    },
  },
  spending: {
    thisMonth: '이번 달 사용 금액',
    undated: '어느 달에 썼는지 알 수 없는 {{amount, won}}이 더 있어요.',
  },
  month: {
    spentWith: '{{card}} 사용 금액',
    incomplete:
      '조회하지 못한 내역이 있을 수 있어요. 카드에서 확인된 금액만 더했어요.',
    fares: '교통 요금',
    other: '그 밖의 결제',
    unseen: '사용처를 모르는 금액',
    recharged: '충전',
    noneKnown: '확인된 내역 없음',
    empty: '이 달에는 조회된 내역이 없어요',
    unplaced: {
      title: '합계에 넣지 않은 내역',
      message: '이 달의 내역인지 확실하지 않아요.',
    },
    share: '이용 내역서 공유 (CSV)',
  },
  info: {
    title: '카드 번호와 정보',
    number: '카드 번호',
    copy: '번호 복사',
    copied: '카드 번호를 복사했어요',
    type: '카드 종류',
    fareClass: '요금 구분',
    expiry: '유효기간',
    usualFare: '평소 1회 요금',
  },
  image: {
    share: '카드 데이터 파일 공유',
    hint: '잘못 읽힌 내역을 제보할 때 쓰는 원본 데이터예요',
    warning: {
      title: '파일에 승하차 내역이 들어 있어요',
      message:
        '파일을 받은 사람은 최근에 언제 어디서 타고 내렸는지와 잔액을 볼 수 있어요. 카드 번호는 다른 번호로 바꿔서 보내요.',
      confirmLabel: '공유',
    },
  },
  backup: {
    title: '카드 백업·복원',
    hint: '새 휴대폰으로 이용 내역 옮기기',
    save: {
      title: '백업',
      message:
        '이용 내역은 로그인해도 이 휴대폰에만 저장돼요. 백업 파일에는 카드 번호와 승하차 내역이 들어 있으니 안전한 곳에 보관해 주세요.',
      action: '파일로 저장',
      done: '카드 {{cards}}장을 파일로 저장했어요',
    },
    restore: {
      title: '복원',
      message:
        '이 앱에서 저장한 백업 파일을 골라 주세요. 지금 있는 내역과 합쳐지고, 지워지거나 중복되는 내역은 없어요.',
      action: '파일에서 복원',
      done: '카드 {{cards}}장을 복원했어요 (새 카드 {{added}}장)',
    },
  },
  fileErrors: {
    BACKUP_NOT_OURS: '이 앱의 백업 파일이 아니에요. 저장된 카드는 그대로예요.',
    BACKUP_DAMAGED:
      '파일이 손상됐어요. 저장된 카드는 그대로예요. 이전 휴대폰에서 다시 백업해 주세요.',
    BACKUP_NEWER:
      '최신 버전에서 만든 파일이에요. 저장된 카드는 그대로예요. 앱을 업데이트한 뒤 다시 복원해 주세요.',
    BACKUP_TOO_LARGE:
      '파일이 너무 커서 복원할 수 없어요. 저장된 카드는 그대로예요.',
    FILE_TOO_LARGE: '$t(cards.fileErrors.BACKUP_TOO_LARGE)',
    HISTORY_UNREADABLE:
      '이 휴대폰의 이용 내역을 열지 못했어요. 앱을 껐다 켠 뒤 다시 시도해 주세요.',
    CARD_IMAGE_NEEDS_READ: '카드를 한 번 더 조회한 뒤 공유해 주세요.',
    UNKNOWN:
      '파일을 열거나 만들지 못했어요. 저장 공간을 확인하고 다시 시도해 주세요.',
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
  readOften:
    '카드에는 최근 20건 정도만 남으니 자주 조회해 주세요. 한 번 조회한 내역은 이 휴대폰에 계속 보관돼요.',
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
