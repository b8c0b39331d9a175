export default {
  title: '충전',
  continue: '다음',
  ask: '대신 결제 요청하기',
  noNfc: {
    OFF: {
      title: 'NFC가 꺼져 있어요',
      message:
        'NFC를 켜고 카드를 대야 충전이 끝나요. 24시간 안에 충전하지 않으면 자동으로 환불돼요.',
    },
    UNSUPPORTED: {
      title: '이 휴대폰으로는 충전할 수 없어요',
      message:
        'NFC가 있는 휴대폰에서 로그인하고 카드를 대야 해요. 24시간 안에 충전하지 않으면 자동으로 환불돼요.',
    },
    anyway: '먼저 결제하기',
  },
  rows: {
    card: '교통카드',
    newBalance: '충전 후 잔액',
    method: '결제 수단',
    reward: '적립금',
    charged: '결제 금액',
    paidFor: '카드 주인',
    paidBy: '결제한 분',
    someoneElse: '다른 분',
    remainder: '상품권 남은 금액',
    refundAt: '자동 환불 예정',
    paidAt: '결제 일시',
    reference: '승인 번호',
    seller: '판매자',
    sellerNumber: '사업자등록번호',
  },
  paying: {
    title: '결제',
    resume: '이어서 결제하기',
    CODE: {
      title: '인증번호를 입력해 주세요',
      message:
        '{{amount, won}} 결제 인증번호를 문자로 보냈어요.\n{{time}}까지 입력해 주세요.',
    },
    APPROVAL: {
      title: '결제를 승인해 주세요',
      message:
        '결제사 화면에서 {{amount, won}} 결제를 승인한 뒤 앱으로 돌아와 주세요.',
      open: '결제사 화면 열기',
    },
    CHECKING: {
      title: '결제를 확인하고 있어요',
      message:
        '다시 결제하지 마세요. 이 화면을 나가도 두 번 결제되지 않고, 결과는 홈에서 알려 드려요.',
    },
    CANCELLING: {
      title: '취소됐는지 확인하고 있어요',
      message: '이 화면을 나가도 돼요. 결과는 홈에서 알려 드려요.',
    },
    leave: '홈으로',
    cancel: {
      action: '결제 취소',
      title: '결제를 취소할까요?',
      message:
        '취소하면 다른 수단으로 결제할 수 있어요. 이미 결제가 끝났다면 바로 알려 드릴게요.',
      keep: '계속하기',
    },
    tooLate: '이미 결제가 끝났어요',
  },
  earlier: {
    open: '이전 결제가 아직 끝나지 않았어요',
    paid: '이전 결제가 완료됐어요',
    requestPaid: '이미 결제한 요청이에요',
  },
  load: {
    title: '카드에 충전',
    paid: '결제 완료 · 충전 금액 {{amount, won}}',
    withOthers: '아직 충전하지 않은 {{amount, won}}도 함께 충전돼요.',
    hold: '카드를 다시 대 주세요',
    holdHint: '{{card}} 카드를 휴대폰 뒷면에 대고 잠시만 기다려 주세요.',
    writing: '충전 중이에요. 떼지 마세요',
    writingHint: '1~2초면 끝나요.',
    unknown: '충전됐는지 아직 알 수 없어요',
    unknownHint:
      '결제한 돈은 안전해요. 카드를 다시 대 주세요. 두 번 충전되지 않아요.',
    failed: '아직 충전되지 않았어요',
    wrongCard: '다른 카드예요',
    wrongCardHint: '이 카드에는 충전하지 않았어요. {{card}} 카드를 대 주세요.',
    paused: '결제한 돈은 안전해요',
    pausedHint: '나중에 이 카드를 조회하기만 해도 충전돼요.',
    again: '카드 다시 대 보기',
    later: '나중에 충전하기',
    done: '카드를 떼도 돼요',
    alsoLoaded: '{{amount, won}}도 함께 충전됐어요',
    oneLeft: '충전하지 못한 건이 있어요',
  },
  stages: {
    UNPAID: {
      badge: '결제 전',
      title: '결제하지 않았어요',
      note: '돈은 나가지 않았어요.',
    },
    CODE: {
      badge: '인증 필요',
      title: '인증번호가 필요해요',
      note: '문자로 받은 인증번호를 입력하면 결제돼요.',
    },
    APPROVAL: {
      badge: '승인 필요',
      title: '결제 승인이 필요해요',
      note: '결제사에서 아직 승인이 확인되지 않았어요.',
    },
    CHECKING: {
      badge: '결제 확인 중',
      title: '결제를 확인하고 있어요',
      note: '이미 결제됐을 수 있으니 다시 결제하지 마세요.',
    },
    CANCELLING: {
      badge: '취소 확인 중',
      title: '취소됐는지 확인하고 있어요',
      note: '결과가 나오면 알려 드릴게요.',
    },
    OUTDATED: {
      badge: '확인 중',
      title: '결과를 불러오고 있어요',
      note: '처리가 끝난 충전이에요.',
    },
    LAPSED: {
      badge: '기한 지남',
      title: '충전 기한이 지났어요',
      note: '충전하지 않았다면 환불돼요. 인터넷에 연결하면 결과를 볼 수 있어요.',
    },
    FAILED: {
      badge: '결제 안 됨',
      title: '결제되지 않았어요',
      note: '돈은 나가지 않았어요.',
    },
    READY: {
      badge: '충전 대기',
      title: '카드를 대면 충전돼요',
      title_PAYER: '결제를 마쳤어요',
      note: '결제는 끝났어요. 휴대폰에 카드를 대 주세요.',
      note_PAYER: '카드 주인이 휴대폰에 카드를 대면 충전돼요.',
    },
    UNCONFIRMED: {
      badge: '확인 필요',
      title: '충전을 아직 확인하지 못했어요',
      note: '결제한 돈은 안전해요. 카드를 다시 대 주세요. 두 번 충전되지 않아요.',
      note_PAYER:
        '결제한 돈은 안전해요. 카드 주인이 카드를 다시 대면 마무리돼요.',
    },
    ON_CARD: {
      badge: '반영 중',
      title: '카드에 충전됐고, 확인 중이에요',
      note: '카드는 바로 쓸 수 있어요. 확인은 자동으로 끝나요.',
    },
    LOADED: { badge: '충전 완료', title: '충전이 끝났어요', note: '' },
    REFUNDING: { badge: '환불 중', title: '환불하고 있어요', note: '' },
    REFUNDED: { badge: '환불 완료', title: '환불됐어요', note: '' },
    IN_REVIEW: {
      badge: '고객센터 확인 중',
      title: '고객센터에서 확인하고 있어요',
      note: '자동으로 처리하지 못했어요. 결제만 되고 충전되지 않은 금액은 돌려드려요.',
    },
  },
  orders: {
    unnamed: '상품',
    UNPAID: {
      title: '상품 금액은 결제되지 않았어요',
      note: '{{card}} 카드를 다시 대면 {{name}} 구매가 끝나요.',
    },
    CHECKING: {
      title: '주문을 확인하고 있어요',
      note: '{{name}} 주문이 접수됐을 수 있으니 다시 구매하지 마세요.',
    },
    OUTDATED: {
      title: '결과를 불러오고 있어요',
      note: '{{name}} 주문 상태가 바뀌었어요.',
    },
    FAILED: {
      title: '{{name}} 구매에 실패했어요',
      note: '돈은 나가지 않았어요.',
    },
    UNCONFIRMED: {
      title: '상품 결제를 마무리해 주세요',
      note: '카드를 다시 대면 {{name}} 구매가 마무리돼요. 두 번 결제되지 않아요.',
    },
    ON_CARD: {
      title: '카드로 결제됐고, 확인 중이에요',
      note: '확인이 끝나면 {{name}} 교환권이 발급돼요.',
    },
    ISSUING: {
      title: '교환권을 발급하고 있어요',
      note: '{{name}} 결제는 끝났어요.',
    },
    ISSUED: { title: '교환권이 발급됐어요', note: '{{name}}' },
    REFUNDED: {
      title: '{{name}} 주문이 환불됐어요',
      note: '교환권을 발급하지 못했어요.',
    },
    IN_REVIEW: {
      title: '고객센터에서 확인하고 있어요',
      note: '{{name}} 주문을 자동으로 처리하지 못했어요.',
    },
  },
  refund: {
    reasons: {
      NOT_LOADED: '충전 기한이 지났어요.',
      NOT_CONFIRMED: '결제가 너무 늦게 확인됐어요.',
      ACCOUNT_DELETED: '상대방이 탈퇴했어요.',
      OPERATOR: '고객센터에서 환불하기로 했어요.',
    },
    cancelled: {
      ME: '직접 취소한 충전이에요.',
      PAYER: '결제한 분이 취소했어요.',
      OWNER: '카드 주인이 취소했어요.',
      OPERATOR: '고객센터에서 취소했어요.',
      UNKNOWN: '취소된 충전이에요.',
    },
    toMethod: {
      REFUNDING: '결제한 수단으로 돌려드리고 있어요.',
      REFUNDED: '결제한 수단으로 돌려드렸어요.',
    },
    toPayer: {
      REFUNDING: '결제한 분께 환불하고 있어요.',
      REFUNDED: '결제한 분께 환불했어요.',
    },
    asReward: {
      REFUNDING: '적립금으로 돌려드리고 있어요.',
      REFUNDED: '적립금으로 돌려드렸어요.',
    },
    outside: '고객센터에서 직접 환불해 드렸어요.',
    rewardPart: '이 중 {{amount, won}}은 적립금으로 환불돼요.',
    refused:
      '결제한 수단으로는 환불되지 않았어요. 지금 적립금으로 받거나 고객센터 처리를 기다릴 수 있어요.',
    inReview: '환불이 늦어져 고객센터에서 확인하고 있어요.',
  },
  loadNow: '지금 충전하기',
  support: '고객센터 문의',
  share: '공유',
  cancel: {
    action: '취소하고 환불받기',
    title: '충전을 취소할까요?',
    message:
      '카드에 충전하지 않고, {{amount, won}} 전액을 결제한 수단으로 돌려드려요.',
    keep: '그대로 두기',
  },
  takeAsReward: {
    action: '적립금으로 받기',
    title: '적립금으로 환불받을까요?',
    message:
      '{{amount, won}}이 바로 적립돼요. 충전이나 상품 구매에 쓸 수 있고, 현금으로 바꿀 수는 없어요.',
    keep: '나중에',
  },
  list: {
    title: '충전 내역',
    roles: { PAYER: '대신 결제', REQUESTER: '받은 충전' },
    paid: '쓴 금액 {{amount, won}}',
    received: '받은 충전 {{amount, won}}',
    empty: {
      title: '아직 충전 내역이 없어요',
      message: '충전하면 영수증과 진행 상황을 여기서 볼 수 있어요.',
    },
  },
  banners: {
    READY: {
      title: '카드를 대면 {{amount, won}}이 충전돼요',
      message: '{{card}} · {{when}}까지 충전하지 않으면 환불돼요.',
    },
    UNCONFIRMED: {
      title: '{{amount, won}} 충전을 확인해 주세요',
      message: '결제한 돈은 안전해요. {{card}} 카드를 다시 대 주세요.',
    },
    other: { PAYER: '{{who}}의 카드', REQUESTER: '{{who}}에게 받은 충전' },
    see: '자세히 보기',
    more: '{{number}}건 더 있어요',
  },
  journalDamaged:
    '이 휴대폰에 남겨 둔 최근 결제 기록을 읽지 못했어요. 결제한 돈에는 영향이 없어요. 다시 결제하기 전에 충전 내역을 확인해 주세요.',
};
