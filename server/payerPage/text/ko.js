const seoul = new Intl.DateTimeFormat('ko-KR', {
  timeZone: 'Asia/Seoul',
  dateStyle: 'long',
  timeStyle: 'short',
  hourCycle: 'h23',
});

export default {
  product: '교통카드 잔액',
  header: '충전 요청',
  otherLanguage: { lang: 'en', name: 'English' },
  when: instant => seoul.format(instant),
  span: (hours, minutes) =>
    hours ? `${hours}시간 ${minutes}분` : `${minutes}분`,
  errorPrefix: '오류',
  back: '뒤로',
  choose: '선택해 주세요',
  checkAgain: '다시 확인',
  openInApp: '앱에서 열기',
  otherNumber: '다른 번호로 인증',
  signedInAs: phone => `${phone} 인증됨`,
  signOut: '로그아웃',
  codeLabel: length => `인증번호 ${length}자리`,
  wholeCode: '인증번호 6자리를 모두 입력해 주세요.',
  sentBefore: '이미 처리된 화면이에요. 내용을 확인하고 다시 결제해 주세요.',
  sandbox: {
    notice: '테스트 서버예요. 실제 돈은 나가지 않아요.',
    texts: '테스트 문자 보기',
    details: '테스트 결제 정보',
  },
  notYours: {
    title: '이 번호로는 볼 수 없어요',
    text: '요청은 받은 번호로만 열 수 있어요. 링크를 확인하거나, 문자를 받은 번호로 인증해 주세요.',
  },
  own: {
    title: '내가 보낸 요청이에요',
    text: '결제할 분이 여는 페이지예요. 진행 상황은 앱에서 볼 수 있어요.',
  },
  rows: {
    from: '요청한 분',
    card: '교통카드',
    timeLeft: '남은 시간',
    amount: '충전 금액',
    charged: '결제 금액',
    remainder: '상품권 남은 금액',
    paidWith: '결제 수단',
    paidAt: '결제 일시',
    reference: '승인 번호',
  },
  request: {
    title: '교통카드 충전 요청',
    ownName: '요청한 분이 적은 이름',
    anyName: '이름은 누구나 정할 수 있어요.',
    caution: '아는 번호일 때만 결제해 주세요.',
    methods: amount => `${amount} 결제 수단`,
    decline: '거절하기',
  },
  reward: {
    band: amount => `내 적립금 ${amount}`,
    label: '사용할 적립금',
    apply: '적용',
    useAll: '전액 사용',
  },
  pay: {
    button: amount => `${amount} 결제하기`,
    withReward: amount => `적립금으로 ${amount} 결제하기`,
    another: '변경',
  },
  paying: {
    CODE: {
      title: '결제 인증번호를 입력해 주세요',
      text: '결제사에서 새 인증번호를 문자로 보냈어요.',
      button: '결제 완료하기',
    },
    APPROVAL: {
      title: '결제를 승인해 주세요',
      text: '결제사 화면에서 승인한 뒤 이 페이지로 돌아와 주세요.',
      button: '결제사 화면으로 이동',
    },
    IN_REVIEW: {
      title: '고객센터에서 확인하고 있어요',
      text: '결제사에서 결과를 받지 못했어요. 결제됐다면 환불해 드려요.',
    },
    CHECKING: {
      title: '결제를 확인하고 있어요',
      text: '결제사의 응답을 기다리고 있어요. 다시 결제하지 마세요. 이 페이지를 닫아도 결제되면 문자로 알려 드려요.',
    },
    cancel: '이 결제 취소하기',
  },
  decline: {
    title: '요청을 거절할까요?',
    text: '요청한 분께 문자로 알려 드려요. 거절하면 되돌릴 수 없어요.',
    confirm: '거절하기',
    andBlock: '거절하고 이 번호 차단하기',
    keep: '돌아가기',
  },
  closed: {
    DECLINED: '요청을 거절했어요',
    TIMED_OUT: '만료된 요청이에요',
    WITHDRAWN: '취소된 요청이에요',
    other: '이미 끝난 요청이에요',
    withdrawnStatus: '취소됨',
    nothingCharged: '결제된 금액은 없어요.',
  },
  block: {
    add: '이 번호 차단하기',
    remove: '차단 해제',
    blocked: '차단한 번호예요. 이 번호에서 오는 요청은 받지 않아요.',
  },
  receipt: {
    READY: {
      title: '결제했어요',
      status: '결제 완료',
      note: deadline =>
        `요청한 분이 휴대폰에 카드를 대면 충전돼요. ${deadline}까지 충전하지 않으면 환불해 드려요.`,
    },
    UNCONFIRMED: {
      title: '충전됐는지 확인이 필요해요',
      status: '확인 필요',
      note: '이미 충전됐을 수도 있어요. 요청한 분이 카드를 한 번 더 대면 알 수 있어요.',
    },
    IN_REVIEW: {
      title: '고객센터에서 확인하고 있어요',
      status: '고객센터 확인 중',
      note: '자동으로 처리하지 못했어요. 카드에 충전되지 않았다면 환불해 드려요.',
    },
    LOADED: {
      title: '충전됐어요',
      status: '충전 완료',
      note: '결제하신 금액이 카드에 잘 들어갔어요.',
    },
    REFUNDING: { title: '환불 중이에요', status: '환불 중' },
    REFUNDED: { title: '환불했어요', status: '환불 완료' },
  },
  refund: {
    reasons: {
      NOT_LOADED: '기한 안에 카드에 충전되지 않았어요.',
      CANCELLED: '충전이 취소됐어요.',
      NOT_CONFIRMED: '결제 확인이 너무 늦어졌어요.',
      ACCOUNT_DELETED: '충전하기 전에 요청한 분이 탈퇴했어요.',
      OPERATOR: '고객센터에서 충전을 취소했어요.',
    },
    cancelledBy: {
      PAYER: '충전을 취소하셨어요.',
      OWNER: '요청한 분이 충전을 취소했어요.',
    },
    routes: {
      REFUNDING: '환불이 끝나면 문자로 알려 드려요.',
      IN_REVIEW: '환불이 늦어져 고객센터에서 처리하고 있어요.',
      METHOD: '결제하신 수단으로 돌려드렸어요.',
      REWARD_CASH: '적립금으로 돌려드렸어요.',
      OUTSIDE: '고객센터에서 직접 환불해 드렸어요.',
    },
  },
  earlierCharge: {
    REFUNDING: '앞서 결제된 금액은 환불하고 있어요.',
    REFUNDED: '앞서 결제된 금액은 환불했어요.',
    IN_REVIEW: '앞서 결제된 금액은 고객센터에서 환불을 처리하고 있어요.',
  },
  problems: {
    title: '처리하지 못했어요',
    unreadable: '브라우저가 보낸 내용을 읽지 못했어요.',
    again: '요청으로 돌아가기',
    stale: {
      title: '만료된 페이지예요',
      text: '페이지를 오래 열어 두었거나 쿠키가 꺼져 있어서 처리하지 않았어요. 요청을 다시 열어 주세요.',
    },
    badLink: {
      title: '링크가 올바르지 않아요',
      text: '문자에서 링크를 다시 누르거나, 주소를 끝까지 복사해 주세요.',
    },
  },
};
