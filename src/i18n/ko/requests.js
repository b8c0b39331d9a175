export default {
  title: '충전 요청',
  one: '충전 요청',
  tabs: { sent: '보낸 요청', received: '받은 요청' },
  empty: {
    sent: {
      title: '충전을 부탁해 보세요',
      message:
        '문자로 링크를 보내 드려요. 상대방은 앱 없이 결제하고, 나는 카드만 대면 돼요.',
    },
    received: {
      title: '받은 요청이 없어요',
      message: '내 번호로 온 요청을 여기서 결제하거나 거절할 수 있어요.',
    },
  },
  listFailed: '요청을 불러오지 못했어요',
  openFailed: '요청을 열지 못했어요',
  notTheirs: {
    title: '이 번호로 받은 요청이 아니에요',
    message:
      '지금 {{phone}} 번호로 로그인했어요. 요청은 문자를 받은 번호로만 열 수 있어요.',
    action: '다른 번호로 로그인',
  },
  formerUser: '탈퇴한 회원',
  verified: '인증된\u00a0번호',
  ownName: '상대가 적은 이름: “{{name}}”',
  badges: {
    UNPAID: '대기 중',
    NEEDS_USER: '결제 중',
    CHECKING: '결제 중',
    READY: '결제 완료',
    UNCONFIRMED: '충전 확인 전',
    LOADED: '충전 완료',
    REFUNDING: '환불 중',
    REFUNDED: '환불 완료',
    IN_REVIEW: '고객센터 확인 중',
    DECLINED: '거절됨',
    TIMED_OUT: '만료됨',
    WITHDRAWN: '취소됨',
    ACCOUNT_DELETED: '종료됨',
  },
  stages: {
    REQUESTER: {
      NEEDS_USER: {
        title: '지금 결제하고 있어요',
        message: '결제가 끝나면 여기서 바로 알려 드릴게요.',
      },
      CHECKING: {
        title: '결제를 확인하고 있어요',
        message: '확인되면 여기서 바로 알려 드릴게요.',
      },
      READY: {
        title: '결제됐어요. 이제 충전만 남았어요',
        message: '휴대폰에 카드를 대면 바로 충전돼요.',
      },
      UNCONFIRMED: {
        title: '충전됐는지 아직 확인하지 못했어요',
        message: '카드를 다시 대 주세요. 두 번 충전되지 않아요.',
      },
      LOADED: {
        title: '카드에 충전됐어요',
        message: '결제한 분도 충전 결과를 확인할 수 있어요.',
      },
      REFUNDING: { title: '결제한 분께 환불하고 있어요' },
      REFUNDED: { title: '결제한 분께 환불했어요' },
      IN_REVIEW: {
        title: '고객센터에서 확인하고 있어요',
        message: '자동으로 처리하지 못했어요. 조금만 기다려 주세요.',
      },
    },
    PAYER: {
      NEEDS_USER: {
        title: '진행 중인 결제가 있어요',
        message: '이어서 결제하거나, 취소하고 다시 결제해 주세요.',
      },
      CHECKING: {
        title: '결제를 확인하고 있어요',
        message: '다시 결제하지 마세요. 확인되면 여기서 바로 알려 드릴게요.',
      },
      READY: {
        title: '결제했어요. 아직 충전 전이에요',
        message: '요청한 분이 휴대폰에 카드를 대면 충전돼요.',
      },
      UNCONFIRMED: {
        title: '충전됐는지 아직 확인하지 못했어요',
        message: '요청한 분이 카드를 다시 대면 알 수 있어요.',
      },
      LOADED: {
        title: '잘 충전됐어요',
        message: '결제한 금액이 카드에 들어갔어요.',
      },
      REFUNDING: { title: '환불하고 있어요' },
      REFUNDED: { title: '환불해 드렸어요' },
      IN_REVIEW: {
        title: '고객센터에서 확인하고 있어요',
        message: '자동으로 처리하지 못했어요. 다시 결제하지 마세요.',
      },
    },
  },
  confirming: {
    title: '카드에 충전됐고, 확인 중이에요',
    message: '서버에 연결되면 결제한 분께도 알려 드려요.',
  },
  refunds: {
    REQUESTER: {
      NOT_LOADED: '기한 안에 카드에 충전하지 않았어요.',
      CANCELLED_BY_PAYER: '결제한 분이 취소했어요.',
      CANCELLED_BY_OWNER: '직접 취소한 충전이에요.',
      ACCOUNT_DELETED: '결제한 분이 탈퇴했어요.',
    },
    PAYER: {
      NOT_LOADED: '기한 안에 카드에 충전되지 않았어요.',
      CANCELLED_BY_PAYER: '직접 취소한 충전이에요.',
      CANCELLED_BY_OWNER: '요청한 분이 취소했어요.',
    },
    other: '이제 카드에 충전할 수 없어요.',
  },
  ownReasons: {
    PAYER: { DECLINED: '거절한 요청이에요.' },
    REQUESTER: { WITHDRAWN: '취소한 요청이에요.' },
  },
  from: '요청한 분',
  to: '결제할 분',
  left: {
    hours: '{{hours}}시간 남음',
    minutes: '{{minutes}}분 남음',
    moments: '곧 만료돼요',
    none: '기한이 지났어요',
  },
  progress: '진행 상황',
  steps: {
    sent: '요청 보냄',
    received: '요청 받음',
    reminded: '다시 알림',
    paying: '결제 진행 중',
    paid: '결제 완료',
    paidByAllowance: '용돈으로 결제 완료',
    ahead: '결제 후 카드에 충전',
    UNPAID: '결제 대기 중',
    READY: '충전 대기 중',
    UNCONFIRMED: '충전 확인 중',
    LOADED: '카드에 충전 완료',
    REFUNDING: '환불 진행 중',
    REFUNDED: '환불 완료',
    IN_REVIEW: '고객센터 확인 중',
    DECLINED: '요청 거절',
    TIMED_OUT: '기간 만료',
    WITHDRAWN: '요청 취소',
    ACCOUNT_DELETED: '요청 종료',
  },
  deadlines: {
    UNPAID: '{{at}}까지 결제할 수 있어요',
    READY: '{{at}}까지 충전하지 않으면 환불돼요',
  },
  share: '링크 공유',
  shareText: '교통카드 {{amount, won}} 충전 부탁해요. {{link}}',
  loadNow: '지금 충전하기',
  holdAgain: '카드 다시 대 보기',
  toPayee: '교통비 보내기·용돈 정하기',
  outdated: '확인 중',
  askAgain: '다시 요청하기',
  pay: '{{amount, won}} 결제하기',
  finishPayment: '이어서 결제하기',
  support: '고객센터 문의',
  texts: {
    WAITING: {
      title: '문자로 링크를 보내고 있어요',
      message: '메신저로도 공유할 수 있어요. 링크는 결제할 분만 열 수 있어요.',
    },
    SENT: {
      title: '문자로 링크를 보냈어요',
      message: '메신저로도 공유할 수 있어요. 링크는 결제할 분만 열 수 있어요.',
    },
    FAILING: {
      title: '문자가 아직 가지 않았어요',
      message: '계속 보내 볼게요. 급하면 메신저로 링크를 공유해 주세요.',
    },
    NOT_SENT: {
      title: '문자를 보내지 못했어요',
      message: '메신저로 링크를 공유해 주세요. 결제할 분만 열 수 있어요.',
    },
  },
  allowanceFailed:
    '용돈으로 결제하지 못했어요. 결제할 분이 직접 결제해야 해요.',
  stranger: {
    unsaved: '내 연락처에 없는 번호예요',
    unchecked: '아는 번호인지 확인해 주세요',
    message:
      '이름은 누구나 마음대로 정할 수 있어요. 아는 번호일 때만 결제해 주세요.',
  },
  blocked: {
    title: '차단한 번호',
    notice: {
      title: '차단한 번호예요',
      message: '이 번호에서 오는 요청은 받지 않아요.',
    },
    empty: {
      title: '차단한 번호가 없어요',
      message: '받은 요청을 열면 그 번호를 차단할 수 있어요.',
    },
    ending: '끝자리 {{lastDigits}}',
    since: '{{day}} 차단',
    lift: { label: '차단 해제', done: '차단을 해제했어요' },
  },
  banner: {
    received: {
      one: '{{who}}에게서 {{amount, won}} 충전 요청이 왔어요',
      many: '결제할 요청이 {{number}}건 있어요',
    },
    sent: {
      one: '{{who}}에게 요청한 {{amount, won}}이 아직 결제 전이에요',
      many: '보낸 요청 {{number}}건이 아직 결제 전이에요',
    },
    view: '요청 보기',
  },
  quick: {
    allowance: '용돈으로 {{amount, won}} 충전',
    again: '{{who}}에게 {{amount, won}} 다시 요청',
  },
  actions: {
    decline: {
      label: '거절',
      title: '요청을 거절할까요?',
      message: '{{who}}에게 문자로 알려 드려요.',
      confirm: '거절하기',
      done: '요청을 거절했어요',
    },
    block: {
      label: '이 번호 차단',
      title: '이 번호를 차단할까요?',
      message:
        '{{who}}의 요청을 더는 받지 않아요. 대기 중인 요청은 거절되고, 용돈도 중단돼요.',
      confirm: '차단하기',
      done: '번호를 차단했어요',
    },
    unblock: { label: '차단 해제', done: '차단을 해제했어요' },
    withdraw: {
      label: '요청 취소',
      title: '요청을 취소할까요?',
      message: '취소하면 {{who}}에게 보낸 링크로 결제할 수 없어요.',
      confirm: '취소하기',
      done: '요청을 취소했어요',
    },
    remind: {
      label: '다시 알리기',
      title: '한 번 더 알릴까요?',
      message: '{{who}}에게 링크를 다시 보내요. 한 번만 보낼 수 있어요.',
      confirm: '보내기',
      done: '문자를 다시 보내고 있어요',
    },
  },
  checkout: { title: '대신 결제', for: '카드 주인', card: '충전할 카드' },
  receipt: '영수증 보기',
  new: {
    title: '새 요청',
    who: '결제할 분',
    phone: '휴대폰 번호',
    recent: '최근 부탁한 분',
    words: '함께 보낼 내용',
    message: '메시지 (선택)',
    messageExample: '학교 갈 버스비가 부족해요',
    name: '내 이름 (선택)',
    nameHint: '항상 내 번호({{phone}})와 함께 보여요.',
    noPayer: '결제할 분의 번호를 입력해 주세요.',
    yourself: '내 번호예요. 다른 분께 요청해 주세요.',
    noCard: '충전할 카드를 선택해 주세요.',
    notSaved:
      '이 휴대폰에 저장되지 않은 카드예요. 카드를 대거나 다른 카드를 골라 주세요.',
    alreadyOpen: {
      title: '이 카드에 진행 중인 요청이 있어요',
      message: '먼저 충전하거나 취소해 주세요. 다른 카드를 골라도 돼요.',
      action: '진행 중인 요청 보기',
    },
    review: '다음',
    reviewTitle: '이대로 보낼까요?',
    shownAs: '표시되는 내 정보',
    terms:
      '문자로 보내는 링크에서 72시간 동안 결제할 수 있어요. 결제되면 24시간 안에 휴대폰에 카드를 대 주세요.',
    send: '요청 보내기',
    unsure:
      '요청이 전달됐는지 확인하지 못했어요. 다시 보내도 중복으로 요청되지 않아요.',
    withinAllowance:
      '용돈으로 바로 결제돼요. 이번 달 남은 용돈은 {{left, won}}이에요.',
    overAllowance:
      '이번 달 남은 용돈({{left, won}})보다 많아서, 결제할 분이 직접 결제해야 해요.',
  },
};
